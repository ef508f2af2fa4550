import { updateSettings } from '../../server/test/support/dispatchFixtures.js';
import {
  createAdmin,
  createCustomer,
  createDriver,
} from '../../server/test/support/userFixtures.js';
import { AGREE_LABEL, openSignIn, submitPhone } from '../support/accountActions.js';
import {
  failRequests,
  getButton,
  getField,
  getVisibleText,
  openMenuItem,
  stallRequests,
} from '../support/actions.js';
import { captureScreen, captureWithText } from '../support/captureScreen.js';
import { expect, test } from '../support/fixtures.js';
import { LONGEST_NAME } from '../support/longestTexts.js';

test('drawer and customer settings', async ({ server, openApp }) => {
  const { localPhone } = await createCustomer(server);
  const page = await openSignIn(openApp);
  await submitPhone(page, localPhone);
  await getButton(page, 'القائمة').click();
  await expect(getButton(page, 'عندك تروسيكل؟')).toBeInViewport();
  await captureScreen(page, 'account-drawer');

  await getButton(page, 'الإعدادات').click();
  await captureScreen(page, 'account-settings-customer');

  await getButton(page, 'طلب حذف البيانات').click();
  await expect(getButton(page, 'احذف حسابي')).toBeInViewport();
  await captureScreen(page, 'account-settings-deletion');
});

test('driver settings', async ({ server, openApp }) => {
  const page = await openApp({ user: await createDriver(server, { name: LONGEST_NAME }) });
  await openMenuItem(page, 'الإعدادات');
  await captureScreen(page, 'account-settings-driver-long-name');

  await getButton(page, `تعديل بيانات ${LONGEST_NAME}`).click();
  await getField(page, 'الاسم').fill('محمود عبد الله');
  await captureScreen(page, 'account-profile-edit');

  await getButton(page, 'حفظ التغييرات').click();
  await expect(getButton(page, 'احفظ وابعت للمراجعة')).toBeInViewport();
  await captureScreen(page, 'account-profile-warning');
});

test('support', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });
  await openMenuItem(page, 'الدعم والتعاقدات');
  await getButton(page, 'كلّم الدعم الفني').waitFor();
  await captureScreen(page, 'account-support');

  await updateSettings(server, { support_number: null, contracting_number: null });
  await page.reload();
  await openMenuItem(page, 'الدعم والتعاقدات');
  await getVisibleText(page, 'أرقام الدعم لسه مش متاحة').waitFor();
  await captureScreen(page, 'account-support-empty');
});

test('administrator settings', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAdmin(server) });
  await getButton(page, 'حسابي').click();
  await captureScreen(page, 'account-settings-admin');

  await getButton(page, 'تسجيل الخروج').click();
  await expect(getButton(page, 'خروج')).toBeInViewport();
  await captureScreen(page, 'account-settings-sign-out');
});

test('policy update and account type', async ({ server, openApp }) => {
  await updateSettings(server, { policy_version: 2 });
  const page = await openApp({ user: await createCustomer(server) });
  await getButton(page, AGREE_LABEL).waitFor();
  await captureScreen(page, 'auth-consent-update');

  await getButton(page, AGREE_LABEL).click();
  await openMenuItem(page, 'عندك تروسيكل؟');
  await expect(getButton(page, 'حوّل لحساب كابتن')).toBeInViewport();
  await captureScreen(page, 'account-role-switch');

  await getButton(page, 'حوّل لحساب كابتن').click();
  await getField(page, 'رقم اللوحة').waitFor();
  await captureScreen(page, 'auth-profile-driver');
});

test('restored session without a configuration', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });
  await getButton(page, 'القائمة').waitFor();
  await page.addInitScript(() => sessionStorage.removeItem('config'));

  await stallRequests(page, '/config');
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'account-launch-loading');

  await failRequests(page, '/config');
  await page.reload();
  await captureWithText(page, 'مش قادرين نفتح تروسي', 'account-launch-error');
});
