import { useMutation } from '@tanstack/react-query';
import { orderTrip } from '../../services/customer/orderService';
import { useIsOnline } from '../../store/connectionStore';
import { Button } from '../ui/Button';

/**
 * Orders the stops and the fare of `estimate`. It is disabled offline and without an estimate.
 *
 * @param {{ estimate?: { pickup: object, dropoff: object, fareEgp: number },
 *   loadNote: string | null, onFareChange: (fareEgp: number) => void }} props
 */
export function OrderButton({ estimate, loadNote, onFareChange, ...buttonProps }) {
  const isOnline = useIsOnline();
  const order = useMutation({ mutationFn: (request) => orderTrip(request, onFareChange) });

  function handlePress() {
    const { pickup, dropoff, fareEgp } = estimate;
    order.mutate({ pickup, dropoff, loadNote: loadNote || undefined, expectedFareEgp: fareEgp });
  }

  return (
    <Button
      haptic="medium"
      isLoading={order.isPending}
      isDisabled={!isOnline || !estimate}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
