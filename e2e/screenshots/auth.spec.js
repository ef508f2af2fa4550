import { createCustomer } from '../../server/test/support/userFixtures.js';
import {
  AGREE_LABEL,
  enterWrongCode,
  openCodeEntry,
  openSignIn,
  skipResendInterval,
  submitPhone,
} from '../support/accountActions.js';
import {
  failRequests,
  getButton,
  getField,
  getVisibleText,
  setFakeState,
  stallRequests,
} from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { runSql } from '../support/database.js';
import { test } from '../support/fixtures.js';

test('consent and policy', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, AGREE_LABEL).waitFor();
  await captureScreen(page, 'auth-consent');

  await setFakeState(page, 'network', { isOnline: false });
  await captureScreen(page, 'auth-consent-offline');
  await setFakeState(page, 'network', { isOnline: true });

  await failRequests(page, '/policy');
  await getButton(page, 'اقرأ السياسة كاملة').click();
  await getButton(page, 'جرّب تاني').waitFor();
  await captureScreen(page, 'account-policy-error');

  await page.unrouteAll();
  await getButton(page, 'جرّب تاني').click();
  await getVisibleText(page, 'عن هذه السياسة').waitFor();
  await captureScreen(page, 'account-policy');

  await stallRequests(page, '/policy');
  await page.reload();
  await getButton(page, 'اقرأ السياسة كاملة').click();
  await captureScreen(page, 'account-policy-loading');
});

test('phone sign-in and profile setup', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await getField(page, 'رقم الموبايل').waitFor();
  await captureScreen(page, 'auth-phone-empty');

  await submitPhone(page, '0123');
  await captureScreen(page, 'auth-phone-invalid');

  await page.getByRole('radio', { name: 'كابتن' }).click();
  await getField(page, 'رقم الموبايل').fill('+20 10 1234 5678');
  await captureScreen(page, 'auth-phone-valid');

  await getButton(page, 'متابعة').click();
  await getButton(page, 'يلا نبدأ').click();
  await captureScreen(page, 'auth-profile-driver-invalid');

  await getButton(page, 'كمّل كعميل').click();
  await getField(page, 'رقم اللوحة').waitFor({ state: 'detached' });
  await getField(page, 'الاسم').fill('منى السيد');
  await captureScreen(page, 'auth-profile-customer');
});

test('code entry', async ({ server, openApp }) => {
  const page = await openCodeEntry(server, openApp);
  await getField(page, 'كود التأكيد').fill('481');
  await captureScreen(page, 'auth-code-typing');

  await enterWrongCode(server, page);
  await captureScreen(page, 'auth-code-wrong');

  await runSql(server, 'UPDATE otp_codes SET attempts_left = 1');
  await enterWrongCode(server, page);
  await captureScreen(page, 'auth-code-voided');

  const error = { code: 'otp_send_failed', details: { retryAfterSec: 0 } };
  await page.route('**/auth/otp', (route) => route.fulfill({ status: 502, json: { error } }));
  await skipResendInterval(server, page);
  await getButton(page, 'ابعت كود جديد').click();
  await getVisibleText(page, 'مقدرناش نبعت الكود').waitFor();
  await captureScreen(page, 'auth-code-send-failed');
});

test('disabled accounts', async ({ server, openApp }) => {
  const { localPhone } = await createCustomer(server);
  const page = await openSignIn(openApp);
  await runSql(server, 'UPDATE users SET deletion_requested_at = now()');
  await submitPhone(page, localPhone);
  await getVisibleText(page, 'طلب الحذف وصلنا').waitFor();
  await captureScreen(page, 'auth-restriction-deletion');

  await runSql(server, `UPDATE users SET blocked = true, blocked_reason = 'Abuse'`);
  await getButton(page, 'رجوع لتسجيل الدخول').click();
  await submitPhone(page, localPhone);
  await getVisibleText(page, 'حسابك موقوف').waitFor();
  await captureScreen(page, 'auth-restriction-blocked');
});
