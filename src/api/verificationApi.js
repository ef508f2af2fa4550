import { httpClient } from './httpClient';

// Two photos of 300 KB take about two minutes on a 2G connection.
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * @param {{ selfie: object, idImage: object }} formParts
 * @param {(progress: number) => void} onProgress Receives values from 0 to 1.
 * @returns {Promise<import('./schema').User>}
 */
export function uploadDocuments({ selfie, idImage }, onProgress) {
  const formData = new FormData();
  formData.append('selfie', selfie);
  formData.append('idImage', idImage);
  return httpClient.postForm('/drivers/me/documents', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}
