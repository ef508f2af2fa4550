import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useConfig } from '../../store/configStore';
import { useCustomerLocationStore } from '../../store/customerLocationStore';
import { getOrderDraft, setDraftStop, useDraftStop } from '../../store/orderDraftStore';
import { TripMap } from '../map/TripMap';

function isPickupRequestedByUser() {
  const { attempt } = useCustomerLocationStore.getState();
  return getOrderDraft().isPickupManual || attempt?.isUserRequest;
}

/** The map of Home, with the draft's draggable pins. A tap sets the stop named by `tapTarget`. */
export function DraftMap({ estimate, tapTarget, topInset, bottomInset }) {
  const mapRef = useRef(null);
  const { serviceArea } = useConfig();
  const pickup = useDraftStop('pickup');
  const dropoff = useDraftStop('dropoff');

  // A pan suspends the camera, which must still move to a pick-up that the user asked for.
  useEffect(() => {
    if (pickup && !dropoff && isPickupRequestedByUser()) mapRef.current.centerOn(pickup);
  }, [pickup, dropoff]);

  function handlePress(point) {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else setDraftStop(tapTarget, point);
  }

  return (
    <TripMap
      ref={mapRef}
      initialCenter={pickup ?? serviceArea.center}
      pickup={pickup}
      dropoff={dropoff}
      polyline={estimate?.polyline}
      isApproximate={estimate?.distanceSource === 'straight_line'}
      topInset={topInset}
      bottomInset={bottomInset}
      onPress={handlePress}
      onPinMove={setDraftStop}
    />
  );
}
