import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLocationStale } from '../../services/admin/adminTimeService';
import { formatDayAndTime } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { CallButton } from '../trip/CallButton';
import { PersonRow } from '../trip/PersonRow';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

function PartyRow({ party, subtitle }) {
  const navigation = useNavigation();
  const isErased = party.phone === null;
  return (
    <View className="flex-row items-center gap-3">
      <Touchable
        disabled={isErased}
        onPress={() => navigation.navigate('UserDetail', { userId: party.id })}
        className="min-h-12 flex-1 justify-center"
      >
        <PersonRow name={party.name} isVerified={party.verified} subtitle={subtitle} />
      </Touchable>
      {!isErased && <CallButton person={party} />}
    </View>
  );
}

function LastSeenNotice({ location }) {
  const { t } = useTranslation();
  const time = formatDayAndTime(location.seenAt);
  return isLocationStale(location) ? (
    <Notice icon={LocateOff} tone="warning" message={t('admin:trips.locationStale', { time })} />
  ) : (
    <Notice icon={LocateFixed} tone="neutral" message={t('admin:trips.lastSeen', { time })} />
  );
}

/** The customer and driver of a trip, with call buttons and when the driver was last seen. */
export function TripParties({ trip }) {
  const { t } = useTranslation();
  const { customer, driver } = trip;
  return (
    <>
      <PartyRow party={customer} subtitle={t('account:role.customer')} />
      {driver && (
        <PartyRow party={driver} subtitle={joinDetails(t('account:role.driver'), driver.plate)} />
      )}
      {driver?.location && <LastSeenNotice location={driver.location} />}
    </>
  );
}
