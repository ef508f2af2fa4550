import {
  createNearbyDriver,
  createTrip,
  orderTrip,
  sendTripCommand,
} from '../../server/test/support/tripFixtures.js';
import { createCustomer, createDriver } from '../../server/test/support/userFixtures.js';
import {
  failRequests,
  getVisibleText,
  openMenuItem,
  setFakeState,
  stallRequests,
} from '../support/actions.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { runSql } from '../support/database.js';
import { expect, test } from '../support/fixtures.js';

const TRIP_AGES_IN_DAYS = [6, 5, 5, 4, 3, 3, 2, 2, 2, 1, 0, 0];

/** A week of completed trips, and one that the driver rejected and the customer cancelled. */
async function createHistory(server) {
  const customer = await createCustomer(server);
  const driver = await createNearbyDriver(server);
  const cancelledTrip = await orderTrip(customer);
  await sendTripCommand(driver, cancelledTrip, 'reject').expect(200);
  await sendTripCommand(customer, cancelledTrip, 'cancel').expect(200);
  for (const ageInDays of TRIP_AGES_IN_DAYS) {
    const loadNote = 'ثلاجة و3 كراتين، الدور الأرضي';
    const { trip } = await createTrip(server, 'completed', { customer, driver, loadNote });
    await runSql(
      server,
      `UPDATE trips SET created_at = created_at - make_interval(days => $2),
         completed_at = completed_at - make_interval(days => $2)
       WHERE id = $1`,
      [trip.id, ageInDays],
    );
  }
  return { customer, driver };
}

test('customer history, trip detail and promotions', async ({ server, openApp }) => {
  const { customer } = await createHistory(server);
  await runSql(
    server,
    `INSERT INTO promotions (audience, title, body, valid_from, valid_to)
     VALUES ('customer', $1, $2, current_date - 2, current_date + 12)`,
    [
      'تروسي وصل أبيس وخورشيد',
      'دلوقتي تقدر تطلب تروسيكل من قرى شرق إسكندرية، بنفس السعر ومن غير أي زيادة.',
    ],
  );
  const page = await openApp({ user: customer });

  await openMenuItem(page, 'العروض');
  await captureWithText(page, 'تروسي وصل', 'history-promotions');
  await page.getByRole('tab', { name: 'المشاوير' }).click();
  await captureWithText(page, 'اكتمل', 'history-trips');
  await getVisibleText(page, 'اكتمل').first().click();
  await captureWithText(page, 'مشوار رقم', 'history-detail');
  await getVisibleText(page, 'فيه مشكلة في المشوار؟').scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-detail-end');
});

test('customer history without content', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });

  await openMenuItem(page, 'العروض');
  await captureWithText(page, 'مفيش عروض', 'history-promotions-empty');
  await failRequests(page, '/trips');
  await setFakeState(page, 'network', { isOnline: false });
  await page.getByRole('tab', { name: 'المشاوير' }).click();
  await captureWithText(page, 'مش قادرين نحمّل مشاويرك', 'history-trips-offline');
  await page.unrouteAll();
  await setFakeState(page, 'network', { isOnline: true });
  await captureWithText(page, 'لسه مفيش مشاوير', 'history-trips-empty');
});

test('driver performance', async ({ server, openApp }) => {
  const { driver } = await createHistory(server);
  const page = await openApp({ user: driver });

  await openMenuItem(page, 'أدائي وأرباحي');
  await captureWithText(page, 'إجمالي الأرباح', 'history-performance');
});

test('driver performance without content', async ({ server, openApp }) => {
  const page = await openApp({ user: await createDriver(server) });

  await openMenuItem(page, 'أدائي وأرباحي');
  await captureWithText(page, 'إجمالي الأرباح', 'history-performance-empty');
  await stallRequests(page, '/trips');
  await page.getByRole('tab', { name: 'المشاوير' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'history-trips-loading');
  await failRequests(page, '/promotions');
  await page.getByRole('tab', { name: 'العروض' }).click();
  await captureWithText(page, 'مش قادرين نحمّل العروض', 'history-promotions-error');
});
