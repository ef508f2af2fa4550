import { createCustomer } from '../../server/test/support/userFixtures.js';
import { openSignIn, submitPhone } from '../support/accountActions.js';
import {
  getButton,
  getFakeState,
  getField,
  getVisibleText,
  openMenuItem,
} from '../support/actions.js';
import { expect, SUPPORT_NUMBER, test } from '../support/fixtures.js';

test('check 12: Technical support opens WhatsApp with prefilled text', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await createCustomer(server) });
  await openMenuItem(page, 'الدعم والتعاقدات');

  await getButton(page, 'كلّم الدعم الفني').click();

  const { openedUrls } = await getFakeState(page, 'links');
  const { origin, pathname, searchParams } = new URL(openedUrls[0]);
  expect(origin + pathname).toBe(`https://wa.me/${SUPPORT_NUMBER.slice(1)}`);
  expect(searchParams.get('text')).toContain('عندي مشكلة في تطبيق تروسي');
});

test('signing out revokes the token', async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ user: customer });
  await openMenuItem(page, 'الإعدادات');

  await getButton(page, 'تسجيل الخروج').click();
  await getButton(page, 'خروج').click();

  await expect.poll(async () => (await customer.api.get('/me')).status).toBe(401);
});

test("the drawer's card turns a customer into a driver", async ({ server, openApp }) => {
  const customer = await createCustomer(server);
  const page = await openApp({ user: customer });

  await openMenuItem(page, 'عندك تروسيكل؟');
  await getButton(page, 'حوّل لحساب كابتن').click();
  await getField(page, 'رقم اللوحة').fill('س ط ر ٤٨٢١');
  await getButton(page, 'يلا نبدأ').click();

  await expect(getButton(page, 'القائمة')).toBeVisible();
  const { body: user } = await customer.api.get('/me');
  expect(user).toMatchObject({ role: 'driver', driverProfile: { plate: 'س ط ر 4821' } });
});

test('an account cannot sign in after its deletion request', async ({ server, openApp }) => {
  const { localPhone } = await createCustomer(server);
  const page = await openSignIn(openApp);
  await submitPhone(page, localPhone);
  await openMenuItem(page, 'الإعدادات');

  await getButton(page, 'طلب حذف البيانات').click();
  await getButton(page, 'احذف حسابي').click();
  await getButton(page, 'رجوع لتسجيل الدخول').click();
  await submitPhone(page, localPhone);

  await expect(getVisibleText(page, 'طلب الحذف وصلنا')).toBeVisible();
});
