import { updateSettings } from '../../server/test/support/dispatchFixtures.js';
import { getButton, getField, openMenuItem, setFakeState } from './actions.js';
import { runSql } from './database.js';

const NEW_PHONE = '01012345678';
export const AGREE_LABEL = 'أوافق على سياسة الخصوصية';

/** Opens a fresh install and accepts the policy. */
export async function openSignIn(openApp) {
  const page = await openApp();
  await getButton(page, AGREE_LABEL).click();
  return page;
}

export async function submitPhone(page, phone = NEW_PHONE) {
  await getField(page, 'رقم الموبايل').fill(phone);
  await getButton(page, 'متابعة').click();
}

/** Switches verification on and signs in as far as Code entry. */
export async function openCodeEntry(server, openApp) {
  await updateSettings(server, { otp_enabled: true });
  const page = await openSignIn(openApp);
  await submitPhone(page);
  await getField(page, 'كود التأكيد').waitFor();
  return page;
}

export function getSentCode(server) {
  return server.context.otpSender.getLatestCode(`+2${NEW_PHONE}`);
}

export async function enterWrongCode(server, page) {
  const wrongCode = getSentCode(server) === '000000' ? '111111' : '000000';
  const response = page.waitForResponse('**/auth/login');
  await getField(page, 'كود التأكيد').fill(wrongCode);
  await response;
  await page.getByRole('alert').waitFor();
}

/** Moves the last send and the phone's clock by the 60 s resend interval. */
export async function skipResendInterval(server, page) {
  await runSql(server, `UPDATE otp_sends SET requested_at = requested_at - interval '60 seconds'`);
  await page.clock.setSystemTime(Date.now() + 60_000);
}

export async function openVerification(openApp, options) {
  const page = await openApp(options);
  await openMenuItem(page, 'توثيق الحساب');
  return page;
}

export async function captureDocuments(page) {
  for (const label of ['صوّر نفسك', 'صوّر البطاقة']) {
    await getButton(page, label).click();
    await getButton(page, 'خد الصورة').click();
    await getButton(page, 'أيوه، تمام').click();
  }
}

/** The event is the preview's return to the foreground. */
export async function grantCameraInSystemSettings(page) {
  await setFakeState(page, 'camera', { permission: 'granted' });
  await page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
}
