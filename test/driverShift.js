import { AppState } from 'react-native';
import { registerBackgroundHandlers } from '../src/services/backgroundHandlers';
import { useDeviceSetupStore } from '../src/store/deviceProblemStore';
import { METERS_PER_DEGREE } from '../src/utils/distance';
import { fakeApi } from './fakeApi';
import { buildDriver, DROPOFF, getTimeFromNow, PICKUP } from './fixtures';
import { testDevice } from './testDevice';
import { EMPTY_LIST, flushPromises, setUpServices, signInAs } from './testServices';

export const REPORT_LOCATION = 'PUT /drivers/me/location';
export const SET_AVAILABILITY = 'PUT /drivers/me/availability';

export const getLocationState = () => testDevice.location.state.getState();
export const getNotificationState = () => testDevice.notifications.state.getState();

export function buildAvailableDriver() {
  return buildDriver({ available: true, lastSeenAt: getTimeFromNow(0) });
}

/** Returns the point that lies `distanceMeters` due south of PICKUP. */
export function buildPosition(distanceMeters = 400) {
  return { lat: PICKUP.lat - distanceMeters / METERS_PER_DEGREE, lng: PICKUP.lng };
}

/** @returns {import('../src/api/schema').TripOffer} */
export function buildTripOffer(overrides) {
  return {
    tripId: 'trip-1',
    pickup: PICKUP,
    dropoff: DROPOFF,
    loadNote: null,
    distanceKm: 3.2,
    fareEgp: 26,
    pickupDistanceMeters: 400,
    sentAt: getTimeFromNow(0),
    expiresAt: getTimeFromNow(30),
    ...overrides,
  };
}

/** Delivers a tracked position `afterMs` later. No timer runs, as in the background on Android. */
export async function deliverPosition({ afterMs = 0, position = buildPosition() } = {}) {
  jest.setSystemTime(Date.now() + afterMs);
  testDevice.location.state.setState({ position });
  await flushPromises();
}

export async function signInAsAvailableDriver() {
  signInAs(buildAvailableDriver());
  await flushPromises();
}

/** Extends `setUpServices` with the background handlers, a GPS fix and a driver's operations. */
export function setUpDriverShift() {
  setUpServices();
  beforeAll(() => registerBackgroundHandlers(testDevice));
  beforeEach(() => {
    // The services log each failed request, and these tests fail many on purpose.
    jest.spyOn(console, 'warn').mockImplementation();
    AppState.currentState = 'active';
    useDeviceSetupStore.setState(useDeviceSetupStore.getInitialState());
    testDevice.location.state.setState({ position: buildPosition() });
    fakeApi.setResponse(REPORT_LOCATION, EMPTY_LIST);
    fakeApi.setResponse(SET_AVAILABILITY, ({ body }) =>
      body.available ? buildAvailableDriver() : buildDriver(),
    );
  });
}
