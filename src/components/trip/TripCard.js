import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatDayAndTime } from '../../utils/dates';
import { formatKilometers, joinDetails } from '../../utils/formatters';
import { Card, Divider } from '../ui/Card';
import { Money } from '../ui/Money';
import { SkeletonBlock } from '../ui/Skeleton';
import { SecondaryText, Text } from '../ui/Text';
import { TripStatusBadge } from './TripStatusBadge';
import { TripStops } from './TripStops';

/** A trip in a list. `personName` is the party that the reader wants to see. */
export function TripCard({ trip, personName, onPress }) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <Text size={14} weight="semibold" className="flex-1">
          {formatDayAndTime(trip.createdAt)}
        </Text>
        <TripStatusBadge status={trip.status} />
      </View>
      <TripStops trip={trip} numberOfLines={1} />
      <Divider />
      <View className="-my-1 flex-row items-center gap-3">
        <SecondaryText numberOfLines={1} className="flex-1">
          {joinDetails(formatKilometers(trip.distanceKm), personName)}
        </SecondaryText>
        <Money
          amount={trip.fareEgp}
          size={18}
          color={trip.cancelledAt ? colors.foreground.secondary : undefined}
        />
      </View>
    </Card>
  );
}

export function TripCardSkeleton() {
  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-3.5 w-2/5" />
        <SkeletonBlock className="h-6 w-14" />
      </View>
      <SkeletonBlock className="my-0.5 h-3.5 w-3/4" />
      <SkeletonBlock className="my-0.5 h-3.5 w-3/5" />
      <Divider />
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-3 w-1/3" />
        <SkeletonBlock className="h-5 w-12" />
      </View>
    </Card>
  );
}
