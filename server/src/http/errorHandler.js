import { isDatabaseUnavailableError } from '../db/connectionErrors.js';
import { ApiError } from './apiError.js';

// The statuses that the OpenAPI validator, the body parser and the router raise.
const ERROR_CODE_BY_STATUS = {
  400: 'invalid_request',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

/** Turns a validator path such as `/body/pickup/lat` into `pickup.lat`. */
function getFieldName(violation) {
  return violation.path.split('/').slice(2).join('.');
}

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 400 && error.errors) {
    const details = { fields: error.errors.map(getFieldName) };
    return new ApiError('invalid_request', { message: error.message, details });
  }
  const code = ERROR_CODE_BY_STATUS[error.status];
  if (code) return new ApiError(code, { message: error.message });
  return new ApiError(isDatabaseUnavailableError(error) ? 'service_unavailable' : 'internal_error');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (details?.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
  response.status(status).json({ error: { code, message, details } });
}
