import { useQuery } from '@tanstack/react-query';
import { fetchDriverStats } from '../api/driverApi';
import { TRIPS_QUERY_KEY } from '../services/currentTripService';

export function useDriverStats() {
  return useQuery({ queryKey: [TRIPS_QUERY_KEY, 'driverStats'], queryFn: fetchDriverStats });
}
