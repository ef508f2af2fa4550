import {
  createAdmin,
  createCustomer,
  createDriver,
} from '../../server/test/support/userFixtures.js';
import { getButton, getField, getVisibleText } from '../support/actions.js';
import { getRow, openAdminScreen } from '../support/adminActions.js';
import { createDeletionRequest, createPendingDriver } from '../support/adminData.js';
import { expectCustomerHome } from '../support/customerActions.js';
import { getAvailableSwitch } from '../support/driverActions.js';
import { expect, test } from '../support/fixtures.js';

async function fetchUser(server, user) {
  const admin = await createAdmin(server);
  return admin.api.get(`/admin/users/${user.id}`);
}

test('check 10: a pending driver can go available only after approval', async ({
  server,
  openApp,
}) => {
  const driver = await createPendingDriver(server);
  const driverPage = await openApp({ user: driver });
  const verifiedBadge = driverPage.getByRole('img', { name: 'موثّق' });
  await getAvailableSwitch(driverPage).click();
  await expect(driverPage.getByRole('alert')).toContainText('حسابك في انتظار موافقة الإدارة');
  await expect(getAvailableSwitch(driverPage)).not.toBeChecked();
  await expect(verifiedBadge).toHaveCount(0);

  const adminPage = await openAdminScreen({ server, openApp }, 'طلبات التوثيق');
  await getRow(adminPage, driver.name).click();
  await getButton(adminPage, 'قبول التوثيق').click();
  await expect(getVisibleText(adminPage, 'لا توجد طلبات توثيق')).toBeVisible();

  await expect(verifiedBadge).toBeInViewport();
  await getAvailableSwitch(driverPage).click();
  await expect(getAvailableSwitch(driverPage)).toBeChecked();
});

test('check 11: a blocked customer sees the blocked screen', async ({ server, openApp }) => {
  const customer = await createCustomer(server, { localPhone: '01098765432' });
  const customerPage = await openApp({ user: customer });
  await expectCustomerHome(customerPage);

  const adminPage = await openAdminScreen({ server, openApp }, 'المستخدمون');
  await Promise.all([
    adminPage.waitForResponse(/\/admin\/users\?q=./),
    adminPage.getByRole('textbox').fill('٠١٠ ٩٨٧'),
  ]);
  await getRow(adminPage, customer.name).click();
  await getButton(adminPage, 'إيقاف الحساب').click();
  await adminPage.getByRole('radio', { name: 'طلبات وهمية' }).click();
  await getButton(adminPage, 'تأكيد الإيقاف').click();

  await expect(getVisibleText(adminPage, 'الحساب موقوف: طلبات وهمية')).toBeVisible();
  await expect(customerPage.getByRole('heading', { name: 'حسابك موقوف' })).toBeVisible();
});

test('unblocking restores an account', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const admin = await createAdmin(server);
  await admin.api.post(`/admin/users/${customer.id}/block`).send({ reason: 'إساءة' }).expect(200);
  const page = await openAdminScreen({ server, openApp }, 'المستخدمون');

  await getRow(page, customer.name).click();
  await getButton(page, 'رفع الإيقاف').click();
  await getButton(page, 'تأكيد رفع الإيقاف').click();

  await expect(getButton(page, 'إيقاف الحساب')).toBeVisible();
  expect((await fetchUser(server, customer)).body.blocked).toBe(false);
});

test('withdrawing an approval records the typed reason', async ({ server, openApp }) => {
  const driver = await createDriver(server);
  const page = await openAdminScreen({ server, openApp }, 'المستخدمون');

  await getRow(page, driver.name).click();
  await getButton(page, 'سحب التوثيق').click();
  await getField(page, 'السبب').pressSequentially('الرخصة منتهية');
  await getButton(page, 'تأكيد السحب').click();

  await expect(getVisibleText(page, 'التوثيق مرفوض: الرخصة منتهية')).toBeVisible();
});

test('completing a deletion request erases the user', async ({ server, openApp }) => {
  const customer = await createDeletionRequest(server);
  const page = await openAdminScreen({ server, openApp }, 'طلبات حذف البيانات');

  await getButton(page, 'تنفيذ الحذف').click();
  await getButton(page, 'حذف نهائي').click();

  await expect(getVisibleText(page, 'لا توجد طلبات حذف')).toBeVisible();
  expect((await fetchUser(server, customer)).status).toBe(404);
});

test('dismissing a deletion request keeps the user', async ({ server, openApp }) => {
  const customer = await createDeletionRequest(server);
  const page = await openAdminScreen({ server, openApp }, 'طلبات حذف البيانات');

  await getButton(page, 'إلغاء الطلب').click();
  await getButton(page, 'تأكيد إلغاء الطلب').click();

  await expect(getVisibleText(page, 'لا توجد طلبات حذف')).toBeVisible();
  expect((await fetchUser(server, customer)).body).toMatchObject({
    name: customer.name,
    deletionRequestedAt: null,
  });
});

test('a recorded deletion request shows its deadline on the home screen', async ({
  server,
  openApp,
}) => {
  const customer = await createCustomer(server);
  const page = await openAdminScreen({ server, openApp }, 'المستخدمون');

  await getRow(page, customer.name).click();
  await getButton(page, 'تسجيل طلب حذف البيانات').click();
  await getButton(page, 'تسجيل الطلب').click();
  await expect(getButton(page, 'إلغاء طلب الحذف')).toBeVisible();
  await getButton(page, 'رجوع').click();
  await getButton(page, 'رجوع').click();

  await expect(getRow(page, 'طلبات حذف البيانات')).toContainText('بقي 30 يومًا');
});
