import sharp from 'sharp';
import { createAdmin, createDriver } from '../../server/test/support/userFixtures.js';
import { captureDocuments, openVerification } from '../support/accountActions.js';
import { getButton, getVisibleText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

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
