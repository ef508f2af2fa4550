/** Every error that the API returns: its HTTP status and default message. */
export const ERROR_CATALOG = {
  invalid_request: [400, 'The request does not match the API schema'],
  invalid_cursor: [400, 'cursor is not a nextCursor of this list'],
  invalid_image: [400, 'The file is not a JPEG, PNG or WebP image'],
  unauthorized: [401, 'The session token is missing, invalid or revoked'],
  otp_required: [401, 'code is required for this account'],
  otp_invalid: [401, 'code does not match'],
  otp_voided: [401, 'The code was voided after too many failed attempts'],
  otp_expired: [401, 'No unexpired code exists for this phone'],
  forbidden: [403, 'The role of the user does not allow this operation'],
  blocked: [403, 'The account is blocked'],
  deletion_requested: [403, 'The account is disabled by a deletion request'],
  not_found: [404, 'The resource does not exist'],
  method_not_allowed: [405, 'The path does not support this method'],
  fare_changed: [409, 'expectedFareEgp differs from the current fare'],
  active_trip_exists: [409, 'The user has an active trip'],
  already_taken: [409, 'Another driver accepted the trip'],
  offer_closed: [409, 'The trip offer is no longer pending'],
  invalid_status: [409, 'The current status does not allow this operation'],
  not_approved: [409, 'The driver is not approved'],
  not_available: [409, 'The driver is neither available nor on a trip'],
  profile_incomplete: [409, 'The profile lacks a name or a plate'],
  submission_changed: [409, 'The driver changed the submission after submittedAt'],
  admin_protected: [409, 'The user is an administrator; run admin:revoke first'],
  payload_too_large: [413, 'The request body exceeds the size limit'],
  unsupported_media_type: [415, 'The operation does not accept this Content-Type'],
  outside_service_area: [422, 'A point is outside the service area'],
  same_location: [422, 'The pick-up and drop-off are at the same location'],
  rate_limited: [429, 'Rate limit exceeded'],
  otp_resend_too_soon: [429, 'The resend interval has not elapsed'],
  internal_error: [500, 'Internal server error'],
  otp_send_failed: [502, 'The code could not be sent'],
  service_unavailable: [503, 'The database is unavailable'],
};

export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_CATALOG} code
   * @param {{ message?: string, details?: object }} [options]
   */
  constructor(code, { message, details } = {}) {
    const [status, defaultMessage] = ERROR_CATALOG[code];
    super(message ?? defaultMessage);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
