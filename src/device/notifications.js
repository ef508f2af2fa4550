import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { colors } from '../constants/tokens';
import { i18n } from '../i18n';

// Android fixes a channel's sound and vibration at creation. To change them, raise the version.
const ALERT_CHANNEL_ID = 'trip_offers_v1';
const MESSAGE_CHANNEL_ID = 'driver_messages_v1';
const ALERT_CATEGORY_ID = 'trip_offer';
const ALERT_ID_PREFIX = 'alert:';
const MESSAGE_ID_PREFIX = 'message:';
// Notifee requires an even count of positive durations.
const VIBRATION_PATTERN_MS = [200, 800, 200, 800];
const ANDROID_14_API_LEVEL = 34;

const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

function createAndroidOptions(channelId, body) {
  return {
    channelId,
    smallIcon: 'notification_icon',
    color: colors.primary.DEFAULT,
    importance: AndroidImportance.HIGH,
    pressAction: OPEN_APP_ACTION,
    style: { type: AndroidStyle.BIGTEXT, text: body },
  };
}

/** Notifee renders Android text as HTML, and an alert holds text that a customer typed. */
function formatBody(text) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** @param {{ tripId: string, sentAt: string, title: string, body: string, timeoutMs: number }} alert */
async function showAlert({ tripId, sentAt, title, body, timeoutMs }) {
  const acceptTitle = i18n.t('driver:offer.accept');
  const rejectTitle = i18n.t('driver:offer.reject');
  // Before Android 8 these belong to the notification, and from then on to its channel.
  const soundOptions = { sound: 'trip_offer', vibrationPattern: VIBRATION_PATTERN_MS };

  await notifee.createChannel({
    id: ALERT_CHANNEL_ID,
    name: i18n.t('driver:notifications.alertChannel'),
    importance: AndroidImportance.HIGH,
    ...soundOptions,
  });
  await notifee.setNotificationCategories([
    {
      id: ALERT_CATEGORY_ID,
      actions: [
        { id: 'accept', title: acceptTitle, foreground: true },
        { id: 'reject', title: rejectTitle, destructive: true },
      ],
    },
  ]);
  await notifee.displayNotification({
    id: ALERT_ID_PREFIX + tripId,
    title,
    body: formatBody(body),
    data: { tripId, sentAt },
    android: {
      ...createAndroidOptions(ALERT_CHANNEL_ID, formatBody(body)),
      ...soundOptions,
      category: AndroidCategory.CALL,
      visibility: AndroidVisibility.PUBLIC,
      // Android pins the heads-up of a full-screen alert, where it would cover the app's own offer.
      fullScreenAction: AppState.currentState === 'active' ? undefined : OPEN_APP_ACTION,
      lightUpScreen: true,
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      // The system ends the alert at the deadline, even while JavaScript timers are stopped.
      timeoutAfter: timeoutMs,
      actions: [
        { title: acceptTitle, pressAction: { id: 'accept', launchActivity: 'default' } },
        { title: rejectTitle, pressAction: { id: 'reject' } },
      ],
    },
    ios: {
      categoryId: ALERT_CATEGORY_ID,
      sound: 'trip_offer.wav',
      interruptionLevel: 'timeSensitive',
    },
  });
}

async function showMessage(message) {
  await notifee.createChannel({
    id: MESSAGE_CHANNEL_ID,
    name: i18n.t('driver:notifications.messageChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: MESSAGE_ID_PREFIX + message,
    body: message,
    android: createAndroidOptions(MESSAGE_CHANNEL_ID, message),
    ios: { sound: 'default' },
  });
}

async function getDisplayedIds(idPrefix) {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  return displayedNotifications.map(({ id }) => id).filter((id) => id?.startsWith(idPrefix));
}

/** Includes the alerts that an earlier launch of the app started. */
async function getAlertingTripIds() {
  const alertIds = await getDisplayedIds(ALERT_ID_PREFIX);
  return alertIds.map((id) => id.slice(ALERT_ID_PREFIX.length));
}

async function cancelMessages() {
  for (const id of await getDisplayedIds(MESSAGE_ID_PREFIX)) {
    await notifee.cancelDisplayedNotification(id);
  }
}

/**
 * Call it at the top level of the entry point: an action can arrive with no screen mounted.
 *
 * @param {(action: 'accept' | 'reject', tripOffer: { tripId: string, sentAt: string }) => Promise<void>} handleAction
 */
function setActionHandler(handleAction) {
  async function handleEvent({ type, detail }) {
    if (type !== EventType.ACTION_PRESS) return;
    await handleAction(detail.pressAction.id, detail.notification.data);
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Whether the user muted the alerts in the system settings. Silent mode is not detectable. */
async function isAlertMuted() {
  if (Platform.OS === 'ios') {
    const { ios } = await notifee.getNotificationSettings();
    return ios.sound === IOSNotificationSetting.DISABLED;
  }
  const channel = await notifee.getChannel(ALERT_CHANNEL_ID);
  return Boolean(channel) && (channel.blocked || channel.importance < AndroidImportance.DEFAULT);
}

export const notifications = {
  showAlert,
  cancelAlert: (tripId) => notifee.cancelDisplayedNotification(ALERT_ID_PREFIX + tripId),
  getAlertingTripIds,
  showMessage,
  cancelMessages,
  setActionHandler,
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  /** Resolves to false with no prompt once the system allows no more prompts. */
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  isAlertMuted,
  openAlertSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings(ALERT_CHANNEL_ID)
      : Linking.openSettings(),
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  /** Notifee cannot tell whether the user has already given this grant. */
  needsFullScreenGrant: () => Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
};
