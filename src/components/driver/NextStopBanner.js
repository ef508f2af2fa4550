import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, shadows } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { navigateToStop } from '../../services/driver/driverTripService';
import { useDriverPositionStore } from '../../store/dutyStore';
import { calculateDistanceMeters } from '../../utils/distance';
import { formatDistance, joinDetails, splitAddress } from '../../utils/formatters';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Names the pick-up, and the drop-off once the trip has started, with navigation to it. */
export function NextStopBanner({ trip }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isBeforeStart = trip.status === 'accepted';
  const stop = isBeforeStart ? trip.pickup : trip.dropoff;
  // A straight line to the drop-off would contradict the road distance that set the fare.
  const pickupDistance = useDriverPositionStore(({ position }) =>
    isBeforeStart && position ? formatDistance(calculateDistanceMeters(position, stop)) : null,
  );
  const instruction = isBeforeStart ? t('driver:trip.goToPickup') : t('driver:trip.goToDropoff');

  return (
    <View
      className={`flex-row items-center gap-3 rounded-card bg-primary-deep ${isCompact ? 'px-3 py-2' : 'px-4 py-3'}`}
      style={shadows.floating}
    >
      <View accessible className="flex-1">
        <Text size={13} color={colors.primary.outline}>
          {joinDetails(instruction, pickupDistance)}
        </Text>
        <Text size={isCompact ? 16 : 18} weight="semibold" color={colors.white} numberOfLines={1}>
          {splitAddress(stop.address).title}
        </Text>
      </View>
      <Button
        label={t('driver:trip.navigate')}
        icon={isCompact ? undefined : Navigation}
        variant="outline"
        size="small"
        onPress={() => navigateToStop(stop)}
      />
    </View>
  );
}
