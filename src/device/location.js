import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '../constants/tokens';
import { i18n } from '../i18n';
import { logError } from '../utils/logError';
import { convertToPermissionStatus } from './permissionStatus';

const LAST_KNOWN_MAX_AGE_MS = 10 * 60_000;
const TRACKING_TASK_NAME = 'driver-location';

const TRACKING_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5_000,
  // Android requires both intervals to pass, so any distance would silence a parked driver.
  distanceInterval: 0,
  // The iOS implementation defaults this to true, against its documentation.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

/** @typedef {{ lat: number, lng: number, heading: number | null, isMocked: boolean }} Position */

/** @returns {Position} */
function convertToPosition({ coords, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown heading as -1, and Android as 0 with a speed of 0.
    heading: coords.heading >= 0 && coords.speed > 0 ? coords.heading : null,
    isMocked: mocked === true,
  };
}

export const location = {
  async getForegroundPermission() {
    return convertToPermissionStatus(await Location.getForegroundPermissionsAsync());
  },
  async requestForegroundPermission() {
    return convertToPermissionStatus(await Location.requestForegroundPermissionsAsync());
  },
  /** Resolves at once, to null when the phone has no recent position. */
  async getLastKnownPosition() {
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    return lastKnown && convertToPosition(lastKnown);
  },
  /** Takes up to 30 s on a cold GPS, may never settle, and rejects while location is switched off. */
  async getCurrentPosition() {
    return convertToPosition(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
  },
  async getBackgroundPermission() {
    return convertToPermissionStatus(await Location.getBackgroundPermissionsAsync());
  },
  /** Needs the foreground permission first. */
  async requestBackgroundPermission() {
    return convertToPermissionStatus(await Location.requestBackgroundPermissionsAsync());
  },
  /** A grant of approximate location also has the status `granted`. */
  async isPrecise() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === 'fine' || ios?.accuracy === 'full';
  },
  /** Whether the phone's location switch is on. */
  isEnabled: () => Location.hasServicesEnabledAsync(),
  /**
   * Call it at the top level of the entry point: the system runs the task with no screen mounted.
   *
   * @param {(position: Position) => Promise<void>} handlePosition
   */
  setTrackingHandler(handlePosition) {
    defineTask(TRACKING_TASK_NAME, async ({ data, error }) => {
      if (error) logError('Location tracking', error);
      else await handlePosition(convertToPosition(data.locations.at(-1)));
    });
  },
  /** Starts or restarts tracking. On Android it rejects while the app is in the background. */
  startTracking({ shouldStopWithApp }) {
    return Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      ...TRACKING_OPTIONS,
      foregroundService: {
        notificationTitle: i18n.t('driver:notifications.trackingTitle'),
        notificationBody: i18n.t('driver:notifications.trackingBody'),
        notificationColor: colors.primary.DEFAULT,
        killServiceOnDestroy: shouldStopWithApp,
      },
    });
  },
  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
  },
};
