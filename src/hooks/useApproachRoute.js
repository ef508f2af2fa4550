import { useQuery } from '@tanstack/react-query';
import { fetchRoute } from '../api/mapApi';

/**
 * Returns the driver's route to the pick-up of an accepted trip, or undefined when there is none,
 * as for a driver who is already there. The key omits `driverLocation`, so a moving driver causes
 * no request.
 */
export function useApproachRoute(trip, driverLocation) {
  const { data } = useQuery({
    queryKey: ['approachRoute', trip.id],
    queryFn: () => fetchRoute(driverLocation, trip.pickup),
    enabled: trip.status === 'accepted' && driverLocation !== null,
  });
  return data;
}
