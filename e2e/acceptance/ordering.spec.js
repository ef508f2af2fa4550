import { backdateOrders, updateSettings } from '../../server/test/support/dispatchFixtures.js';
import { createTrip, DROPOFF, getTrip, PICKUP } from '../../server/test/support/tripFixtures.js';
import { createCustomer } from '../../server/test/support/userFixtures.js';
import { getButton, getVisibleText } from '../support/actions.js';
import {
  chooseDestination,
  DEFAULT_DESTINATION,
  dragBy,
  expectCustomerTripStatus,
  getFareEstimate,
  getLoadNoteField,
  getStopButton,
  orderTripFromHome,
  selectPlace,
  submitOrder,
  waitForMap,
} from '../support/customerActions.js';
import { expect, test } from '../support/fixtures.js';

// 3,221 m apart by road on the starter map.
const MISR_STATION = 'محطة مصر';
const HADARA_MARKET = 'وكالة الحضرة';

test('check 4: pins 3.2 km apart by road cost 26 EGP', async ({ server, openApp }) => {
  await updateSettings(server, { base_fare_egp: 10, per_km_egp: 5 });
  const page = await openApp({ user: await createCustomer(server) });

  await getStopButton(page, 'pickup').click();
  await selectPlace(page, MISR_STATION);
  await chooseDestination(page, HADARA_MARKET);

  await expect(getFareEstimate(page)).toContainText('3.2 كم');
  await expect(getFareEstimate(page)).toContainText('26 ج.م');
});

test('check 7: an unaccepted order expires, and Retry creates a new trip', async ({
  server,
  openApp,
}) => {
  await updateSettings(server, { order_timeout_sec: 120 });
  const customer = await createCustomer(server);
  const page = await openApp({ user: customer });
  const firstTrip = await orderTripFromHome(page, { loadNote: 'ثلاجة' });

  await backdateOrders(server, 120);
  await expectCustomerTripStatus(page, 'expired');
  const secondTrip = await submitOrder(page, 'اطلب تاني');

  expect(await getTrip(customer, firstTrip)).toMatchObject({ status: 'expired' });
  expect(secondTrip.id).not.toBe(firstTrip.id);
  expect(secondTrip).toMatchObject({
    pickup: firstTrip.pickup,
    dropoff: firstTrip.dropoff,
    loadNote: 'ثلاجة',
  });
});

test('a map tap and Order now make an order from the current location', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createCustomer(server) });
  await waitForMap(page);

  await page.getByTestId('map').click({ position: { x: 90, y: 170 } });
  const trip = await submitOrder(page);

  expect(trip.pickup).toMatchObject({ lat: PICKUP.lat, lng: PICKUP.lng });
  expect(trip.dropoff.lat).toBeGreaterThan(PICKUP.lat);
  expect(trip.dropoff.lng).toBeLessThan(PICKUP.lng);
});

test('a recent destination and Order now make an order', async ({ server, openApp }) => {
  const { customer } = await createTrip(server, 'completed');
  const page = await openApp({ user: customer });

  await getButton(page, DROPOFF.address).click();
  const trip = await submitOrder(page);

  expect(trip.dropoff).toEqual(DROPOFF);
});

for (const kind of ['pickup', 'dropoff']) {
  test(`dragging the ${kind} pin orders the new route at its new fare`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ user: await createCustomer(server) });
    await chooseDestination(page);
    const firstEstimate = await getFareEstimate(page).textContent();

    await dragBy(page.getByTestId(`${kind}-pin`), { x: kind === 'pickup' ? -130 : 130, y: 0 });
    await expect(getFareEstimate(page)).not.toHaveText(firstEstimate);
    const secondEstimate = await getFareEstimate(page).textContent();
    const trip = await submitOrder(page);

    expect(firstEstimate).not.toContain(`${trip.fareEgp} ج.م`);
    expect(secondEstimate).toContain(`${trip.fareEgp} ج.م`);
  });
}

test('the pin picker sets the drop-off to the point under its pin', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });
  await getButton(page, 'على فين؟').click();
  await getButton(page, 'حدد المكان على الخريطة').click();
  await expect(page.getByTestId('center-pin')).toBeVisible();

  await dragBy(page.getByTestId('map').last(), { x: 150, y: 0 });
  await waitForMap(page);
  await getButton(page, 'تأكيد مكان الوصول').click();
  const trip = await submitOrder(page);

  expect(trip.dropoff.lat).toBeCloseTo(PICKUP.lat, 3);
  expect(trip.dropoff.lng).toBeLessThan(PICKUP.lng - 0.002);
});

test('a changed fare is shown before any trip exists', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ user: customer });
  await chooseDestination(page);
  const [firstFare] = (await getFareEstimate(page).textContent()).match(/\d+(?= ج\.م)/);
  const expectedFareEgp = Number(firstFare) + 7;
  await updateSettings(server, { base_fare_egp: 17 });

  await getButton(page, 'اطلب الآن').click();

  await expect(getVisibleText(page, 'السعر اتغيّر')).toBeVisible();
  await customer.api.get('/trips/active').expect(200, { trip: null });
  const trip = await submitOrder(page, `اطلب بـ${expectedFareEgp} ج.م`);
  expect(trip.fareEgp).toBe(expectedFareEgp);
});

test('reopening the app keeps the pins and the load note', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });
  await chooseDestination(page);
  await getStopButton(page, 'pickup').click();
  await selectPlace(page, MISR_STATION);
  await getLoadNoteField(page).fill('3 كراتين');

  await page.reload();

  await expect(getFareEstimate(page)).toBeVisible();
  await expect(getStopButton(page, 'pickup')).toContainText(MISR_STATION);
  await expect(getStopButton(page, 'dropoff')).toContainText(DEFAULT_DESTINATION);
  await expect(getLoadNoteField(page)).toHaveValue('3 كراتين');
});
