import { ApiError } from './apiError.js';

/** An `invalid_request` for a rule that the OpenAPI schema cannot express. */
export function createFieldError(fieldName, violation) {
  return new ApiError('invalid_request', {
    message: `${fieldName} ${violation}`,
    details: { fields: [fieldName] },
  });
}
