import { createTrip } from '../../server/test/support/tripFixtures.js';
import { getVisibleText, openMenuItem } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

test('trip history', async ({ server, openApp }) => {
  const { customer } = await createTrip(server, 'completed');
  const page = await openApp({ user: customer });

  await openMenuItem(page, 'مشاويري');

  await expect(getVisibleText(page, 'اكتمل')).toBeVisible();
  await captureScreen(page, 'history-trips');
});
