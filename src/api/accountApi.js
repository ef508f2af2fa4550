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

export const logOut = () => httpClient.post('/auth/logout');

/** @returns {Promise<User>} */
export const fetchCurrentUser = () => httpClient.get('/me');

/** @type {(changes: ProfileUpdate) => Promise<User>} */
export const updateCurrentUser = (changes) => httpClient.patch('/me', changes);

export const requestDeletion = () => httpClient.post('/me/deletion-request');
