import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const TONE_BY_STATUS = {
  searching: 'warning',
  accepted: 'primary',
  started: 'primary',
  completed: 'success',
  cancelled_by_customer: 'danger',
  cancelled_by_driver: 'danger',
  cancelled_by_admin: 'danger',
  expired: 'neutral',
};

export function TripStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`trip:status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
