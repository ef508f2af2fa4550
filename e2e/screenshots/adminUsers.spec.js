import { createTrip } from '../../server/test/support/tripFixtures.js';
import {
  createAdmin,
  createCustomer,
  createDriver,
} from '../../server/test/support/userFixtures.js';
import { failRequests, getButton, getVisibleText, stallRequests } from '../support/actions.js';
import { getRow, getSheetButton, openAdminScreen } from '../support/adminActions.js';
import {
  createDeletionRequest,
  createPendingDriver,
  createPromotion,
} from '../support/adminData.js';
import { captureScreen } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { LONGEST_NAME } from '../support/longestTexts.js';

test('admin driver review', async ({ server, openApp }) => {
  for (const name of ['سيد رمضان', LONGEST_NAME, 'حسن فتحي']) {
    await createPendingDriver(server, { name });
  }
  const page = await openAdminScreen({ server, openApp }, 'طلبات التوثيق');
  await expect(getRow(page, 'سيد رمضان')).toBeVisible();
  await captureScreen(page, 'admin-pending-drivers');

  await getRow(page, 'سيد رمضان').click();
  await expect(getButton(page, 'قبول التوثيق')).toBeEnabled();
  await captureScreen(page, 'admin-review');

  await getButton(page, 'رفض').click();
  await page.getByRole('radio', { name: 'صورة البطاقة غير واضحة' }).click();
  await captureScreen(page, 'admin-review-reject');

  await getSheetButton(page, 'رجوع').click();
  await getButton(page, 'فتح صورة البطاقة').click();
  await expect(page.getByRole('img', { name: 'صورة البطاقة' })).toBeVisible();
  await captureScreen(page, 'admin-viewer');

  await getButton(page, 'تدوير').click();
  await captureScreen(page, 'admin-viewer-rotated');
});

test('admin driver review without images', async ({ server, openApp }) => {
  const driver = await createPendingDriver(server, { name: LONGEST_NAME });
  const page = await openAdminScreen({ server, openApp }, 'طلبات التوثيق');
  await failRequests(page, `/admin/drivers/${driver.id}/documents/selfie`);
  await stallRequests(page, `/admin/drivers/${driver.id}/documents/idImage`);
  await getRow(page, driver.name).click();
  await expect(getButton(page, 'أعد المحاولة')).toBeVisible();
  await captureScreen(page, 'admin-review-images-missing');
});

test('admin document viewer without a stored image', async ({ server, openApp }) => {
  const driver = await createDriver(server, { verification: 'pending' });
  const page = await openAdminScreen({ server, openApp }, 'طلبات التوثيق');
  await getRow(page, driver.name).click();
  await getButton(page, 'فتح صورة البطاقة').click();
  await expect(getVisibleText(page, 'هذه البيانات غير موجودة')).toBeVisible();
  await captureScreen(page, 'admin-viewer-error');
});

test('admin user search and detail', async ({ server, openApp }) => {
  const { driver } = await createTrip(server, 'completed');
  await createPendingDriver(server, { name: LONGEST_NAME });
  await createCustomer(server, { name: null });
  await createDeletionRequest(server, { name: 'كريم عادل' });
  const page = await openAdminScreen({ server, openApp }, 'المستخدمون');
  await expect(getRow(page, driver.name)).toBeVisible();
  await captureScreen(page, 'admin-users');

  await page.getByRole('textbox').fill('يوسف');
  await expect(getVisibleText(page, 'لا توجد نتائج')).toBeVisible();
  await captureScreen(page, 'admin-users-no-results');

  await getButton(page, 'مسح النص').click();
  await getRow(page, driver.name).click();
  await expect(getButton(page, 'سحب التوثيق')).toBeVisible();
  await captureScreen(page, 'admin-user');

  await page.getByRole('tab', { name: 'المشاوير' }).click();
  await expect(getVisibleText(page, 'اكتمل')).toBeVisible();
  await captureScreen(page, 'admin-user-trips');

  await page.getByRole('tab', { name: 'الحساب' }).click();
  await getButton(page, 'إيقاف الحساب').click();
  await getButton(page, 'تأكيد الإيقاف').click();
  await expect(getVisibleText(page, 'اكتب السبب أو اختره من القائمة')).toBeVisible();
  await captureScreen(page, 'admin-user-block-invalid');

  await page.getByRole('radio', { name: 'شكاوى متكررة' }).click();
  await getButton(page, 'تأكيد الإيقاف').click();
  await expect(getButton(page, 'رفع الإيقاف')).toBeVisible();
  await captureScreen(page, 'admin-user-blocked');
});

test('admin deletion requests', async ({ server, openApp }) => {
  await createDeletionRequest(server, { name: 'كريم عادل', ageDays: 31 });
  await createDeletionRequest(server, { name: LONGEST_NAME, ageDays: 27 });
  await createDeletionRequest(server, { ageDays: 4 });
  const page = await openAdminScreen({ server, openApp }, 'طلبات حذف البيانات');
  await expect(getButton(page, 'تنفيذ الحذف').first()).toBeVisible();
  await captureScreen(page, 'admin-deletions');

  await getButton(page, 'تنفيذ الحذف').first().click();
  await expect(getButton(page, 'حذف نهائي')).toBeInViewport();
  await captureScreen(page, 'admin-deletions-confirm');
});

test('admin audit log', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const driver = await createPendingDriver(server);
  const customer = await createCustomer(server, { name: LONGEST_NAME });
  const { trip } = await createTrip(server, 'accepted');
  await admin.api.get(`/admin/drivers/${driver.id}/documents/selfie`).expect(200);
  await admin.api.post(`/admin/drivers/${driver.id}/approve`).expect(200);
  await admin.api.post(`/admin/users/${customer.id}/block`).send({ reason: 'إساءة' }).expect(200);
  await admin.api.post(`/admin/trips/${trip.id}/cancel`).send({ reason: 'عطل' }).expect(200);
  await admin.api.patch('/admin/settings').send({ perKmEgp: 6 }).expect(200);
  await createPromotion(admin);
  const page = await openAdminScreen({ server, openApp }, 'سجل الإجراءات');
  await expect(getVisibleText(page, 'إنشاء عرض')).toBeVisible();
  await captureScreen(page, 'admin-audit');
});
