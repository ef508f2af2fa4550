import { createDriver } from '../../server/test/support/userFixtures.js';
import { grantCameraInSystemSettings, openVerification } from '../support/accountActions.js';
import { getButton, getVisibleText, setFakeState } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { runSql } from '../support/database.js';
import { expect, test } from '../support/fixtures.js';

async function captureCameraScreens(page, buttonLabel, name) {
  await getButton(page, buttonLabel).click();
  await getButton(page, 'خد الصورة').waitFor();
  await captureScreen(page, `verification-camera-${name}`);
  await getButton(page, 'خد الصورة').click();
  await getButton(page, 'أيوه، تمام').waitFor();
  await captureScreen(page, `verification-camera-${name}-preview`);
  await getButton(page, 'أيوه، تمام').click();
}

test('capture and upload', async ({ server, openApp }) => {
  test.slow();
  const user = await createDriver(server, { verification: 'none' });
  const page = await openVerification(openApp, { user });
  await captureScreen(page, 'verification-form-empty');

  await captureCameraScreens(page, 'صوّر نفسك', 'selfie');
  await captureCameraScreens(page, 'صوّر البطاقة', 'card');
  await captureScreen(page, 'verification-form-ready');

  const heldUploads = [];
  await page.route('**/drivers/me/documents', (route) => heldUploads.push(route));
  await getButton(page, 'ابعت للمراجعة').click();
  await captureScreen(page, 'verification-form-uploading');

  await expect.poll(() => heldUploads.length).toBe(1);
  await heldUploads[0].abort();
  await getVisibleText(page, 'الصور موصلتش').waitFor();
  await captureScreen(page, 'verification-form-upload-failed');
});

for (const verification of ['pending', 'approved']) {
  test(`${verification} verification`, async ({ server, openApp }) => {
    const user = await createDriver(server, { verification });
    const page = await openVerification(openApp, { user });
    await captureScreen(page, `verification-status-${verification}`);
  });
}

test('rejected verification and unavailable camera', async ({ server, openApp }) => {
  const user = await createDriver(server, { verification: 'pending' });
  await runSql(
    server,
    `UPDATE driver_profiles SET verification = 'rejected',
       reject_reason = 'صورة البطاقة غير واضحة، والرقم القومي لا يُقرأ. أعد تصويرها في إضاءة جيدة.'`,
  );
  const fakeStates = { camera: { permission: 'denied', promptResult: 'denied', canStart: false } };
  const page = await openVerification(openApp, { user, fakeStates });
  await captureScreen(page, 'verification-status-rejected');

  await getButton(page, 'صوّر نفسك').click();
  await getButton(page, 'اسمح بالكاميرا').waitFor();
  await captureScreen(page, 'verification-camera-denied');

  await setFakeState(page, 'camera', { promptResult: 'blocked' });
  await getButton(page, 'اسمح بالكاميرا').click();
  await getButton(page, 'افتح إعدادات الموبايل').waitFor();
  await captureScreen(page, 'verification-camera-blocked');

  await grantCameraInSystemSettings(page);
  await getButton(page, 'شغّل الكاميرا تاني').waitFor();
  await captureScreen(page, 'verification-camera-start-error');
});
