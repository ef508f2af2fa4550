import { setPositionAge } from '../../server/test/support/dispatchFixtures.js';
import { createNearbyDriver, createTrip, PICKUP } from '../../server/test/support/tripFixtures.js';
import { createDriver } from '../../server/test/support/userFixtures.js';
import {
  failRequests,
  getButton,
  getVisibleText,
  setFakeState,
  stallRequests,
} from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { getAvailableSwitch } from '../support/driverActions.js';
import { expect, test } from '../support/fixtures.js';

async function captureHome(page, expectedText, stateName) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await captureScreen(page, `driver-home-${stateName}`);
}

test('driver home on duty', async ({ server, openApp }) => {
  const { driver } = await createTrip(server, 'completed');
  const fakeStates = { location: { backgroundPermission: 'denied' } };
  const page = await openApp({ user: driver, fakeStates });
  await captureHome(page, 'نسبة الالتزام', 'available');

  await getButton(page, 'اسمح').click();
  await captureHome(page, 'حتى والتطبيق مقفول', 'background-explanation');

  await getButton(page, 'متابعة').click();
  await getAvailableSwitch(page).click();
  await captureHome(page, 'أنت مش متاح', 'off');

  await setFakeState(page, 'network', { isOnline: false });
  await captureHome(page, 'محتاج إنترنت', 'offline');
});

test('driver home on the first shift', async ({ server, openApp }) => {
  const page = await openApp({
    user: await createDriver(server, { name: 'عبد الرحمن محمد عبد المقصود الشرقاوي' }),
    fakeStates: {
      location: { foregroundPermission: 'denied', position: null },
      notifications: { hasPermission: false, isBatteryOptimized: true, needsFullScreenGrant: true },
    },
  });
  await captureHome(page, 'اسمح بالموقع علشان', 'location-denied');

  await getButton(page, 'الكل (4)').click();
  await captureHome(page, 'علشان مفيش طلب يفوتك', 'problem-list');

  await getButton(page, 'تمام').click();
  await getAvailableSwitch(page).click();
  await getButton(page, 'متابعة').click();
  await captureHome(page, 'اسمح بالإشعارات', 'notification-explanation');

  await getButton(page, 'متابعة').click();
  await captureHome(page, 'بنحدد موقعك', 'starting');
});

test('driver home with a mocked position', async ({ server, openApp }) => {
  const fakeStates = { location: { position: { ...PICKUP, isMocked: true } } };
  const page = await openApp({ user: await createDriver(server), fakeStates });

  await getAvailableSwitch(page).click();

  await captureHome(page, 'موقعك مش حقيقي', 'location-mocked');
});

test('driver home on a weak network', async ({ server, openApp }) => {
  const driver = await createNearbyDriver(server);
  await setPositionAge(server, driver, 121);
  const page = await openApp({ user: driver, fakeStates: { location: { position: null } } });

  await stallRequests(page, '/drivers/me/stats');
  await page.reload();
  await captureHome(page, 'الطلبات واقفة', 'unreachable-loading');

  await failRequests(page, '/drivers/me/stats');
  await page.reload();
  await captureHome(page, 'مش قادرين نحمّل أرقام النهارده', 'unreachable-error');
});

for (const [verification, expectedText] of [
  ['none', 'وثّق حسابك وابدأ شغل'],
  ['pending', 'بياناتك تحت المراجعة'],
  ['rejected', 'التوثيق اترفض'],
]) {
  test(`driver home with verification ${verification}`, async ({ server, openApp }) => {
    const page = await openApp({ user: await createDriver(server, { verification }) });

    await captureHome(page, expectedText, `verification-${verification}`);
  });
}
