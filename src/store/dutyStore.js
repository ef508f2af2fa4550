import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { isTripActive } from '../utils/tripStatus';
import { getCurrentTrip, useCurrentTripStore } from './currentTripStore';
import { createPersistedStore } from './persistedStore';
import { getCurrentUser, resetWithSession, setCurrentUser, useSessionStore } from './sessionStore';

/** The changes of availability that the server has not confirmed yet. */
export const useAvailabilityStore = createPersistedStore(
  { isStarting: false, isStopPending: false },
  { name: 'availability', partialize: ({ isStopPending }) => ({ isStopPending }) },
);

export const useDriverPositionStore = create(() => ({
  /** @type {import('../device/location').Position | null} */
  position: null,
  /** The server time at which the last accepted position report was sent. */
  reportedAtMs: 0,
}));

resetWithSession(useAvailabilityStore);
resetWithSession(useDriverPositionStore);

export const isDriverSignedIn = () => getCurrentUser()?.role === 'driver';

/** @returns {'off' | 'starting' | 'available' | 'onTrip'} */
export function getDutyStatus() {
  if (!isDriverSignedIn()) return 'off';
  if (isTripActive(getCurrentTrip())) return 'onTrip';
  const { isStarting, isStopPending } = useAvailabilityStore.getState();
  if (getCurrentUser().driverProfile?.available && !isStopPending) return 'available';
  return isStarting ? 'starting' : 'off';
}

export const isWaitingForOffers = () => ['starting', 'available'].includes(getDutyStatus());

/** Calls `listener` when the result of `getDutyStatus` changes. Returns the unsubscribe function. */
export function subscribeToDutyStatus(listener) {
  let dutyStatus = getDutyStatus();
  function handleStoreChange() {
    if (getDutyStatus() === dutyStatus) return;
    dutyStatus = getDutyStatus();
    listener();
  }
  const unsubscribeFunctions = [useSessionStore, useCurrentTripStore, useAvailabilityStore].map(
    (store) => store.subscribe(handleStoreChange),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export const useDutyStatus = () => useSyncExternalStore(subscribeToDutyStatus, getDutyStatus);

export const useDriverPosition = () => useDriverPositionStore((state) => state.position);

export const useVerificationStatus = () =>
  useSessionStore((state) => state.user?.driverProfile?.verification ?? 'none');

export function setDriverPosition(position) {
  if (!shallow(position, useDriverPositionStore.getState().position)) {
    useDriverPositionStore.setState({ position });
  }
}

/** @param {Partial<import('../api/schema').DriverProfile>} changes */
export function updateDriverProfile(changes) {
  const user = getCurrentUser();
  setCurrentUser({ ...user, driverProfile: { ...user.driverProfile, ...changes } });
}
