import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { RowCardsSkeleton } from '../../components/admin/RowCardsSkeleton';
import { UserRow } from '../../components/admin/UserRow';
import { ListCard } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { usePendingDriversQuery } from '../../hooks/useAdminQueries';
import { formatDayAndTime } from '../../utils/dates';

export function PendingDriversScreen({ navigation }) {
  const { t } = useTranslation();
  const driversQuery = usePendingDriversQuery();

  return (
    <Screen title={t('admin:pendingDrivers.title')}>
      <PagedList
        query={driversQuery}
        renderItem={(user) => (
          <ListCard>
            <UserRow
              user={user}
              subtitle={t('admin:pendingDrivers.submittedAt', {
                time: formatDayAndTime(user.driverProfile.submittedAt),
              })}
              onPress={() => navigation.navigate('DriverReview', { userId: user.id })}
            />
          </ListCard>
        )}
        skeleton={<RowCardsSkeleton />}
        emptyState={
          <EmptyState
            icon={BadgeCheck}
            tone="success"
            title={t('admin:pendingDrivers.emptyTitle')}
            message={t('admin:pendingDrivers.emptyMessage')}
          />
        }
        errorTitle={t('admin:pendingDrivers.errorTitle')}
      />
    </Screen>
  );
}
