import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../http/apiError.js';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '365d';
const CACHE_OPTIONS = { max: 50_000, ttl: 10 * 60_000 };

export async function createSessionTokens(sessionSecret) {
  // Given raw bytes, jose would import the key again on every call.
  const key = await subtle.importKey(
    'raw',
    Buffer.from(sessionSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A driver sends the same token every 15 s. Only its signature is cached, never its revocation.
  const claimsByToken = new LRUCache(CACHE_OPTIONS);

  function signToken({ userId, sessionId }) {
    return new SignJWT({ sub: userId, sid: sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setExpirationTime(TOKEN_LIFETIME)
      .sign(key);
  }

  async function verifySignature(token) {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
      return { userId: payload.sub, sessionId: payload.sid };
    } catch (error) {
      throw error instanceof errors.JOSEError ? new ApiError('unauthorized') : error;
    }
  }

  async function verifyToken(token) {
    const cachedClaims = claimsByToken.get(token);
    if (cachedClaims) return cachedClaims;
    const claims = await verifySignature(token);
    claimsByToken.set(token, claims);
    return claims;
  }

  return { signToken, verifyToken };
}
