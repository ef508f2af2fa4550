import { generateOtpCode, storeOtpCode } from '../src/auth/otpCodes.js';
import { convertToE164 } from '../src/users/phoneNumbers.js';

/**
 * @typedef {{ url: string, context: import('../src/startServer.js').Context }} DevServer
 *
 * @typedef {object} ApiSession
 * @property {string} userId
 * @property {(method: string, path: string, body?: object | FormData) => Promise<any>} sendRequest
 *   Resolves to the response body, and rejects with an error that has the HTTP `status`.
 */

function createRequestSender(url, headers = {}) {
  return async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}${path}`, {
      method,
      headers: isJson ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const { ok, status } = response;
    if (ok) return status === 204 ? undefined : response.json();

    const message = `${method} ${path} returned ${status}: ${await response.text()}`;
    throw Object.assign(new Error(message), { status });
  };
}

/**
 * Signs in through the API and completes the profile of a new user. It stores a code for itself,
 * so it works whether verification is on or off.
 *
 * @param {DevServer} server
 * @param {{ phone: string, name: string, plate?: string }} login A driver when it has a `plate`.
 * @returns {Promise<ApiSession>}
 */
export async function createApiSession({ url, context }, { phone, name, plate }) {
  const { config, database } = context;
  const code = generateOtpCode();
  await storeOtpCode(config, database, { phone: convertToE164(phone), code, channel: 'cli' });

  const sendAnonymousRequest = createRequestSender(url);
  const { policyVersion } = await sendAnonymousRequest('GET', '/config');
  const { token, user } = await sendAnonymousRequest('POST', '/auth/login', {
    phone,
    code,
    role: plate ? 'driver' : 'customer',
    consentVersion: policyVersion,
  });

  const sendRequest = createRequestSender(url, { Authorization: `Bearer ${token}` });
  if (!user.name) await sendRequest('PATCH', '/me', { name, plate });
  return { userId: user.id, sendRequest };
}
