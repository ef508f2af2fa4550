import { useApproachRoute } from '../../hooks/useApproachRoute';
import { useTripDriverLocationStore } from '../../store/currentTripStore';
import { TripMap } from '../map/TripMap';

/** The driver, the next stop and the route that remains between them. */
export function LiveTripMap({ trip, topInset, bottomInset }) {
  const driverLocation = useTripDriverLocationStore((state) => state.location);
  const approachRoute = useApproachRoute(trip, driverLocation);
  const hasStarted = trip.status === 'started';
  const route = hasStarted ? trip : approachRoute;

  return (
    <TripMap
      pickup={hasStarted ? undefined : trip.pickup}
      dropoff={hasStarted ? trip.dropoff : undefined}
      driver={driverLocation}
      polyline={route?.polyline}
      isApproximate={route?.distanceSource === 'straight_line'}
      routeStart={driverLocation}
      topInset={topInset}
      bottomInset={bottomInset}
    />
  );
}
