import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { ActiveTripDetails } from '../../components/customer/ActiveTripDetails';
import { LiveTripMap } from '../../components/customer/LiveTripMap';
import { TripSupportButton } from '../../components/customer/TripSupportButton';
import { MapScreen } from '../../components/map/MapScreen';
import { Button } from '../../components/ui/Button';
import { callPhone } from '../../services/contactService';

/** An accepted or started trip. The customer cannot cancel it, and phones the driver instead. */
export function CustomerTripScreen({ trip }) {
  const { t } = useTranslation();
  return (
    <MapScreen
      renderMap={(insets) => <LiveTripMap trip={trip} {...insets} />}
      header={<TripSupportButton trip={trip} />}
      footer={
        <Button
          label={t('customer:trip.call')}
          icon={Phone}
          variant="success"
          onPress={() => callPhone(trip.driver.phone)}
        />
      }
    >
      <ActiveTripDetails trip={trip} />
    </MapScreen>
  );
}
