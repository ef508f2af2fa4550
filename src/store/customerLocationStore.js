import { create } from 'zustand';
import { resetWithSession } from './sessionStore';

/** The progress of reading the phone's position for the pick-up. */
export const useCustomerLocationStore = create(() => ({
  /** @type {{ isUserRequest: boolean, startedAtMs: number, pickupAtStart: ?object } | null} */
  attempt: null,
  isLocating: false,
  /** @type {'denied' | 'blocked' | 'unavailable' | 'outside_service_area' | null} */
  problem: null,
}));

resetWithSession(useCustomerLocationStore);

export const useIsLocating = () => useCustomerLocationStore((state) => state.isLocating);

export const useLocationProblem = () => useCustomerLocationStore((state) => state.problem);
