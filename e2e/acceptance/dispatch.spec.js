import { createTrip, getTrip, listOfferedTripIds } from '../../server/test/support/tripFixtures.js';
import { createCustomer } from '../../server/test/support/userFixtures.js';
import { getButton, getFakeState, getVisibleText, openMenuItem } from '../support/actions.js';
import {
  cancelOrder,
  DEFAULT_DESTINATION,
  expectCustomerTripStatus,
  getNotifiedDrivers,
  orderTripFromHome,
} from '../support/customerActions.js';
import {
  completeStartedTrip,
  countActiveAlerts,
  getAvailableSwitch,
  openAvailableDriver,
} from '../support/driverActions.js';
import { expect, test } from '../support/fixtures.js';

async function orderAsNewCustomer({ server, openApp }) {
  const customer = await createCustomer(server);
  const page = await openApp({ user: customer });
  return { ...customer, page, trip: await orderTripFromHome(page) };
}

async function expectAlert(page) {
  await expect(page.getByRole('heading', { name: 'طلب جديد' })).toBeVisible();
  await expect.poll(() => countActiveAlerts(page)).toBe(1);
}

/** Presses Accept on every page, and lets the requests reach the server only together. */
async function acceptSimultaneously(pages) {
  const heldRoutes = [];
  await Promise.all(
    pages.map(async (page) => {
      await page.route('**/trips/*/accept', (route) => heldRoutes.push(route));
      await getButton(page, 'قبول').click();
    }),
  );
  await expect.poll(() => heldRoutes.length).toBe(pages.length);
  await Promise.all(heldRoutes.map((route) => route.continue()));
}

test('check 5: only the driver within the radius is alerted', async ({ server, openApp }) => {
  const fixtures = { server, openApp };
  const nearDriver = await openAvailableDriver(fixtures, { distanceMeters: 2000 });
  const farDriver = await openAvailableDriver(fixtures, {
    name: 'سيد رمضان',
    distanceMeters: 8000,
  });

  const customer = await orderAsNewCustomer(fixtures);

  await expectAlert(nearDriver.page);
  await expect(getNotifiedDrivers(customer.page)).toHaveText([new RegExp(nearDriver.name)]);
  expect(await listOfferedTripIds(farDriver)).toEqual([]);
  expect(await getFakeState(farDriver.page, 'notifications')).toMatchObject({ shownAlerts: [] });
});

test("check 6: cancelling an order closes the driver's alert", async ({ server, openApp }) => {
  const driver = await openAvailableDriver({ server, openApp });
  const customer = await orderAsNewCustomer({ server, openApp });
  await expectAlert(driver.page);

  await Promise.all([
    cancelOrder(customer.page),
    expect(getVisibleText(driver.page, 'الطلب اتلغى')).toBeVisible(),
  ]);

  expect(await getTrip(customer, customer.trip)).toMatchObject({ status: 'cancelled_by_customer' });
  await expect(getButton(driver.page, 'قبول')).toBeHidden();
  expect(await countActiveAlerts(driver.page)).toBe(0);
});

test('check 8: of two drivers who accept, one wins', async ({ server, openApp }) => {
  const drivers = [
    await openAvailableDriver({ server, openApp }),
    await openAvailableDriver({ server, openApp }, { name: 'سيد رمضان' }),
  ];
  const customer = await orderAsNewCustomer({ server, openApp });

  await acceptSimultaneously(drivers.map(({ page }) => page));

  await expect.poll(() => getTrip(customer, customer.trip)).toMatchObject({ status: 'accepted' });
  const { driverId } = await getTrip(customer, customer.trip);
  const winner = drivers.find(({ id }) => id === driverId);
  const loser = drivers.find(({ id }) => id !== driverId);
  await expect(getVisibleText(loser.page, 'كابتن تاني سبقك وخد الطلب')).toBeVisible();
  await expect(getAvailableSwitch(loser.page)).toBeChecked();
  await expect(getButton(winner.page, 'ابدأ المشوار')).toBeVisible();
  await expectCustomerTripStatus(customer.page, 'accepted');
  await expect(getVisibleText(customer.page, winner.name)).toHaveCount(1);
});

test('check 9: completion raises earnings and fills both histories', async ({
  server,
  openApp,
}) => {
  const driver = await openAvailableDriver({ server, openApp });
  await expect(getVisibleText(driver.page, /^0 ج\.م$/)).toBeVisible();
  const customer = await orderAsNewCustomer({ server, openApp });
  const fareText = `${customer.trip.fareEgp} ج.م`;

  await getButton(driver.page, 'قبول').click();
  await getButton(driver.page, 'ابدأ المشوار').click();
  await expectCustomerTripStatus(customer.page, 'started');
  await completeStartedTrip(driver.page);

  await expect(getVisibleText(driver.page, `استلم من العميل كاش${fareText}`)).toBeVisible();
  await getButton(driver.page, 'تمام').click();
  await expect(getVisibleText(driver.page, `${fareText}أرباح النهارده`)).toBeVisible();
  await expectCustomerTripStatus(customer.page, 'completed');
  await getButton(customer.page, 'تمام').click();
  for (const { page } of [driver, customer]) {
    await openMenuItem(page, 'مشاويري');
    await expect(page.getByRole('button', { name: 'اكتمل' })).toContainText(DEFAULT_DESTINATION);
  }
});

test('reopening the app returns a driver to the open order', async ({ server, openApp }) => {
  const { driver } = await createTrip(server, 'searching');

  await expectAlert(await openApp({ user: driver }));
});
