import { setPositionAge } from '../../server/test/support/dispatchFixtures.js';
import {
  createPointNearPickup,
  createTrip,
  orderTrip,
  PICKUP,
} from '../../server/test/support/tripFixtures.js';
import { createAdmin, createCustomer } from '../../server/test/support/userFixtures.js';
import { getButton, getVisibleText, setFakeState } from '../support/actions.js';
import { captureWithText } from '../support/captureScreen.js';
import { openAvailableDriver } from '../support/driverActions.js';
import { expect, test } from '../support/fixtures.js';
import { LONGEST_NOTE } from '../support/longestTexts.js';

const LOAD_NOTE = 'ثلاجة و3 كراتين، الدور الأرضي';
const LONGEST_ORDER = {
  pickup: { ...PICKUP, address: 'مستشفى الجامعة الجديد للطوارئ والحوادث، شارع فوزي معاذ، سموحة' },
  dropoff: { lat: 31.3, lng: 30.09, address: 'الأكاديمية العربية للعلوم والنقل البحري، أبو قير' },
  loadNote: LONGEST_NOTE,
};
const NEARBY_LOCATION = { position: createPointNearPickup(400) };

test('incoming order', async ({ server, openApp }) => {
  const { page } = await openAvailableDriver({ server, openApp });

  await orderTrip(await createCustomer(server), { loadNote: LOAD_NOTE });

  await captureWithText(page, 'طلب جديد', 'driver-order-single');
});

test('several incoming orders', async ({ server, openApp }) => {
  const { page } = await openAvailableDriver({ server, openApp });

  await orderTrip(await createCustomer(server), LONGEST_ORDER);
  await orderTrip(await createCustomer(server));

  await captureWithText(page, 'طلب 1 من 2', 'driver-order-several-longest');
});

test('driver trip from acceptance to cash', async ({ server, openApp }) => {
  const { driver } = await createTrip(server, 'accepted', { loadNote: LOAD_NOTE });
  const page = await openApp({ user: driver, fakeStates: { location: NEARBY_LOCATION } });
  await captureWithText(page, 'روح للعميل · 400 متر', 'driver-trip-accepted');

  await getButton(page, 'ابدأ المشوار').click();
  await captureWithText(page, 'روح لمكان الوصول', 'driver-trip-started');

  await getButton(page, 'إنهاء المشوار').click();
  await captureWithText(page, 'وصلت وخلّصت المشوار؟', 'driver-trip-confirmation');

  await getButton(page, 'أيوه، المشوار خلص').click();
  await captureWithText(page, 'استلم من العميل كاش', 'driver-trip-completed');
});

test('driver trip with a problem', async ({ server, openApp }) => {
  const { driver, trip } = await createTrip(server, 'accepted');
  const page = await openApp({ user: driver, fakeStates: { location: NEARBY_LOCATION } });

  await getButton(page, 'فيه مشكلة في المشوار؟').click();
  await captureWithText(page, 'كلّم الدعم الفني', 'driver-trip-problem');

  await getVisibleText(page, 'إلغاء المشوار').click();
  await page.getByRole('radio', { name: 'العميل مش موجود' }).click();
  await captureWithText(page, 'إيه سبب الإلغاء؟', 'driver-trip-cancel-reason');

  const { api } = await createAdmin(server);
  await api.post(`/admin/trips/${trip.id}/cancel`).send({ reason: 'بطلب من العميل' }).expect(200);
  await captureWithText(page, 'الإدارة لغت المشوار', 'driver-trip-cancelled-by-admin');
});

test('driver trip with the longest texts and no signal', async ({ server, openApp }) => {
  const customer = await createCustomer(server, { name: 'فاطمة الزهراء عبد الرحمن عبد المقصود' });
  const { driver } = await createTrip(server, 'accepted', { customer, ...LONGEST_ORDER });
  const page = await openApp({ user: driver, fakeStates: { location: NEARBY_LOCATION } });
  await expect(getButton(page, 'ابدأ المشوار')).toBeVisible();

  await setFakeState(page, 'location', { isEnabled: false });
  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'الموقع مقفول', 'driver-trip-longest-offline');

  await setFakeState(page, 'network', { isOnline: true });
  await setPositionAge(server, driver, 31 * 60);
  await captureWithText(page, 'المشوار اتلغى تلقائي', 'driver-trip-cancelled-by-expiry');
});
