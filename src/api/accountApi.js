import { httpClient } from './httpClient';

/** @import { Config, LoginRequest, Policy, ProfileUpdate, User } from './schema' */

/** @returns {Promise<Config>} */
export const fetchConfig = () => httpClient.get('/config');

/** @returns {Promise<Policy>} */
export const fetchPolicy = () => httpClient.get('/policy');

/** @returns {Promise<{ resendAfterSec: number }>} */
export const sendOtp = (phone) => httpClient.post('/auth/otp', { phone });

/** @type {(request: LoginRequest) => Promise<{ token: string, user: User }>} */
export const logIn = (request) => httpClient.post('/auth/login', request);

/** Revokes the `token` of a session that has ended locally. A 401 or 403 means it already was. */
export const logOut = (token) =>
  httpClient.post('/auth/logout', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => [204, 401, 403].includes(status),
  });

/** @returns {Promise<User>} */
export const fetchCurrentUser = () => httpClient.get('/me');

/** @type {(changes: ProfileUpdate) => Promise<User>} */
export const updateCurrentUser = (changes) => httpClient.patch('/me', changes);

export const requestDeletion = () => httpClient.post('/me/deletion-request');
