import sharp from 'sharp';
import { createAdmin, createDriver } from '../../server/test/support/userFixtures.js';
import {
  captureDocuments,
  grantCameraInSystemSettings,
  openVerification,
} from '../support/accountActions.js';
import { getButton, getVisibleText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const SLOW_NETWORK = {
  offline: false,
  latency: 0,
  downloadThroughput: -1,
  uploadThroughput: 30_000,
};

async function getDocumentMetadata(admin, driver, documentKind) {
  const { body } = await admin.api
    .get(`/admin/drivers/${driver.id}/documents/${documentKind}`)
    .expect(200);
  return sharp(body).metadata();
}

test("a driver's captured photos reach the administrator", async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const driver = await createDriver(server, { verification: 'none' });
  const page = await openVerification(openApp, { user: driver });

  await captureDocuments(page);
  await getButton(page, 'ابعت للمراجعة').click();

  await expect(getVisibleText(page, 'بياناتك وصلتنا')).toBeVisible();
  expect(await getDocumentMetadata(admin, driver, 'selfie')).toMatchObject({
    width: 1200,
    height: 1600,
  });
  expect(await getDocumentMetadata(admin, driver, 'idImage')).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('a slow upload shows its progress', async ({ server, openApp }) => {
  const user = await createDriver(server, { verification: 'none' });
  const page = await openVerification(openApp, { user });
  await captureDocuments(page);
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Network.enable');
  await devToolsSession.send('Network.emulateNetworkConditions', SLOW_NETWORK);

  await getButton(page, 'ابعت للمراجعة').click();

  await expect(page.getByRole('progressbar', { name: 'بنبعت صورك' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
  await expect(getVisibleText(page, 'بياناتك وصلتنا')).toBeVisible();
});

test('a blocked camera starts on return from the system settings', async ({ server, openApp }) => {
  const user = await createDriver(server, { verification: 'none' });
  const fakeStates = { camera: { permission: 'blocked' } };
  const page = await openVerification(openApp, { user, fakeStates });
  await getButton(page, 'صوّر نفسك').click();
  await getButton(page, 'افتح إعدادات الموبايل').click();

  await grantCameraInSystemSettings(page);

  await expect(getButton(page, 'خد الصورة')).toBeEnabled();
});
