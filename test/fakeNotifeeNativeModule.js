import { NativeModules } from 'react-native';

const METHOD_NAMES = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'createChannel',
  'displayNotification',
  'getChannel',
  'getDisplayedNotifications',
  'getNotificationSettings',
  'isBatteryOptimizationEnabled',
  'removeListeners',
];

/** Import it before Notifee. Only the native side is replaced, so Notifee's validators still run. */
export const fakeNotifeeNativeModule = {
  ANDROID_API_LEVEL: 34,
  ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn(async () => undefined)])),
};

NativeModules.NotifeeApiModule = fakeNotifeeNativeModule;
