import {
  AGREE_LABEL,
  enterWrongCode,
  getSentCode,
  openCodeEntry,
  openSignIn,
  skipResendInterval,
  submitPhone,
} from '../support/accountActions.js';
import { getButton, getField, getVisibleText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('check 1: sign-in is unreachable until the policy is accepted', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'اقرأ السياسة كاملة').click();
  await expect(getVisibleText(page, 'عن هذه السياسة')).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(getButton(page, AGREE_LABEL)).toBeVisible();
  await expect(getField(page, 'رقم الموبايل')).toHaveCount(0);

  await getButton(page, AGREE_LABEL).click();

  await expect(getField(page, 'رقم الموبايل')).toBeVisible();
});

test('check 2: an invalid number is refused and a valid one reaches Profile setup', async ({
  openApp,
}) => {
  const page = await openSignIn(openApp);

  await submitPhone(page, '0123');
  await expect(getVisibleText(page, 'رقم الموبايل غير صحيح')).toBeVisible();

  await submitPhone(page);
  await expect(getField(page, 'الاسم')).toBeVisible();
});

test('check 3: five wrong codes void the code and a resend is offered', async ({
  server,
  openApp,
}) => {
  const page = await openCodeEntry(server, openApp);

  for (let attempt = 1; attempt <= 5; attempt += 1) await enterWrongCode(server, page);

  await expect(getVisibleText(page, 'الكود اتلغى بعد 5 محاولات غلط')).toBeVisible();
  await skipResendInterval(server, page);
  await getButton(page, 'ابعت كود جديد').click();
  await expect(getField(page, 'كود التأكيد')).toBeEditable();
  await getField(page, 'كود التأكيد').fill(getSentCode(server));
  await expect(getField(page, 'الاسم')).toBeVisible();
});

test('the app reopens on Code entry, where the code still works', async ({ server, openApp }) => {
  const page = await openCodeEntry(server, openApp);

  await page.reload();

  await getField(page, 'كود التأكيد').pressSequentially(getSentCode(server));
  await expect(getField(page, 'الاسم')).toBeVisible();
});

test('the app reopens on Profile setup, where a new driver finishes signing up', async ({
  openApp,
}) => {
  const page = await openSignIn(openApp);
  await page.getByRole('radio', { name: 'كابتن' }).click();
  await submitPhone(page);
  await getField(page, 'الاسم').waitFor();

  await page.reload();

  await getField(page, 'الاسم').fill('محمود عبد الله');
  await getField(page, 'رقم اللوحة').fill('س ط ر 4821');
  await getButton(page, 'يلا نبدأ').click();
  await expect(getButton(page, 'القائمة')).toBeVisible();
});

test('the number and Continue fit in the height above a keyboard', async ({ openApp }) => {
  const page = await openSignIn(openApp);

  await page.setViewportSize({ width: 360, height: 350 });

  await expect(getField(page, 'رقم الموبايل')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'متابعة')).toBeInViewport({ ratio: 1 });
});
