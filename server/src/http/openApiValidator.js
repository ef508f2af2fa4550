import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

export const OPENAPI_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

export function createOpenApiValidator({ validateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: OPENAPI_PATH,
    validateResponses,
    // Checking openapi.yaml itself slows the start, so only development and tests do it.
    validateApiSpec: validateResponses,
    // The validator's security handlers drop error codes, so authentication runs before it.
    validateSecurity: false,
    // The default mode accepts a date such as 2027-02-29.
    ajvFormats: { mode: 'full' },
    serDes: [OpenApiValidator.serdes.dateTime.serializer],
    fileUploader: { limits: { fileSize: MAX_IMAGE_BYTES, files: 2, fields: 0 } },
  });
}
