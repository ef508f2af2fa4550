export class ApiError extends Error {
  /**
   * @param {import('./schema').ErrorCode | 'network_error' | 'request_cancelled'} code
   * @param {{ message?: string, details?: import('./schema').Error['error']['details'] }} [options]
   */
  constructor(code, { message = code, details = {} } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** The codes with which the server refuses a session token. */
export const SESSION_ERROR_CODES = ['unauthorized', 'blocked', 'deletion_requested'];

/** Whether the same request may succeed when repeated. A command may have taken effect. */
export function isTransientError(error) {
  return error.code === 'network_error' || error.code === 'service_unavailable';
}
