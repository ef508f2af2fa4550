import { useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fetchRecentDestinations } from '../../api/tripApi';
import { TRIPS_QUERY_KEY } from '../../services/currentTripService';
import { splitAddress } from '../../utils/formatters';
import { ListRow } from '../ui/ListRow';
import { RetryNotice } from '../ui/RetryNotice';
import { SkeletonList } from '../ui/Skeleton';

/** Lists the drop-offs of the latest trips, all of them unless `maxCount` is given. */
export function RecentDestinations({ maxCount, onSelect, emptyState = null }) {
  const { t } = useTranslation();
  const { data, isPending, refetch } = useQuery({
    queryKey: [TRIPS_QUERY_KEY, 'recentDestinations'],
    queryFn: fetchRecentDestinations,
    staleTime: Infinity,
  });

  if (isPending) return <SkeletonList count={maxCount} className="gap-0" />;
  if (!data) {
    return (
      <RetryNotice
        icon={Clock}
        tone="neutral"
        message={t('customer:home.recentsFailed')}
        onRetry={refetch}
      />
    );
  }
  if (data.items.length === 0) return emptyState;

  return (
    <View>
      {data.items.slice(0, maxCount).map((stop) => (
        <ListRow
          key={stop.address}
          aria-label={stop.address}
          icon={Clock}
          tone="neutral"
          {...splitAddress(stop.address)}
          onPress={() => onSelect(stop)}
        />
      ))}
    </View>
  );
}
