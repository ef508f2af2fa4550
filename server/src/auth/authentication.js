import { ApiError } from '../http/apiError.js';

const PUBLIC_PATHS = new Set([
  '/health',
  '/config',
  '/policy',
  '/privacy',
  '/auth/otp',
  '/auth/login',
]);

const SELECT_CALLERS = `
  SELECT id, role, name, blocked, deletion_requested_at, session_otp_verified,
    CASE WHEN session_otp_verified OR session_generation = (SELECT session_generation FROM settings)
      THEN session_id
    END AS session_id
  FROM users WHERE deleted_at IS NULL`;
const SELECT_CALLER_BATCH = `${SELECT_CALLERS} AND id = ANY ($1)`;

/**
 * The authenticated user of a request or socket.
 *
 * @typedef {object} Caller
 * @property {string} id
 * @property {string} role
 * @property {string | null} name
 * @property {string} sessionId
 * @property {boolean} sessionOtpVerified
 */

export function assertAccountEnabled(user) {
  if (user.blocked) throw new ApiError('blocked');
  if (user.deletionRequestedAt) throw new ApiError('deletion_requested');
}

function assertSessionValid(user, sessionId) {
  if (!user) throw new ApiError('unauthorized');
  assertAccountEnabled(user);
  if (user.sessionId !== sessionId) throw new ApiError('unauthorized');
}

/** @returns {Promise<Caller>} */
export async function authenticateToken({ database, requestLimits, sessionTokens }, token) {
  const { userId, sessionId } = await sessionTokens.verifyToken(token);
  await requestLimits.countUserRequest(userId);
  const caller = await database.queryRowInBatch(SELECT_CALLER_BATCH, [userId]);
  assertSessionValid(caller, sessionId);
  return caller;
}

/**
 * Locks the caller's user row, and repeats the checks under that lock: a block, sign-out or role
 * switch may have committed since authentication. It is the first lock of a transaction.
 *
 * @returns {Promise<Caller>}
 */
export async function lockCaller(transaction, caller) {
  const lockedCaller = await transaction.queryRow(
    `${SELECT_CALLERS} AND id = $1 FOR NO KEY UPDATE`,
    [caller.id],
  );
  assertSessionValid(lockedCaller, caller.sessionId);
  if (lockedCaller.role !== caller.role) throw new ApiError('forbidden');
  return lockedCaller;
}

/**
 * Sets `request.caller` on every path that is not public. Only public requests count against their
 * address, since many subscribers share one.
 */
export function createAuthenticator(context) {
  return async (request, _response, next) => {
    if (PUBLIC_PATHS.has(request.path)) {
      await context.requestLimits.countAddressRequest(request.ip);
    } else {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization)?.[1];
      request.caller = await authenticateToken(context, token);
    }
    next();
  };
}

export function requireRole(...roles) {
  return (request, _response, next) => {
    if (!roles.includes(request.caller.role)) throw new ApiError('forbidden');
    next();
  };
}
