import {
  backdateOrders,
  reportLocation,
  setPositionAge,
} from '../../server/test/support/dispatchFixtures.js';
import {
  createPointNearPickup,
  createTrip,
  DROPOFF,
  orderTrip,
  PICKUP,
  sendTripCommand,
} from '../../server/test/support/tripFixtures.js';
import {
  createAdmin,
  createCustomer,
  createDriver,
} from '../../server/test/support/userFixtures.js';
import { getButton, setFakeState } from '../support/actions.js';
import { captureWithText } from '../support/captureScreen.js';
import { expectCustomerTripStatus } from '../support/customerActions.js';
import { test } from '../support/fixtures.js';
import { LONGEST_ADDRESS, LONGEST_NAME, LONGEST_NOTE } from '../support/longestTexts.js';

const NEAREST_DRIVER_NAMES = ['محمود عبد الله', 'سيد رمضان', 'حسن فتحي'];
const OTHER_DRIVER_NAMES = [
  LONGEST_NAME,
  'علي جابر',
  'مينا عادل',
  'رضا سعد',
  'كريم نبيل',
  'طه زكي',
  'عم صابر',
];

function createNamedDrivers(server, names, spacingMeters) {
  return Promise.all(
    names.map((name, index) =>
      createDriver(server, { name, location: createPointNearPickup(spacingMeters * (index + 1)) }),
    ),
  );
}

test('waiting and expiry', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  await orderTrip(customer);
  const page = await openApp({ user: customer });
  await captureWithText(page, 'لسه مفيش كابتن', 'customer-waiting-no-drivers');

  await createNamedDrivers(server, NEAREST_DRIVER_NAMES, 600);
  await captureWithText(page, 'لـ3 كباتن', 'customer-waiting-three-drivers');

  await createNamedDrivers(server, OTHER_DRIVER_NAMES, 500);
  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'لـ10 كباتن', 'customer-waiting-ten-drivers-offline');

  await setFakeState(page, 'network', { isOnline: true });
  await backdateOrders(server, 120);
  await captureWithText(page, 'مفيش كابتن وافق', 'customer-ended-expired');
});

test('active trip and summary', async ({ server, openApp }) => {
  const loadNote = 'ثلاجة و3 كراتين، الدور الأرضي';
  const { trip, customer, driver } = await createTrip(server, 'accepted', { loadNote });
  const page = await openApp({ user: customer });
  await captureWithText(page, 'الكابتن في الطريق', 'customer-trip-accepted');

  await sendTripCommand(driver, trip, 'start').expect(200);
  await reportLocation(driver, { lat: 31.2103, lng: 29.9378, heading: 240 }).expect(200);
  await captureWithText(page, 'المشوار بدأ', 'customer-trip-started');

  await sendTripCommand(driver, trip, 'complete').expect(200);
  await captureWithText(page, 'حمد الله على السلامة', 'customer-trip-summary');
});

test('active trip with the longest text, then cancelled by its driver', async ({
  server,
  openApp,
}) => {
  const [driver] = await createNamedDrivers(server, [LONGEST_NAME], 1500);
  const { trip, customer } = await createTrip(server, 'accepted', {
    driver,
    pickup: { ...PICKUP, address: LONGEST_ADDRESS },
    dropoff: { ...DROPOFF, address: LONGEST_ADDRESS },
    loadNote: LONGEST_NOTE,
  });
  await setPositionAge(server, driver, 300);
  const page = await openApp({ user: customer });
  await expectCustomerTripStatus(page, 'accepted');
  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'آخر تحديث', 'customer-trip-longest-offline');

  await setFakeState(page, 'network', { isOnline: true });
  await sendTripCommand(driver, trip, 'cancel', { reason: 'load_too_large' }).expect(200);
  await captureWithText(page, 'الكابتن لغى المشوار', 'customer-ended-by-driver');
});

test('support, then cancelled by an administrator', async ({ server, openApp }) => {
  const { trip, customer } = await createTrip(server, 'started');
  const page = await openApp({ user: customer });
  await getButton(page, 'فيه مشكلة في المشوار؟').click();
  await captureWithText(page, 'رقم مشوارك', 'customer-trip-support');
  await getButton(page, 'رجوع').click();

  const admin = await createAdmin(server);
  await admin.api
    .post(`/admin/trips/${trip.id}/cancel`)
    .send({ reason: 'بناءً على طلب العميل' })
    .expect(200);
  await captureWithText(page, 'الإدارة لغت المشوار', 'customer-ended-by-admin');
});
