import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertToLocalPhone } from '../../utils/phone';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { SecondaryText } from '../ui/Text';
import { UserRow } from './UserRow';

const TONE_BY_STATUS = {
  blocked: 'danger',
  deletionRequested: 'danger',
  none: 'neutral',
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};

/** Returns a restriction, or else a driver's verification, or else null. */
function getUserStatus(user) {
  if (user.blocked) return 'blocked';
  if (user.deletionRequestedAt) return 'deletionRequested';
  return user.role === 'driver' ? user.driverProfile.verification : null;
}

export function UserCard({ user, onPress }) {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  return (
    <ListCard>
      <UserRow
        user={user}
        subtitle={convertToLocalPhone(user.phone)}
        trailing={
          <View className="items-end gap-0.5">
            <SecondaryText className="px-2.5">{t(`account:role.${user.role}`)}</SecondaryText>
            {status && (
              <Badge label={t(`admin:userStatus.${status}`)} tone={TONE_BY_STATUS[status]} />
            )}
          </View>
        }
        hasChevron={false}
        onPress={onPress}
      />
    </ListCard>
  );
}
