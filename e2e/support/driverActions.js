import { expect } from '@playwright/test';
import { createPointNearPickup } from '../../server/test/support/tripFixtures.js';
import { createDriver } from '../../server/test/support/userFixtures.js';
import { getButton, getFakeState } from './actions.js';

export function getAvailableSwitch(page) {
  return page.getByRole('switch', { name: 'متاح' });
}

/** Creates an approved driver `distanceMeters` from PICKUP, who opens the app and goes available. */
export async function openAvailableDriver(
  { server, openApp },
  { name, distanceMeters = 400 } = {},
) {
  const driver = await createDriver(server, { name });
  const position = createPointNearPickup(distanceMeters);
  const page = await openApp({ user: driver, fakeStates: { location: { position } } });
  await getAvailableSwitch(page).click();
  await expect(getAvailableSwitch(page)).toBeChecked();
  return { ...driver, page };
}

export async function countActiveAlerts(page) {
  const { alertingTripIds } = await getFakeState(page, 'notifications');
  return alertingTripIds.length;
}

export async function completeStartedTrip(page) {
  await getButton(page, 'إنهاء المشوار').click();
  await getButton(page, 'أيوه، المشوار خلص').click();
}
