import * as Location from 'expo-location';

const LAST_KNOWN_MAX_AGE_MS = 10 * 60_000;

/**
 * `denied` can still be prompted for; `blocked` can be changed only in the system settings.
 *
 * @typedef {'granted' | 'denied' | 'blocked'} PermissionStatus
 * @typedef {{ lat: number, lng: number, heading: number | null, isMocked: boolean }} Position
 */

/** @returns {PermissionStatus} */
function convertToPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** @returns {Position} */
function convertToPosition({ coords, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown heading as -1.
    heading: coords.heading >= 0 ? coords.heading : null,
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
};
