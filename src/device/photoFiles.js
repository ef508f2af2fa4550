import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// An ID card that fills the guide is then about 400 dpi.
const MAX_DIMENSION_PX = 1600;
const TARGET_SIZE_BYTES = 300_000;
// The last quality is the lowest that keeps small print legible, so its result is always accepted.
const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.4];

const PHOTO_DIRECTORY_NAME = 'photos';
// expo-camera writes each original here, where it remains if the app is killed during a capture.
const ORIGINAL_DIRECTORY_NAME = 'Camera';

/** @typedef {{ uri: string, formPart: object }} Photo `formPart` is a value for `FormData.append`. */

function getCenteredCrop(image, aspectRatio) {
  const width = Math.min(image.width, Math.round(image.height * aspectRatio));
  const height = Math.min(image.height, Math.round(image.width / aspectRatio));
  return {
    originX: Math.floor((image.width - width) / 2),
    originY: Math.floor((image.height - height) / 2),
    width,
    height,
  };
}

async function renderScaledImage(uri, aspectRatio) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const crop = getCenteredCrop(original, aspectRatio);
    original.release();
    const scale = Math.min(1, MAX_DIMENSION_PX / Math.max(crop.width, crop.height));
    return await context
      .crop(crop)
      .resize({ width: Math.round(crop.width * scale) })
      .renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(image, [quality, ...lowerQualities]) {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(uri);
  if (file.size <= TARGET_SIZE_BYTES || lowerQualities.length === 0) return file;
  file.delete();
  return saveJpeg(image, lowerQualities);
}

/**
 * Replaces the camera's file with a JPEG of about 300 KB, cropped around its centre to
 * `aspectRatio` as the viewfinder is.
 *
 * @returns {Promise<Photo>}
 */
export async function storePhoto(originalUri, aspectRatio) {
  try {
    const directory = new Directory(Paths.cache, PHOTO_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const image = await renderScaledImage(originalUri, aspectRatio);
    const file = await saveJpeg(image, JPEG_QUALITIES).finally(() => image.release());
    await file.move(directory);
    return { uri: file.uri, formPart: { uri: file.uri, name: file.name, type: 'image/jpeg' } };
  } finally {
    new File(originalUri).delete();
  }
}

export async function deletePhotos() {
  for (const directoryName of [PHOTO_DIRECTORY_NAME, ORIGINAL_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
