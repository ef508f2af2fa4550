import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDriverStats } from '../../hooks/useDriverStats';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RetryNotice } from '../ui/RetryNotice';
import { StatRow, StatRowSkeleton } from '../ui/StatRow';

function TodayStats({ today }) {
  const { t } = useTranslation();
  if (!today) return <StatRowSkeleton count={2} />;
  const earnings = {
    label: t('driver:home.todayEarnings'),
    value: formatNumber(today.earningsEgp),
    unit: t('common:currency'),
  };
  const tripCount = { label: t('driver:home.todayTrips'), value: formatNumber(today.tripCount) };
  return <StatRow stats={[earnings, tripCount]} />;
}

/** Today's earnings and trip count, and the link to Performance. */
export function TodaySummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: stats, isError, refetch } = useDriverStats();
  const percent = stats?.adherence.ratePercent ?? null;

  return (
    <View className="gap-1">
      {isError && !stats ? (
        <RetryNotice
          icon={CircleAlert}
          tone="neutral"
          message={t('driver:home.statsError')}
          onRetry={refetch}
        />
      ) : (
        <Card>
          <View className="-mx-2 -my-1">
            <TodayStats today={stats?.today} />
          </View>
        </Card>
      )}
      <ListRow
        icon={ChartColumn}
        title={t('driver:home.performance')}
        subtitle={
          percent === null
            ? t('driver:home.performanceHint')
            : t('driver:home.adherence', { percent })
        }
        onPress={() => navigation.navigate('Performance', { tab: 'earnings' })}
      />
    </View>
  );
}
