import { grantAdminRole } from '../../src/users/adminRoleService.js';
import { convertToE164 } from '../../src/users/phoneNumbers.js';
import { createApiSession } from '../apiSession.js';
import { createDocumentForm } from './documentImages.js';
import { REJECT_REASON, SIMULATED_DRIVERS, TEST_LOGINS } from './seedData.js';

/** Creates the test logins and the simulated drivers, and returns the sessions that seed the rest. */
export async function seedAccounts(server) {
  await grantAdminRole(server.context, convertToE164(TEST_LOGINS.admin.phone));
  const admin = await createApiSession(server, TEST_LOGINS.admin);
  const documentForm = await createDocumentForm();

  async function createPendingDriver(login) {
    const driver = await createApiSession(server, login);
    await driver.sendRequest('POST', '/drivers/me/documents', documentForm);
    return driver;
  }

  async function createReviewedDriver(login, decision, body = {}) {
    const driver = await createPendingDriver(login);
    await admin.sendRequest('POST', `/admin/drivers/${driver.userId}/${decision}`, body);
    return driver;
  }

  for (const login of SIMULATED_DRIVERS) await createReviewedDriver(login, 'approve');
  await createReviewedDriver(TEST_LOGINS.rejectedDriver, 'reject', { reason: REJECT_REASON });
  await createPendingDriver(TEST_LOGINS.pendingDriver);
  await createApiSession(server, TEST_LOGINS.newDriver);
  return {
    admin,
    driver: await createReviewedDriver(TEST_LOGINS.approvedDriver, 'approve'),
    customer: await createApiSession(server, TEST_LOGINS.customer),
  };
}
