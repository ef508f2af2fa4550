import { updateSettings } from '../../server/test/support/dispatchFixtures.js';
import { orderTrip, sendTripCommand } from '../../server/test/support/tripFixtures.js';
import { createCustomer } from '../../server/test/support/userFixtures.js';
import { failRequests, getButton, setFakeState, stallRequests } from '../support/actions.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import {
  chooseDestination,
  getLoadNoteField,
  getSearchField,
  getStopButton,
} from '../support/customerActions.js';
import { test } from '../support/fixtures.js';
import { LONGEST_ADDRESS, LONGEST_NOTE } from '../support/longestTexts.js';

const ZAHRAN_MALL = { lat: 31.2098, lng: 29.9472 };
const CAIRO = { lat: 30.0444, lng: 31.2357 };
const OFFSHORE_STOP = { lat: 31.235, lng: 29.92, address: LONGEST_ADDRESS };
const RECENT_STOPS = [
  { lat: 31.1785, lng: 29.915, address: 'موقف محرم بك، محرم بك' },
  { lat: 31.193, lng: 29.906, address: 'محطة مصر، ميدان الشهداء' },
  { lat: 31.2112, lng: 29.9238, address: 'سوق شيديا، الإبراهيمية' },
];

async function openHome({ server, openApp }, { recentStops = [], location } = {}) {
  const user = await createCustomer(server);
  for (const dropoff of recentStops) {
    await sendTripCommand(user, await orderTrip(user, { dropoff }), 'cancel').expect(200);
  }
  return openApp({ user, fakeStates: { location: { position: ZAHRAN_MALL, ...location } } });
}

test('home', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp }, { recentStops: RECENT_STOPS });
  await captureWithText(page, 'موقف محرم بك', 'customer-home-recents');

  await stallRequests(page, '/trips/recent-destinations');
  await stallRequests(page, '/places/reverse');
  await page.reload();
  await captureWithText(page, 'بنجيب العنوان', 'customer-home-loading');

  await failRequests(page, '/trips/recent-destinations');
  await failRequests(page, '/places/reverse');
  await page.reload();
  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'مش قادرين نحمّل آخر أماكنك', 'customer-home-offline');
});

test('home without a usable position', async ({ server, openApp }) => {
  const location = { foregroundPermission: 'denied', promptResult: 'denied' };
  const page = await openHome({ server, openApp }, { location });
  await captureWithText(page, 'إذن الموقع مقفول', 'customer-home-denied');

  await setFakeState(page, 'location', { promptResult: 'granted', position: CAIRO });
  await getButton(page, 'اسمح').click();
  await chooseDestination(page);
  await captureWithText(page, 'مكانك برّه منطقة الخدمة', 'customer-fare-no-pickup');

  await getButton(page, 'رجوع').click();
  await setFakeState(page, 'location', { position: ZAHRAN_MALL });
  await getButton(page, 'مكاني الحالي').click();
  await captureWithText(page, 'زهران مول', 'customer-home-empty');
});

test('search and pin picker', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp }, { recentStops: RECENT_STOPS });
  await getStopButton(page, 'pickup').click();
  await captureWithText(page, 'مكاني الحالي', 'customer-search-pickup');

  await getButton(page, 'حدد المكان على الخريطة').click();
  await captureWithText(page, 'تأكيد مكان البداية', 'customer-search-pin-picker');
});

test('search results', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp });
  await getButton(page, 'على فين؟').click();
  await captureWithText(page, 'اكتب اسم المكان', 'customer-search-intro');

  await stallRequests(page, '/places');
  await getSearchField(page).fill('مح');
  await captureScreen(page, 'customer-search-loading');

  await page.unrouteAll();
  await getSearchField(page).fill('محطه');
  await captureWithText(page, 'محطة الشاطبي', 'customer-search-results');

  await getSearchField(page).fill('ظظظظظ');
  await captureWithText(page, 'مش لاقيين المكان ده', 'customer-search-empty');

  await failRequests(page, '/places');
  await getSearchField(page).fill('سوق');
  await captureWithText(page, 'مش قادرين نجيب النتايج', 'customer-search-error');

  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'مفيش إنترنت', 'customer-search-offline');
});

test('fare sheet', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp });
  await chooseDestination(page);
  await captureWithText(page, 'ج.م', 'customer-fare-ready');

  await updateSettings(server, { base_fare_egp: 15 });
  await getButton(page, 'اطلب الآن').click();
  await captureWithText(page, 'السعر اتغيّر', 'customer-fare-changed');

  await page.getByRole('dialog').getByRole('button', { name: 'رجوع' }).click();
  await getLoadNoteField(page).fill('ثلاجة و3 كراتين، الدور الأرضي');
  await setFakeState(page, 'network', { isOnline: false });
  await captureWithText(page, 'مفيش إنترنت', 'customer-fare-offline');
});

test('fare sheet with an approximate route and the longest text', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp }, { recentStops: [OFFSHORE_STOP] });
  await getButton(page, LONGEST_ADDRESS).click();
  await getLoadNoteField(page).fill(LONGEST_NOTE);
  await captureWithText(page, 'المسافة تقريبية', 'customer-fare-approximate');
});

test('fare sheet without a fare', async ({ server, openApp }) => {
  const page = await openHome({ server, openApp });
  await chooseDestination(page, 'زهران مول');
  await captureWithText(page, 'في نفس المكان', 'customer-fare-same-location');

  await stallRequests(page, '/route');
  await page.reload();
  await captureWithText(page, 'اطلب الآن', 'customer-fare-loading');

  await failRequests(page, '/route');
  await page.reload();
  await captureWithText(page, 'الاتصال ضعيف أو مقطوع', 'customer-fare-error');
});
