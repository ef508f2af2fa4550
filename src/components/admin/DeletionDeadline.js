import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { DELETION_PERIOD_DAYS, getDeletionDaysLeft } from '../../services/admin/adminTimeService';
import { formatDate } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { SecondaryText } from '../ui/Text';

const URGENT_DAYS_LEFT = 7;

export function DeletionDeadlineBadge({ dueAt }) {
  const { t } = useTranslation();
  const daysLeft = getDeletionDaysLeft(dueAt);
  return (
    <Badge
      tone={daysLeft <= URGENT_DAYS_LEFT ? 'danger' : 'primary'}
      label={t('admin:deletions.daysLeft', { count: daysLeft })}
    />
  );
}

/** The deadline of a user's deletion request, over a bar of the time that remains. */
export function DeletionDeadline({ dueAt }) {
  const { t } = useTranslation();
  const daysLeft = getDeletionDaysLeft(dueAt);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <SecondaryText className="flex-1">
          {t('admin:deletions.dueDate', { date: formatDate(dueAt) })}
        </SecondaryText>
        <DeletionDeadlineBadge dueAt={dueAt} />
      </View>
      <View className="h-1.5 flex-row rounded-full bg-border">
        <View
          className="rounded-full"
          style={{
            width: `${(daysLeft / DELETION_PERIOD_DAYS) * 100}%`,
            backgroundColor:
              daysLeft <= URGENT_DAYS_LEFT ? colors.danger.DEFAULT : colors.primary.DEFAULT,
          }}
        />
      </View>
    </View>
  );
}
