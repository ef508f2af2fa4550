import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image; the caller picks the format. */
export function createImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Uploads the given buffers as the driver's documents, with a small JPEG for any omitted. */
export async function uploadDocuments(driver, { selfie, idImage, fileName = 'photo.jpg' } = {}) {
  const jpeg = await createImage().jpeg().toBuffer();
  return driver.api
    .post('/drivers/me/documents')
    .attach('selfie', selfie ?? jpeg, fileName)
    .attach('idImage', idImage ?? jpeg, fileName);
}

export async function listUploadedFiles(server) {
  const { uploadDirectory } = server.context.config;
  const entries = await readdir(uploadDirectory, { recursive: true });
  return entries.filter((entry) => entry.includes('.'));
}
