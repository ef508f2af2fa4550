// Loads the phone's entry point with the real adapters, as the system does for a background event.
import { setImmediate } from 'node:timers/promises';
import { buildAcceptedTrip, buildDriver, getTimeFromNow } from './fixtures';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// The background handlers use none of these.
jest.mock('../src/device/camera', () => ({ camera: { deletePhotos: async () => {} } }));
jest.mock('../src/App', () => ({}));
jest.mock('../src/device/links', () => ({}));
jest.mock('../src/device/MapView', () => ({}));

const COORDS = { latitude: 31.2, longitude: 29.9, heading: 90, speed: 4 };

/** Loads every module afresh, with `user`'s sign-in in secure storage. */
function launchHeadless(user) {
  jest.resetModules();
  const { fakeNotifeeNativeModule } = require('./fakeNotifeeNativeModule');
  const { default: notifee, EventType } = require('@notifee/react-native');
  const Location = require('expo-location');
  const { fakeApi } = require('./fakeApi');
  const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
  const grant = { granted: true, android: { accuracy: 'fine' } };
  const storedSession = JSON.stringify({ state: { token: 'token', user }, version: 1 });

  require('react-native').AppState.currentState = 'background';
  require('expo-secure-store').getItemAsync.mockResolvedValue(storedSession);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(grant);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(grant);
  fakeNotifeeNativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  require('../index');

  const [, executeLocationTask] = require('expo-task-manager').defineTask.mock.lastCall;
  const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall;
  const notification = { data: { tripId: 'trip-1', sentAt: getTimeFromNow(0) } };
  return {
    fakeApi,
    Location,
    deliverPosition: () => executeLocationTask({ data: { locations: [{ coords: COORDS }] } }),
    pressAction: (id) =>
      handleBackgroundEvent({
        type: EventType.ACTION_PRESS,
        detail: { notification, pressAction: { id } },
      }),
  };
}

beforeEach(() => {
  // The launch's own refreshes get no reply here, and log that.
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => setImmediate());

it("reports an available driver's position", async () => {
  const { deliverPosition, fakeApi } = launchHeadless(buildDriver({ available: true }));

  await deliverPosition();

  expect(fakeApi.getRequests('PUT /drivers/me/location')).toMatchObject([
    { body: { lat: 31.2, lng: 29.9, heading: 90 } },
  ]);
});

it('stops a tracking task that outlived the shift, and reports nothing', async () => {
  const { deliverPosition, fakeApi, Location } = launchHeadless(buildDriver());

  await deliverPosition();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(fakeApi.getRequests('PUT /drivers/me/location')).toEqual([]);
});

it.each(['accept', 'reject'])("sends the alert's %s action", async (action) => {
  const { pressAction, fakeApi } = launchHeadless(buildDriver({ available: true }));
  const operation = `POST /trips/trip-1/${action}`;
  fakeApi.setResponse(operation, buildAcceptedTrip());

  await pressAction(action);

  expect(fakeApi.getRequests(operation)).toHaveLength(1);
});
