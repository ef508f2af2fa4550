import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import {
  DeletionRequestCard,
  DeletionRequestSkeleton,
} from '../../components/admin/DeletionRequestCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { useDeletionRequestsQuery } from '../../hooks/useAdminQueries';

export function DeletionRequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const requestsQuery = useDeletionRequestsQuery();

  return (
    <Screen title={t('admin:deletions.title')}>
      <PagedList
        query={requestsQuery}
        renderItem={(user) => (
          // The key stops FlashList from recycling a card, with its commands, for another user.
          <DeletionRequestCard
            key={user.id}
            user={user}
            onOpenUser={() => navigation.navigate('UserDetail', { userId: user.id })}
          />
        )}
        skeleton={<SkeletonList count={3} item={<DeletionRequestSkeleton />} />}
        emptyState={
          <EmptyState
            icon={Check}
            tone="success"
            title={t('admin:deletions.emptyTitle')}
            message={t('admin:deletions.emptyMessage')}
          />
        }
        errorTitle={t('admin:deletions.errorTitle')}
      />
    </Screen>
  );
}
