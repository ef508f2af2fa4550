import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActiveTripDetails } from '../../components/customer/ActiveTripDetails';
import { CashFareRow } from '../../components/customer/CashFareRow';
import { LiveTripMap } from '../../components/customer/LiveTripMap';
import { TripSupportButton } from '../../components/customer/TripSupportButton';
import { MapScreen } from '../../components/map/MapScreen';
import { Button } from '../../components/ui/Button';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { callPhone } from '../../services/contactService';

/** An accepted or started trip. The customer cannot cancel it, and phones the driver instead. */
export function CustomerTripScreen({ trip }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const safeAreaInsets = useSafeAreaInsets();
  return (
    <MapScreen
      renderMap={({ topInset, bottomInset }) => (
        // A short phone also needs the space beside the header's one button.
        <LiveTripMap
          trip={trip}
          topInset={isCompact ? safeAreaInsets.top : topInset}
          bottomInset={bottomInset}
        />
      )}
      header={<TripSupportButton trip={trip} />}
      footer={
        <>
          <CashFareRow fareEgp={trip.fareEgp} />
          <Button
            label={t('customer:trip.call')}
            icon={Phone}
            variant="success"
            onPress={() => callPhone(trip.driver.phone)}
          />
        </>
      }
    >
      <ActiveTripDetails trip={trip} />
    </MapScreen>
  );
}
