import { useIsFocused } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { DestinationPrompt } from '../../components/customer/DestinationPrompt';
import { DraftMap } from '../../components/customer/DraftMap';
import { MapHintBar } from '../../components/customer/MapHintBar';
import { OrderForm } from '../../components/customer/OrderForm';
import { OrderFormButton } from '../../components/customer/OrderFormButton';
import { PickupBar } from '../../components/customer/PickupBar';
import { MapScreen } from '../../components/map/MapScreen';
import { IconButton } from '../../components/ui/IconButton';
import { useAutomaticPickup } from '../../hooks/useAutomaticPickup';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTripEstimate } from '../../hooks/useTripEstimate';
import { movePickupToCurrentLocation } from '../../services/customer/pickupLocationService';
import { useLocationProblem } from '../../store/customerLocationStore';
import { clearDropoff, useDraftStop } from '../../store/orderDraftStore';

/** Asks for the destination, and becomes the order form once the draft has a drop-off. */
export function CustomerHomeScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const pickup = useDraftStop('pickup');
  const dropoff = useDraftStop('dropoff');
  const locationProblem = useLocationProblem();
  const { estimateQuery, showChangedFare } = useTripEstimate(pickup, dropoff);
  const hasDropoff = dropoff !== null;
  const mapTapTarget = !pickup && (hasDropoff || locationProblem) ? 'pickup' : 'dropoff';

  useAutomaticPickup();
  useBackHandler(clearDropoff, isFocused && hasDropoff);

  return (
    <MapScreen
      renderMap={(insets) => (
        <DraftMap estimate={estimateQuery.data} tapTarget={mapTapTarget} {...insets} />
      )}
      header={
        hasDropoff ? (
          <MapHintBar hint={t('customer:fare.dragHint')} onBack={clearDropoff} />
        ) : (
          <PickupBar />
        )
      }
      mapButton={
        !hasDropoff && (
          <IconButton
            icon={LocateFixed}
            label={t('customer:location.useCurrent')}
            variant="floating"
            onPress={movePickupToCurrentLocation}
          />
        )
      }
      footer={
        hasDropoff && (
          <OrderFormButton estimate={estimateQuery.data} onFareChange={showChangedFare} />
        )
      }
    >
      {hasDropoff ? (
        <OrderForm estimateQuery={estimateQuery} />
      ) : (
        <DestinationPrompt hasMapTapHint={mapTapTarget === 'dropoff'} />
      )}
    </MapScreen>
  );
}
