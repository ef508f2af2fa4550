import { updateSettings } from '../../server/test/support/dispatchFixtures.js';
import { createTrip } from '../../server/test/support/tripFixtures.js';
import { createAdmin, createCustomer } from '../../server/test/support/userFixtures.js';
import { getButton, getField, getVisibleText } from '../support/actions.js';
import { getRow, getSheetButton, openAdminScreen } from '../support/adminActions.js';
import { createPromotion, getCairoDate } from '../support/adminData.js';
import { captureScreen } from '../support/captureScreen.js';
import { runSql } from '../support/database.js';
import { expect, test } from '../support/fixtures.js';
import { LONGEST_NAME } from '../support/longestTexts.js';

test('admin active trips', async ({ server, openApp }) => {
  await createTrip(server, 'started', {
    customer: await createCustomer(server, { name: LONGEST_NAME }),
  });
  const { trip, driver } = await createTrip(server, 'accepted', { loadNote: 'ثلاجة و3 كراتين' });
  await runSql(
    server,
    "UPDATE driver_profiles SET last_seen_at = now() - interval '12 minutes' WHERE user_id = $1",
    [driver.id],
  );
  const page = await openAdminScreen({ server, openApp }, 'المشاوير الجارية');
  await expect(getVisibleText(page, 'موقع الكابتن منقطع')).toBeVisible();
  await captureScreen(page, 'admin-trips');

  await page.getByRole('textbox').fill('42');
  await expect(getVisibleText(page, 'لا يوجد مشوار بهذا الرقم')).toBeVisible();
  await captureScreen(page, 'admin-trips-not-found');

  await getButton(page, 'مسح النص').click();
  await getRow(page, trip.referenceNumber).click();
  await expect(getButton(page, 'إنهاء المشوار')).toBeVisible();
  await captureScreen(page, 'admin-trip');

  await getButton(page, 'إنهاء المشوار').click();
  await getField(page, 'السبب').fill('الكابتن لا يرد منذ ربع ساعة');
  await captureScreen(page, 'admin-trip-cancel');
});

test('admin settings form', async ({ server, openApp }) => {
  await updateSettings(server, { otp_enabled: true });
  const page = await openAdminScreen({ server, openApp }, 'الأسعار والإعدادات');
  await getField(page, 'فتح العداد').fill('١٢٫٥٥٥');
  await getField(page, 'نطاق البحث').fill('80');
  await getField(page, 'مهلة الطلب').focus();
  await expect(getVisibleText(page, 'صحّح السعر')).toBeVisible();
  await captureScreen(page, 'admin-settings-invalid');

  await page.getByRole('switch').click();
  await expect(getButton(page, 'إيقاف التحقق')).toBeInViewport();
  await captureScreen(page, 'admin-settings-disable-verification');

  await getSheetButton(page, 'إيقاف التحقق').click();
  await getField(page, 'رقم إصدار السياسة').click();
  await captureScreen(page, 'admin-settings-scrolled');

  await getButton(page, 'رجوع').click();
  await expect(getButton(page, 'خروج دون حفظ')).toBeInViewport();
  await captureScreen(page, 'admin-settings-discard');
});

test('admin promotion editor', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  await createPromotion(admin, { validFrom: getCairoDate(-20), validTo: getCairoDate(-12) });
  await createPromotion(admin, {
    audience: 'driver',
    title: 'مكافأة 100 جنيه لكل كابتن يكمّل 30 مشوار في أسبوع واحد',
    body: 'كمّل 30 مشوار وخد مكافأتك من مكتب تروسي.',
    validFrom: getCairoDate(3),
  });
  await createPromotion(admin, { title: 'عرض الشتاء' });
  const page = await openAdminScreen({ server, openApp }, 'العروض');
  await expect(getRow(page, 'عرض الشتاء')).toBeVisible();
  await captureScreen(page, 'admin-promotions');

  await getButton(page, 'عرض جديد').click();
  await getButton(page, 'نشر العرض').click();
  await expect(getVisibleText(page, 'اكتب عنوان العرض')).toBeVisible();
  await captureScreen(page, 'admin-promotion-invalid');

  await getButton(page, 'رجوع').click();
  await getRow(page, 'عرض الشتاء').click();
  await expect(getButton(page, 'حذف العرض')).toBeVisible();
  await captureScreen(page, 'admin-promotion');

  await page.getByRole('button', { name: 'آخر يوم' }).click();
  await expect(getButton(page, 'الشهر التالي')).toBeInViewport();
  await captureScreen(page, 'admin-promotion-calendar');
});
