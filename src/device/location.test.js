import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { fakeLocation } from '../../dev/device/fakeLocation';
import { location } from './location';

// Automatic mocks have the installed libraries' exports and no others.
jest.mock('expo-location');
jest.mock('expo-task-manager');

const COORDS = { latitude: 31.2, longitude: 29.9, heading: 90, speed: 4 };

function runTrackingTask(taskBody) {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask(taskBody);
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('has a fake with the same interface', () => {
  expect(Object.keys(fakeLocation)).toEqual(expect.arrayContaining(Object.keys(location)));
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getBackgroundPermission()).toBe(expectedStatus);
});

it.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('reads the grant %j as precise: %s', async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

  expect(await location.isPrecise()).toBe(expected);
});

it.each([
  ['iOS', { heading: -1, speed: -1 }],
  ['Android', { heading: 0, speed: 0 }],
])('gives a parked phone no heading on %s', async (_platform, motion) => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDS, ...motion } });

  expect(await location.getCurrentPosition()).toMatchObject({ heading: null });
});

it('starts the defined task with options that keep a parked driver reporting', async () => {
  location.setTrackingHandler(jest.fn());

  await location.startTracking({ shouldStopWithApp: true });

  const [definedTaskName] = defineTask.mock.lastCall;
  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    definedTaskName,
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 5_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'تروسي شغال', killServiceOnDestroy: true },
    },
  ]);
});

it('delivers only the newest position of a batch, with its mocked flag', async () => {
  const handlePosition = jest.fn();
  location.setTrackingHandler(handlePosition);
  const locations = [{ coords: { ...COORDS, latitude: 31.1 } }, { coords: COORDS, mocked: true }];

  await runTrackingTask({ data: { locations } });

  expect(handlePosition.mock.calls).toEqual([
    [{ lat: 31.2, lng: 29.9, heading: 90, isMocked: true }],
  ]);
});

it("logs a task's error", async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  location.setTrackingHandler(jest.fn());

  await runTrackingTask({ data: null, error: { message: 'Location unknown' } });

  expect(warn).toHaveBeenCalledWith('Location tracking failed: Location unknown');
});

it.each([
  [true, 1],
  [false, 0],
])('when tracking has started is %s, stops it %d times', async (hasStarted, expectedCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await location.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
});
