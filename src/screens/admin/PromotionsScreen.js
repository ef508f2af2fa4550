import Plus from 'lucide-react-native/icons/plus';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { AdminPromotionCard } from '../../components/admin/AdminPromotionCard';
import { PromotionCardSkeleton } from '../../components/promotion/PromotionCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { usePromotionsQuery } from '../../hooks/useAdminQueries';

export function PromotionsScreen({ navigation }) {
  const { t } = useTranslation();
  const promotionsQuery = usePromotionsQuery();

  return (
    <Screen
      title={t('admin:promotions.title')}
      footer={
        <Button
          label={t('admin:promotions.create')}
          icon={Plus}
          onPress={() => navigation.navigate('PromotionEditor')}
        />
      }
    >
      <PagedList
        query={promotionsQuery}
        renderItem={(promotion) => (
          <AdminPromotionCard
            promotion={promotion}
            onPress={() => navigation.navigate('PromotionEditor', { promotion })}
          />
        )}
        skeleton={<SkeletonList count={3} item={<PromotionCardSkeleton />} />}
        emptyState={
          <EmptyState
            icon={TicketPercent}
            title={t('admin:promotions.emptyTitle')}
            message={t('admin:promotions.emptyMessage')}
          />
        }
        errorTitle={t('admin:promotions.errorTitle')}
      />
    </Screen>
  );
}
