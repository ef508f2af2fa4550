import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { fetchPromotions } from '../../api/promotionApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SkeletonList } from '../ui/Skeleton';
import { PromotionCard, PromotionCardSkeleton } from './PromotionCard';

export function PromotionList() {
  const { t } = useTranslation();
  const promotionsQuery = usePagedQuery(['promotions'], fetchPromotions);

  return (
    <PagedList
      query={promotionsQuery}
      renderItem={(promotion) => <PromotionCard promotion={promotion} />}
      skeleton={<SkeletonList count={3} item={<PromotionCardSkeleton />} />}
      emptyState={
        <EmptyState
          icon={TicketPercent}
          title={t('history:promotions.emptyTitle')}
          message={t('history:promotions.emptyMessage')}
        />
      }
      errorTitle={t('history:promotions.errorTitle')}
    />
  );
}
