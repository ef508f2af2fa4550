import { createTrip } from '../../server/test/support/tripFixtures.js';
import { createAdmin } from '../../server/test/support/userFixtures.js';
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

for (const [screenName, title, pathname, initialText] of SCREENS) {
  test(`admin ${screenName} states`, async ({ server, openApp }) => {
    const page = await openApp({ user: await createAdmin(server) });
    await stallRequests(page, pathname);
    await getRow(page, title).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `admin-${screenName}-loading`);

    await failRequests(page, pathname);
    await page.reload();
    await getRow(page, title).click();
    await expect(getButton(page, 'أعد المحاولة')).toBeVisible();
    await captureScreen(page, `admin-${screenName}-error`);

    await page.unrouteAll();
    await getButton(page, 'أعد المحاولة').click();
    await expect(getVisibleText(page, initialText)).toBeVisible();
    await captureScreen(page, `admin-${screenName}-initial`);
  });
}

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
