import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatKilometers, joinDetails } from '../../utils/formatters';
import { Money } from '../ui/Money';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { SecondaryText, Text } from '../ui/Text';
import { Tricycle } from '../ui/Tricycle';

function FareDetails({ estimate, hasCashLabel }) {
  const { t } = useTranslation();
  const distance = formatKilometers(estimate.distanceKm);
  return (
    <View
      accessible
      aria-live="polite"
      testID="fare-estimate"
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <Text weight="semibold">
          {joinDetails(t('customer:fare.vehicle'), hasCashLabel && t('customer:fare.cash'))}
        </Text>
        <SecondaryText color={colors.foreground.muted}>
          {joinDetails(
            estimate.distanceSource === 'road'
              ? distance
              : t('customer:fare.approximateDistance', { distance }),
            t('common:minutes', { count: estimate.durationMinutes }),
          )}
        </SecondaryText>
      </View>
      <Money amount={estimate.fareEgp} size={26} />
    </View>
  );
}

function FareSkeleton() {
  return (
    <Skeleton className="flex-row items-center gap-2">
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3.5 w-1/2" />
        <SkeletonBlock className="h-2.5 w-3/4" />
      </View>
      <SkeletonBlock className="h-7 w-14" />
    </Skeleton>
  );
}

/** Shows a skeleton while `estimate` is undefined. */
export function FareCard({ estimate }) {
  const isCompact = useIsCompactScreen();
  const colorClassName = estimate ? 'border-primary bg-primary-subtle' : 'border-border bg-white';
  return (
    <View
      className={`flex-row items-center gap-3 rounded-card border-2 px-3.5 ${isCompact ? 'py-1.5' : 'py-3'} ${colorClassName}`}
    >
      <Tricycle width={isCompact ? 56 : 84} />
      <View className="min-h-12 flex-1 justify-center">
        {estimate ? <FareDetails estimate={estimate} hasCashLabel={isCompact} /> : <FareSkeleton />}
      </View>
    </View>
  );
}
