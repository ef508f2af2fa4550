import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const TONE_BY_STATUS = {
  blocked: 'danger',
  deletionRequested: 'danger',
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

function getUserStatus(user) {
  if (user.blocked) return 'blocked';
  if (user.deletionRequestedAt) return 'deletionRequested';
  return user.role === 'driver' ? user.driverProfile.verification : null;
}

/** Shows a restriction, or else a driver's verification. Other users have no badge. */
export function UserStatusBadge({ user }) {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  return status && <Badge label={t(`admin:userStatus.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
