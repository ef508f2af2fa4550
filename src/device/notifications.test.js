import { fakeNotifeeNativeModule as nativeModule } from '../../test/fakeNotifeeNativeModule';
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import validateIOSCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import { AppState } from 'react-native';
import { fakeNotifications } from '../../dev/device/fakeNotifications';
import { notifications } from './notifications';

const OFFER_KEY = { tripId: 'trip-1', sentAt: '2027-01-09T10:00:00.000Z' };
const ALERT = { ...OFFER_KEY, title: 'طلب جديد', body: 'من سموحة', timeoutMs: 24_000 };

const getLastArgument = (mockFunction) => mockFunction.mock.lastCall[0];

beforeEach(() => {
  AppState.currentState = 'background';
});

it('has a fake with the same interface', () => {
  expect(Object.keys(fakeNotifications)).toEqual(
    expect.arrayContaining(Object.keys(notifications)),
  );
});

it('creates a high-importance channel with the bundled sound', async () => {
  await notifications.showAlert(ALERT);

  expect(getLastArgument(nativeModule.createChannel)).toMatchObject({
    id: getLastArgument(nativeModule.displayNotification).android.channelId,
    importance: AndroidImportance.HIGH,
    sound: 'trip_offer',
    vibration: true,
  });
});

it('shows a looping full-screen alert that the system ends at the deadline', async () => {
  await notifications.showAlert(ALERT);

  expect(getLastArgument(nativeModule.displayNotification).android).toMatchObject({
    loopSound: true,
    timeoutAfter: 24_000,
    fullScreenAction: { launchActivity: 'default' },
    actions: [{ pressAction: { id: 'accept' } }, { pressAction: { id: 'reject' } }],
  });
});

it('omits the full-screen action while the app is in the foreground', async () => {
  AppState.currentState = 'active';

  await notifications.showAlert(ALERT);

  const { android } = getLastArgument(nativeModule.displayNotification);
  expect(android).not.toHaveProperty('fullScreenAction');
});

it("passes Notifee's iOS validators with the bundled sound and both actions", async () => {
  const displayNotification = jest.spyOn(notifee, 'displayNotification');
  const setCategories = jest.spyOn(notifee, 'setNotificationCategories');

  await notifications.showAlert(ALERT);

  const category = validateIOSCategory(getLastArgument(setCategories)[0]);
  expect(category.actions).toMatchObject([{ id: 'accept' }, { id: 'reject' }]);
  expect(validateIOSNotification(getLastArgument(displayNotification).ios)).toMatchObject({
    categoryId: category.id,
    sound: 'trip_offer.wav',
    interruptionLevel: 'timeSensitive',
  });
});

it("escapes the customer's text, which Android would render as HTML", async () => {
  await notifications.showAlert({ ...ALERT, body: 'A & B\n<b>C' });

  expect(getLastArgument(nativeModule.displayNotification).body).toBe('A &amp; B<br>&lt;b>C');
});

it('cancels the alert that it showed for a trip', async () => {
  await notifications.showAlert(ALERT);

  await notifications.cancelAlert(ALERT.tripId);

  const { id } = getLastArgument(nativeModule.displayNotification);
  expect(getLastArgument(nativeModule.cancelAllNotificationsWithIds)).toEqual([id]);
});

it('lists the trips of the displayed alerts, and no other notification', async () => {
  await notifications.showAlert(ALERT);
  const { id } = getLastArgument(nativeModule.displayNotification);
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id }, { id: 'location-service' }]);

  expect(await notifications.getAlertingTripIds()).toEqual([ALERT.tripId]);
});

it('cancels messages and leaves alerts alone', async () => {
  await notifications.showAlert(ALERT);
  const { id: alertId } = getLastArgument(nativeModule.displayNotification);
  await notifications.showMessage('مبقيتش متاح');
  const { id } = getLastArgument(nativeModule.displayNotification);
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id }, { id: alertId }]);

  await notifications.cancelMessages();

  expect(getLastArgument(nativeModule.cancelAllNotificationsWithIds)).toEqual([id]);
});

it.each(['onBackgroundEvent', 'onForegroundEvent'])(
  'forwards only action presses from %s',
  async (methodName) => {
    const subscribe = jest.spyOn(notifee, methodName);
    const handleAction = jest.fn();
    notifications.setActionHandler(handleAction);
    const detail = { notification: { data: OFFER_KEY }, pressAction: { id: 'accept' } };

    await getLastArgument(subscribe)({ type: EventType.DELIVERED, detail });
    await getLastArgument(subscribe)({ type: EventType.ACTION_PRESS, detail });

    expect(handleAction.mock.calls).toEqual([['accept', OFFER_KEY]]);
  },
);

it.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
])('reads the authorization status %s as %s', async (statusName, expected) => {
  const authorizationStatus = AuthorizationStatus[statusName];
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notifications.hasPermission()).toBe(expected);
});

it.each([
  [null, false],
  [{ blocked: false, importance: AndroidImportance.HIGH }, false],
  [{ blocked: false, importance: AndroidImportance.LOW }, true],
  [{ blocked: true, importance: AndroidImportance.NONE }, true],
])('reads the channel %j as muted: %s', async (channel, expected) => {
  nativeModule.getChannel.mockResolvedValue(channel);

  expect(await notifications.isAlertMuted()).toBe(expected);
});
