import { useQuery } from '@tanstack/react-query';
import { fetchRoute } from '../api/mapApi';
import { queryClient } from '../services/queryClient';
import { setDraftStop } from '../store/orderDraftStore';
import { createAddressQuery } from './useStopAddress';

async function addAddress(stop) {
  if (stop.address) return stop;
  const { address } = await queryClient.ensureQueryData(createAddressQuery(stop));
  return { ...stop, address };
}

async function fetchTripEstimate(draftPickup, draftDropoff) {
  const [route, pickup, dropoff] = await Promise.all([
    fetchRoute(draftPickup, draftDropoff),
    addAddress(draftPickup),
    addAddress(draftDropoff),
  ]);
  return { ...route, pickup, dropoff };
}

/**
 * Queries the route and fare between two draft stops. The query's data also holds both stops with
 * their addresses, so an order built from it cannot pair a fare with other pins.
 */
export function useTripEstimate(pickup, dropoff) {
  const queryKey = ['tripEstimate', pickup, dropoff];
  const estimateQuery = useQuery({
    queryKey,
    queryFn: () => fetchTripEstimate(pickup, dropoff),
    enabled: pickup !== null && dropoff !== null,
  });

  function showChangedFare(fareEgp) {
    // A GPS fix must not move the pins while the customer is asked to confirm their fare.
    setDraftStop('pickup', pickup);
    setDraftStop('dropoff', dropoff);
    queryClient.setQueryData(queryKey, { ...estimateQuery.data, fareEgp });
  }

  return { estimateQuery, showChangedFare };
}
