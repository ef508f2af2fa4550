import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const ACTION_VIEW = 'android.intent.action.VIEW';
const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

/** Outside a new task, the launcher waits for the activity's result and refuses a second call. */
function startActivityInNewTask(action, data) {
  return startActivityAsync(action, { data, flags: FLAG_ACTIVITY_NEW_TASK });
}

function openDirectionsUrl(destination) {
  return Linking.openURL(
    `https://www.google.com/maps/dir/?api=1&destination=${destination}&dir_action=navigate`,
  );
}

export const links = {
  /** Rejects when no installed app opens `url`. */
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  /** iOS has no link to its location switch. */
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? startActivityInNewTask(ActivityAction.LOCATION_SOURCE_SETTINGS)
      : Linking.openSettings(),
  /** Android 14 and later. */
  openFullScreenAlertSettings: () =>
    startActivityInNewTask(
      ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT,
      `package:${Constants.expoConfig.android.package}`,
    ),
  /** Starts turn-by-turn navigation in Google Maps, or opens its website when it is not installed. */
  openNavigation({ lat, lng }) {
    const destination = `${lat},${lng}`;
    if (Platform.OS !== 'android') return openDirectionsUrl(destination);
    return startActivityInNewTask(ACTION_VIEW, `google.navigation:q=${destination}`).catch(() =>
      openDirectionsUrl(destination),
    );
  },
};
