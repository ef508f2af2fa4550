import { createTrip, orderTrip } from '../../server/test/support/tripFixtures.js';
import { createAdmin, createCustomer } from '../../server/test/support/userFixtures.js';
import {
  getButton,
  getFakeState,
  getField,
  getVisibleText,
  openMenuItem,
} from '../support/actions.js';
import { getRow, openAdminScreen } from '../support/adminActions.js';
import { createPromotion } from '../support/adminData.js';
import { expectCustomerTripStatus } from '../support/customerActions.js';
import { expect, test } from '../support/fixtures.js';

test('prices typed in Arabic digits apply to the next order', async ({ server, openApp }) => {
  const page = await openAdminScreen({ server, openApp }, 'الأسعار والإعدادات');

  await getField(page, 'فتح العداد').fill('١٢');
  await getField(page, 'سعر الكيلومتر').fill('٦٫٥');
  await expect(getVisibleText(page, '33 ج.م')).toBeVisible();
  await getButton(page, 'حفظ التغييرات').click();

  await expect(getField(page, 'سعر الكيلومتر')).toHaveValue('6.5');
  expect(await orderTrip(await createCustomer(server))).toMatchObject({
    baseFareEgp: 12,
    perKmEgp: 6.5,
  });
});

test('a published promotion reaches a customer', async ({ server, openApp }) => {
  const adminPage = await openAdminScreen({ server, openApp }, 'العروض');
  await getButton(adminPage, 'عرض جديد').click();
  await getField(adminPage, 'عنوان العرض').fill('عرض الشتاء');
  await getField(adminPage, 'تفاصيل العرض').fill('خصم 10 جنيه على أول مشوار');
  await getButton(adminPage, 'نشر العرض').click();
  await expect(getRow(adminPage, 'عرض الشتاء')).toBeVisible();

  const customerPage = await openApp({ user: await createCustomer(server) });
  await openMenuItem(customerPage, 'العروض');

  await expect(getVisibleText(customerPage, 'خصم 10 جنيه على أول مشوار')).toBeVisible();
});

test.describe('an existing promotion', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    await createPromotion(await createAdmin(server), { title: 'عرض الشتاء' });
    page = await openAdminScreen({ server, openApp }, 'العروض');
    await getRow(page, 'عرض الشتاء').click();
  });

  test('shows its new audience in the list after an edit', async () => {
    await page.getByRole('radio', { name: 'للكباتن' }).click();
    await getButton(page, 'حفظ التغييرات').click();

    await expect(getRow(page, 'عرض الشتاء')).toContainText('للكباتن');
  });

  test('leaves the list after deletion', async () => {
    await getButton(page, 'حذف العرض').click();
    await getButton(page, 'تأكيد الحذف').click();

    await expect(getVisibleText(page, 'لا توجد عروض')).toBeVisible();
  });
});

test('an active trip has a call button for each party', async ({ server, openApp }) => {
  const { customer, driver } = await createTrip(server, 'accepted');
  const page = await openAdminScreen({ server, openApp }, 'المشاوير الجارية');

  await getButton(page, `اتصل بـ${customer.name}`).click();
  await getButton(page, `اتصل بـ${driver.name}`).click();

  const { openedUrls } = await getFakeState(page, 'links');
  expect(openedUrls).toEqual([`tel:${customer.phone}`, `tel:${driver.phone}`]);
});

test('ending a trip tells both parties the reason', async ({ server, openApp }) => {
  const { trip, customer, driver } = await createTrip(server, 'started');
  const customerPage = await openApp({ user: customer });
  const driverPage = await openApp({ user: driver });
  await expectCustomerTripStatus(customerPage, 'started');
  await expect(getButton(driverPage, 'إنهاء المشوار')).toBeVisible();

  const adminPage = await openAdminScreen({ server, openApp }, 'المشاوير الجارية');
  await getRow(adminPage, trip.referenceNumber).click();
  await getButton(adminPage, 'إنهاء المشوار').click();
  await getField(adminPage, 'السبب').fill('الطريق مغلق');
  await getButton(adminPage, 'تأكيد الإنهاء').click();

  await expect(getVisibleText(driverPage, 'الطريق مغلق')).toBeVisible();
  await expect(getVisibleText(customerPage, 'الطريق مغلق')).toBeVisible();
});

test('a past trip is found by its reference number in Arabic digits', async ({
  server,
  openApp,
}) => {
  const { trip } = await createTrip(server, 'completed');
  const page = await openAdminScreen({ server, openApp }, 'المشاوير الجارية');

  await page.getByRole('textbox').fill(`# ${Number(trip.referenceNumber).toLocaleString('ar-EG')}`);

  await expect(getRow(page, trip.referenceNumber)).toContainText('اكتمل');
});
