import { setPositionAge } from '../../server/test/support/dispatchFixtures.js';
import { createNearbyDriver, createTrip, PICKUP } from '../../server/test/support/tripFixtures.js';
import { createDriver } from '../../server/test/support/userFixtures.js';
import { failRequests, getButton, setFakeState, stallRequests } from '../support/actions.js';
import { captureWithText } from '../support/captureScreen.js';
import { getAvailableSwitch } from '../support/driverActions.js';
import { test } from '../support/fixtures.js';

test('driver home on duty', async ({ server, openApp }) => {
  const { driver } = await createTrip(server, 'completed');
  const fakeStates = { location: { backgroundPermission: 'denied' } };
  const page = await openApp({ user: driver, fakeStates });
  await captureWithText(page, 'نسبة الالتزام', 'driver-home-available');

  await getButton(page, 'اسمح').click();
  await captureWithText(page, 'حتى والتطبيق مقفول', 'driver-home-background-explanation');

  await getButton(page, 'متابعة').click();
  await getAvailableSwitch(page).click();
  await captureWithText(page, 'أنت مش متاح', 'driver-home-off');

  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'محتاج إنترنت', 'driver-home-offline');
});

test('driver home on the first shift', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createDriver(server, { name: 'عبد الرحمن محمد عبد المقصود الشرقاوي' }),
    fakeStates: {
      location: { foregroundPermission: 'denied', position: null },
      notifications: { hasPermission: false, isBatteryOptimized: true, needsFullScreenGrant: true },
    },
  });
  await captureWithText(page, 'اسمح بالموقع علشان', 'driver-home-location-denied');

  await getButton(page, 'الكل (4)').click();
  await captureWithText(page, 'علشان مفيش طلب يفوتك', 'driver-home-problem-list');

  await getButton(page, 'تمام').click();
  await getAvailableSwitch(page).click();
  await getButton(page, 'متابعة').click();
  await captureWithText(page, 'اسمح بالإشعارات', 'driver-home-notification-explanation');

  await getButton(page, 'متابعة').click();
  await captureWithText(page, 'بنحدد موقعك', 'driver-home-starting');
});

test('driver home with a mocked position', async ({ server, openApp }) => {
  const fakeStates = { location: { position: { ...PICKUP, isMocked: true } } };
  const page = await openApp({ user: await createDriver(server), fakeStates });

  await getAvailableSwitch(page).click();

  await captureWithText(page, 'موقعك مش حقيقي', 'driver-home-location-mocked');
});

test('driver home on a weak network', async ({ server, openApp }) => {
  const driver = await createNearbyDriver(server);
  await setPositionAge(server, driver, 121);
  const page = await openApp({ user: driver, fakeStates: { location: { position: null } } });

  await stallRequests(page, '/drivers/me/stats');
  await page.reload();
  await captureWithText(page, 'الطلبات واقفة', 'driver-home-unreachable-loading');

  await failRequests(page, '/drivers/me/stats');
  await page.reload();
  await captureWithText(page, 'مش قادرين نحمّل أرقام النهارده', 'driver-home-unreachable-error');
});

for (const [verification, expectedText] of [
  ['none', 'وثّق حسابك وابدأ شغل'],
  ['pending', 'بياناتك تحت المراجعة'],
  ['rejected', 'التوثيق اترفض'],
]) {
  test(`driver home with verification ${verification}`, async ({ server, openApp }) => {
    const page = await openApp({ user: await createDriver(server, { verification }) });

    await captureWithText(page, expectedText, `driver-home-verification-${verification}`);
  });
}
