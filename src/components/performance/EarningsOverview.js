import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useDriverStats } from '../../hooks/useDriverStats';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Gradient } from '../ui/Gradient';
import { IconCircle } from '../ui/IconCircle';
import { Money } from '../ui/Money';
import { QueryContent } from '../ui/QueryContent';
import { ScreenContent } from '../ui/ScreenContent';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { AdherenceCard } from './AdherenceCard';
import { EarningsChart } from './EarningsChart';

function TotalEarningsCard({ stats }) {
  const { t } = useTranslation();
  return (
    <Gradient accessible className="flex-row items-center gap-3 rounded-sheet px-5 py-4">
      <View className="flex-1">
        <Text size={14} weight="semibold" color={colors.white}>
          {t('history:earnings.total')}
        </Text>
        <Money amount={stats.totalEarnings} size={36} color={colors.white} />
        <Text size={14} color={colors.white}>
          {t('history:earnings.completedTrips', { count: stats.completedTripCount })}
        </Text>
      </View>
      <IconCircle icon={Wallet} tone="translucent" size={60} />
    </Gradient>
  );
}

function EarningsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-33" />
      <SkeletonBlock className="h-56" />
      <SkeletonBlock className="h-44" />
    </Skeleton>
  );
}

export function EarningsOverview() {
  const { t } = useTranslation();
  const statsQuery = useDriverStats();
  const refreshControl = useRefreshControl(statsQuery);

  return (
    <ScreenContent refreshControl={refreshControl}>
      <QueryContent
        query={statsQuery}
        skeleton={<EarningsSkeleton />}
        errorTitle={t('history:earnings.errorTitle')}
      >
        {(stats) => (
          <>
            <TotalEarningsCard stats={stats} />
            <EarningsChart days={stats.lastSevenDays} />
            <AdherenceCard adherence={stats.adherence} />
          </>
        )}
      </QueryContent>
    </ScreenContent>
  );
}
