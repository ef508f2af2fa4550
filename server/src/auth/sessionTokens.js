import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/apiError.js';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '365d';

export async function createSessionTokens(sessionSecret) {
  // Given raw bytes, jose would import the key again on every call.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(sessionSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function signToken({ userId, sessionId }) {
    return new SignJWT({ sub: userId, sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setExpirationTime(TOKEN_LIFETIME)
      .sign(key);
  }

  async function verifyToken(token) {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
      return { userId: payload.sub, sessionId: payload.sid };
    } catch (error) {
      throw error instanceof errors.JOSEError ? new ApiError('unauthorized') : error;
    }
  }

  return { signToken, verifyToken };
}
