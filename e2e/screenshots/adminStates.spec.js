import { createTrip } from '../../server/test/support/tripFixtures.js';
import { createAdmin, createCustomer } from '../../server/test/support/userFixtures.js';
import { failRequests, getButton, getVisibleText, stallRequests } from '../support/actions.js';
import { getRow } from '../support/adminActions.js';
import { createDeletionRequest, createPendingDriver } from '../support/adminData.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';

const SCREENS = [
  ['pending-drivers', 'طلبات التوثيق', '/admin/drivers', 'لا توجد طلبات توثيق'],
  ['trips', 'المشاوير الجارية', '/admin/trips', 'لا توجد مشاوير جارية'],
  ['deletions', 'طلبات حذف البيانات', '/admin/deletion-requests', 'لا توجد طلبات حذف'],
  ['users', 'المستخدمون', '/admin/users', 'هالة مصطفى'],
  ['settings', 'الأسعار والإعدادات', '/admin/settings', '26 ج.م'],
  ['promotions', 'العروض', '/admin/promotions', 'لا توجد عروض'],
  ['audit', 'سجل الإجراءات', '/admin/actions', 'السجل فارغ'],
];

/** Captures the screen that tapping `rowTexts` in turn opens, while `pathname` loads and fails. */
async function captureLoadingAndError(page, { screenName, pathname, rowTexts }) {
  async function openScreen() {
    for (const rowText of rowTexts) await getRow(page, rowText).click();
  }

  await stallRequests(page, pathname);
  await openScreen();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, `admin-${screenName}-loading`);

  await failRequests(page, pathname);
  await page.reload();
  await openScreen();
  await expect(getButton(page, 'أعد المحاولة')).toBeVisible();
  await captureScreen(page, `admin-${screenName}-error`);
}

for (const [screenName, title, pathname, initialText] of SCREENS) {
  test(`admin ${screenName} states`, async ({ server, openApp }) => {
    const page = await openApp({ user: await createAdmin(server) });
    await captureLoadingAndError(page, { screenName, pathname, rowTexts: [title] });

    await page.unrouteAll();
    await getButton(page, 'أعد المحاولة').click();
    await expect(getVisibleText(page, initialText)).toBeVisible();
    await captureScreen(page, `admin-${screenName}-initial`);
  });
}

test('admin review detail states', async ({ server, openApp }) => {
  const driver = await createPendingDriver(server);
  await captureLoadingAndError(await openApp({ user: await createAdmin(server) }), {
    screenName: 'review',
    pathname: `/admin/users/${driver.id}`,
    rowTexts: ['طلبات التوثيق', driver.name],
  });
});

test('admin user detail states', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  await captureLoadingAndError(await openApp({ user: await createAdmin(server) }), {
    screenName: 'user',
    pathname: `/admin/users/${customer.id}`,
    rowTexts: ['المستخدمون', customer.name],
  });
});

test('admin trip detail states', async ({ server, openApp }) => {
  const { trip } = await createTrip(server, 'started');
  await captureLoadingAndError(await openApp({ user: await createAdmin(server) }), {
    screenName: 'trip',
    pathname: `/admin/trips/${trip.id}`,
    rowTexts: ['المشاوير الجارية', trip.referenceNumber],
  });
});

test('admin home', async ({ server, openApp }) => {
  await createTrip(server, 'started');
  await createTrip(server, 'completed');
  await createPendingDriver(server);
  await createDeletionRequest(server, { ageDays: 27 });
  const page = await openApp({ user: await createAdmin(server) });
  await expect(getVisibleText(page, '1 بانتظارك')).toBeVisible();
  await captureScreen(page, 'admin-home');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, 'لا يوجد اتصال بالإنترنت')).toBeVisible();
  await captureScreen(page, 'admin-home-offline');

  await getRow(page, 'المستخدمون').click();
  await expect(getVisibleText(page, 'ستظهر البيانات عند عودة الاتصال')).toBeVisible();
  await captureScreen(page, 'admin-users-offline');
});

test('admin home states', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  await admin.api.patch('/admin/settings').send({ supportNumber: null }).expect(200);
  const page = await openApp({ user: admin });
  await getButton(page, 'إضافة').click();
  await expect(getVisibleText(page, '26 ج.م')).toBeVisible();
  await captureScreen(page, 'admin-settings-support-unset');

  await stallRequests(page, '/admin/overview');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'admin-home-loading');

  await failRequests(page, '/admin/overview');
  await page.reload();
  await expect(getButton(page, 'أعد المحاولة')).toBeVisible();
  await captureScreen(page, 'admin-home-error');
});
