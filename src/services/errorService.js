import { SESSION_ERROR_CODES } from '../api/apiError';
import { i18n } from '../i18n';
import { showToast } from '../store/toastStore';

// The session service gives the one notice for an ended sign-in.
const SILENT_ERROR_CODES = ['request_cancelled', ...SESSION_ERROR_CODES];

/** Returns the Arabic message for the error's `code`. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error.code}`, 'errors:unknown']);
}

export function showErrorToast(error) {
  if (!SILENT_ERROR_CODES.includes(error.code)) showToast(getErrorMessage(error), 'error');
}
