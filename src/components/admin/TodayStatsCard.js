import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../ui/Card';
import { RetryNotice } from '../ui/RetryNotice';
import { StatRow, StatRowSkeleton } from '../ui/StatRow';

const STAT_FIELDS = ['todayTripCount', 'availableDriverCount', 'todayUnacceptedCount'];

/** A failure stays inside the card, so the menu below it remains usable. */
export function TodayStatsCard({ overviewQuery }) {
  const { t } = useTranslation();
  const { data: overview, isPending, isError, refetch } = overviewQuery;
  return (
    <Card>
      {isPending && <StatRowSkeleton count={STAT_FIELDS.length} />}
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
      {isError && <RetryNotice message={t('admin:home.error')} onRetry={refetch} />}
    </Card>
  );
}
