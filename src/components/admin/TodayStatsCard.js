import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { StatRow } from '../ui/StatRow';

const STAT_FIELDS = ['todayTripCount', 'availableDriverCount', 'todayUnacceptedCount'];

function StatsSkeleton() {
  return (
    <Skeleton className="flex-row">
      {STAT_FIELDS.map((field) => (
        <View key={field} className="h-13 flex-1 items-center justify-center gap-3">
          <SkeletonBlock className="h-5 w-10" />
          <SkeletonBlock className="h-3 w-3/4" />
        </View>
      ))}
    </Skeleton>
  );
}

/** A failure stays inside the card, so the menu below it remains usable. */
export function TodayStatsCard({ overviewQuery }) {
  const { t } = useTranslation();
  const { data: overview, isPending, isError, refetch } = overviewQuery;
  return (
    <Card>
      {isPending && <StatsSkeleton />}
      {overview && (
        <View className="-mx-3">
          <StatRow
            stats={STAT_FIELDS.map((field) => ({
              label: t(`admin:home.stats.${field}`),
              value: formatNumber(overview[field]),
            }))}
          />
        </View>
      )}
      {isError && (
        <Notice
          icon={TriangleAlert}
          tone="danger"
          message={t('admin:home.error')}
          actionLabel={t('common:retry')}
          onAction={refetch}
        />
      )}
    </Card>
  );
}
