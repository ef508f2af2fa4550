import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatDayAndTime } from '../../utils/dates';
import { formatMoney, joinDetails } from '../../utils/formatters';
import { isTripActive } from '../../utils/tripStatus';
import { TripStatusBadge } from '../trip/TripStatusBadge';
import { TripStops } from '../trip/TripStops';
import { Card, Divider } from '../ui/Card';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TripParties } from './TripParties';

/** A trip in an administrator's list. An active one also shows its parties. */
export function AdminTripCard({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('AdminTrip', { tripId: trip.id })}
        className="gap-3"
      >
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text weight="semibold">
              {t('history:detail.referenceNumber', { referenceNumber: trip.referenceNumber })}
            </Text>
            <TripStatusBadge status={trip.status} />
          </View>
          <SecondaryText>
            {joinDetails(formatDayAndTime(trip.createdAt), formatMoney(trip.fareEgp))}
          </SecondaryText>
        </View>
        <TripStops
          trip={trip}
          numberOfLines={1}
          trailing={<ChevronLeft size={20} color={colors.foreground.faint} />}
        />
      </Touchable>
      {isTripActive(trip) && (
        <>
          <Divider />
          <TripParties trip={trip} />
        </>
      )}
    </Card>
  );
}
