import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchPlaces } from '../api/mapApi';
import { useDraftStop } from '../store/orderDraftStore';

/**
 * Queries the places that match `searchText`, with their distance from the pick-up. A change of
 * text aborts the earlier request, whose results stay on screen until the new ones arrive.
 */
export function usePlaceSearch(searchText) {
  const near = useDraftStop('pickup') ?? undefined;
  return useQuery({
    queryKey: ['places', searchText, near],
    queryFn: ({ signal }) => searchPlaces(searchText, near, signal),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
