import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  fetchAdminActions,
  fetchAllPromotions,
  fetchDeletionRequests,
  fetchDocumentUri,
  fetchExampleFare,
  fetchOverview,
  fetchPendingDrivers,
  fetchSettings,
  fetchTripAsAdmin,
  fetchUser,
  searchTrips,
  searchUsers,
} from '../api/adminApi';
import { usePagedQuery } from './usePagedQuery';

/** The prefix of every key below. */
export const ADMIN_QUERY_KEY = 'admin';
export const SETTINGS_QUERY_KEY = [ADMIN_QUERY_KEY, 'settings'];
export const getUserQueryKey = (userId) => [ADMIN_QUERY_KEY, 'user', userId];
export const getTripQueryKey = (tripId) => [ADMIN_QUERY_KEY, 'trip', tripId];

/** Refetches whenever its screen regains focus. */
export function useOverviewQuery() {
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, 'overview'],
    queryFn: fetchOverview,
    subscribed: useIsFocused(),
  });
}

export function usePendingDriversQuery() {
  return usePagedQuery([ADMIN_QUERY_KEY, 'pendingDrivers'], fetchPendingDrivers);
}

/** The server audits every fetch, so an image loads once per submission and is never refetched. */
export function useDocumentQuery({ userId, submittedAt, kind }) {
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, 'document', userId, submittedAt, kind],
    queryFn: () => fetchDocumentUri(userId, kind),
    staleTime: 'static',
  });
}

export function useUserSearchQuery(searchText) {
  return usePagedQuery([ADMIN_QUERY_KEY, 'users', searchText], (cursor) =>
    searchUsers(searchText, cursor),
  );
}

export function useUserQuery(userId) {
  return useQuery({ queryKey: getUserQueryKey(userId), queryFn: () => fetchUser(userId) });
}

export function useDeletionRequestsQuery() {
  return usePagedQuery([ADMIN_QUERY_KEY, 'deletionRequests'], fetchDeletionRequests);
}

export function useTripSearchQuery(filters) {
  return usePagedQuery([ADMIN_QUERY_KEY, 'trips', filters], (cursor) =>
    searchTrips(filters, cursor),
  );
}

export function useTripQuery(tripId) {
  return useQuery({ queryKey: getTripQueryKey(tripId), queryFn: () => fetchTripAsAdmin(tripId) });
}

export function useSettingsQuery() {
  return useQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: fetchSettings });
}

/** Waits while either price is null. */
export function useExampleFareQuery(baseFareEgp, perKmEgp) {
  return useQuery({
    queryKey: [ADMIN_QUERY_KEY, 'exampleFare', baseFareEgp, perKmEgp],
    queryFn: () => fetchExampleFare(baseFareEgp, perKmEgp),
    enabled: baseFareEgp !== null && perKmEgp !== null,
    placeholderData: keepPreviousData,
  });
}

export function usePromotionsQuery() {
  return usePagedQuery([ADMIN_QUERY_KEY, 'promotions'], fetchAllPromotions);
}

export function useAuditLogQuery() {
  return usePagedQuery([ADMIN_QUERY_KEY, 'auditLog'], fetchAdminActions);
}
