import { createAdmin } from '../../server/test/support/userFixtures.js';
import { getButton } from './actions.js';

/** Matches a row or card by part of its text, since its name includes its subtitle and badge. */
export function getRow(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

export function getSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

/** Opens the app as a new administrator, on the home menu's item `title`. */
export async function openAdminScreen({ server, openApp }, title) {
  const page = await openApp({ user: await createAdmin(server) });
  await getRow(page, title).click();
  return page;
}
