import { create } from 'zustand';
import { createPersistedStore } from './persistedStore';
import { resetWithSession } from './sessionStore';

/** The problems that keep a driver unavailable. The others only put alerts at risk. */
export const BLOCKING_PROBLEMS = [
  'locationOff',
  'locationDenied',
  'locationBlocked',
  'locationApproximate',
  'locationMocked',
];

export const useDeviceProblemStore = create(() => ({
  /** @type {string[]} The phone settings that cost a driver orders, most serious first. */
  problems: [],
  /** A permission prompt or settings page that this app opened is in front of it. */
  isSystemScreenOpen: false,
}));

resetWithSession(useDeviceProblemStore);

/** Describes the phone, so it outlives a sign-in. */
export const useDeviceSetupStore = createPersistedStore(
  { hasRequestedOptionalPermissions: false, hasOpenedFullScreenSettings: false },
  { name: 'deviceSetup' },
);

export const hasProblem = (problem) => useDeviceProblemStore.getState().problems.includes(problem);

export const findBlockingProblem = () => BLOCKING_PROBLEMS.find(hasProblem);

export const isBackgroundPermissionMissing = () =>
  hasProblem('backgroundDenied') || hasProblem('backgroundBlocked');
