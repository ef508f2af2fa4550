import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_IMAGE_BYTES } from '../../src/http/openApiValidator.js';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdmin, createDriver } from '../support/userFixtures.js';
import { createImage, listUploadedFiles, uploadDocuments } from './documentFixtures.js';

const JPEG = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();

const server = setUpTestServer();
let admin;
let driver;

beforeEach(async () => {
  admin = await createAdmin(server);
  driver = await createDriver(server, { verification: 'none' });
});

function getDocument(kind) {
  return admin.api.get(`/admin/drivers/${driver.id}/documents/${kind}`);
}

async function readStoredMetadata(kind) {
  return sharp((await getDocument(kind).expect(200)).body).metadata();
}

async function listDriverFiles() {
  return (await listUploadedFiles(server)).filter((path) => path.startsWith(driver.id));
}

describe('submitting', () => {
  it('makes the driver pending', async () => {
    const { body } = await uploadDocuments(driver);

    expect(body.driverProfile).toMatchObject({
      verification: 'pending',
      submittedAt: expect.any(String),
    });
  });

  it('returns an approved, available driver to review', async () => {
    const approvedDriver = await createDriver(server, { location: { lat: 31.2, lng: 29.92 } });

    const { body } = await uploadDocuments(approvedDriver);

    expect(body.driverProfile).toMatchObject({ verification: 'pending', available: false });
  });

  it.each(['name', 'plate'])('returns 409 profile_incomplete without a %s', async (field) => {
    const newDriver = await createDriver(server, { verification: 'none', [field]: null });

    expect(describeError(await uploadDocuments(newDriver))).toBe('409 profile_incomplete');
  });

  it('names the files itself', async () => {
    await uploadDocuments(driver, { fileName: 'national-id.php' });

    const generatedName = expect.stringMatching(/[/\\][0-9a-f-]{36}\.jpg$/);
    expect(await listDriverFiles()).toEqual([generatedName, generatedName]);
  });

  it('deletes the replaced files', async () => {
    await uploadDocuments(driver);
    await uploadDocuments(driver, { selfie: JPEG });

    expect(await listDriverFiles()).toHaveLength(2);
    expect((await readStoredMetadata('selfie')).width).toBe(800);
  });

  it('keeps one readable pair of files after parallel uploads', async () => {
    await Promise.all(Array.from({ length: 4 }, () => uploadDocuments(driver)));

    expect(await listDriverFiles()).toHaveLength(2);
    await getDocument('selfie').expect(200);
    await getDocument('idImage').expect(200);
  });
});

describe('re-encoding', () => {
  it.each(['jpeg', 'png', 'webp'])('stores a %s upload as JPEG', async (format) => {
    await uploadDocuments(driver, { idImage: await createImage().toFormat(format).toBuffer() });

    expect((await readStoredMetadata('idImage')).format).toBe('jpeg');
  });

  it('removes the EXIF metadata', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 12/1 0/1' } };
    await uploadDocuments(driver, { selfie: await createImage().withExif(exif).jpeg().toBuffer() });

    expect((await readStoredMetadata('selfie')).exif).toBeUndefined();
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const image = createImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });
    await uploadDocuments(driver, { selfie: await image.jpeg().toBuffer() });

    expect(await readStoredMetadata('selfie')).toMatchObject({ width: 48, height: 64 });
  });

  it('shrinks a large image to 2,000 pixels', async () => {
    const idImage = await createImage({ width: 4000, height: 3000 }).jpeg().toBuffer();
    await uploadDocuments(driver, { idImage });

    expect(await readStoredMetadata('idImage')).toMatchObject({ width: 2000, height: 1500 });
  });
});

describe('refused uploads', () => {
  it.each([
    ['text', () => Buffer.from('not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a truncated JPEG', () => JPEG.subarray(0, JPEG.length / 2)],
    ['a 65-megapixel PNG', () => createImage({ width: 10_000, height: 6_500 }).png().toBuffer()],
  ])('returns 400 invalid_image for %s', async (_description, createFile) => {
    const response = await uploadDocuments(driver, { idImage: await createFile() });

    expect(describeError(response)).toBe('400 invalid_image');
    expect(response.body.error.details.fields).toEqual(['idImage']);
  });

  it('returns 413 payload_too_large for a file over 8 MB', async () => {
    const selfie = Buffer.concat([JPEG], MAX_IMAGE_BYTES + 1);

    expect(describeError(await uploadDocuments(driver, { selfie }))).toBe('413 payload_too_large');
  });

  it.each([[['selfie']], [['selfie', 'selfie']], [['selfie', 'licence']]])(
    'returns 400 invalid_request for the parts %j',
    async (partNames) => {
      const request = driver.api.post('/drivers/me/documents');
      partNames.forEach((partName) => request.attach(partName, JPEG, 'photo.jpg'));

      expect(describeError(await request)).toBe('400 invalid_request');
    },
  );

  it('keeps the earlier documents', async () => {
    await uploadDocuments(driver);
    const earlierFiles = await listDriverFiles();

    await uploadDocuments(driver, { idImage: Buffer.from('not an image') });

    expect(await listDriverFiles()).toEqual(earlierFiles);
  });
});

describe('viewing', () => {
  it('forbids caching', async () => {
    await uploadDocuments(driver);

    expect((await getDocument('idImage')).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-type': 'image/jpeg',
    });
  });

  it('returns 404 not_found before an upload', async () => {
    expect(describeError(await getDocument('selfie'))).toBe('404 not_found');
  });
});
