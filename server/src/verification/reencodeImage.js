import sharp from 'sharp';
import { ApiError } from '../http/apiError.js';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_OUTPUT_DIMENSION = 2_000;
const JPEG_QUALITY = 85;

// JPEG, PNG or WebP. Checked first, so that an upload never reaches sharp's SVG or TIFF decoder.
const SIGNATURE_HEX_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

/** Returns an upright JPEG without metadata, or throws `invalid_image` naming `fieldName`. */
export async function reencodeImage(fieldName, input) {
  const details = { fields: [fieldName] };
  if (!SIGNATURE_HEX_PATTERN.test(input.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new ApiError('invalid_image', { details });
  }
  try {
    // The default, 'warning', refuses the slightly malformed JPEGs that some cameras write.
    return await sharp(input, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS })
      .autoOrient()
      .resize(MAX_OUTPUT_DIMENSION, MAX_OUTPUT_DIMENSION, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    const message = `${fieldName} cannot be decoded: ${error.message}`;
    throw new ApiError('invalid_image', { message, details });
  }
}
