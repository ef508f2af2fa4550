import { ApiError } from '../src/http/apiError.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Refuses other machines, and also other sites open in this machine's browser: their requests
 * carry a foreign Origin or, after DNS rebinding, a foreign Host.
 */
export function requireLocalRequest({ headers, socket }, _response, next) {
  const hostOrigin = `http://${headers.host}`;
  const isLocal =
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOCAL_ORIGIN_PATTERN.test(hostOrigin) &&
    LOCAL_ORIGIN_PATTERN.test(headers.origin ?? hostOrigin);
  if (!isLocal) throw new ApiError('forbidden');
  next();
}
