import { runDispatchCycleAfter } from '../../server/test/support/dispatchFixtures.js';
import { createTrip, sendTripCommand } from '../../server/test/support/tripFixtures.js';
import { getButton } from '../support/actions.js';
import { expectCustomerHome, expectCustomerTripStatus } from '../support/customerActions.js';
import { test } from '../support/fixtures.js';

const STATUS_BY_COMMAND = { accept: 'accepted', start: 'started', complete: 'completed' };

test('the customer follows each step live, and reopening returns to it', async ({
  server,
  openApp,
}) => {
  const { trip, customer, driver } = await createTrip(server, 'searching');
  const page = await openApp({ user: customer });
  await expectCustomerTripStatus(page, 'searching');

  for (const [command, status] of Object.entries(STATUS_BY_COMMAND)) {
    await sendTripCommand(driver, trip, command).expect(200);
    await expectCustomerTripStatus(page, status);
    await page.reload();
    await expectCustomerTripStatus(page, status);
  }

  await getButton(page, 'تمام').click();
  await page.reload();
  await expectCustomerHome(page);
});

test('an order that expired while the app was closed reopens as expired', async ({
  server,
  openApp,
}) => {
  const { customer } = await createTrip(server, 'searching');
  const page = await openApp({ user: customer });
  await expectCustomerTripStatus(page, 'searching');

  // Another page of the same origin closes the app and keeps its storage.
  await page.goto(`${server.url}/health`);
  await runDispatchCycleAfter(server, 120);
  await page.goto(server.url);

  await expectCustomerTripStatus(page, 'expired');
});
