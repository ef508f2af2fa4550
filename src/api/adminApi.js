import { fromByteArray } from 'base64-js';
import { httpClient } from './httpClient';

/**
 * @import { AdminActionList, AdminOverview, Promotion, PromotionList, PromotionRequest, Settings,
 *   SettingsUpdate, Trip, TripList, User, UserList } from './schema'
 */

const DOCUMENT_TIMEOUT_MS = 60_000;

/** @returns {Promise<AdminOverview>} */
export const fetchOverview = () => httpClient.get('/admin/overview');

/** @returns {Promise<UserList>} */
export const fetchPendingDrivers = (cursor) =>
  httpClient.get('/admin/drivers', { params: { cursor } });

/** @type {(userId: string, submittedAt: string) => Promise<User>} */
export const approveDriver = (userId, submittedAt) =>
  httpClient.post(`/admin/drivers/${userId}/approve`, { submittedAt });

/** @type {(userId: string, reason: string) => Promise<User>} */
export const rejectDriver = (userId, reason) =>
  httpClient.post(`/admin/drivers/${userId}/reject`, { reason });

/** An error reply to a binary request arrives as bytes too, and the client needs its `code`. */
function parseErrorBody(body, headers) {
  const isJson = headers['content-type']?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/**
 * Resolves to a data URI, which the phone's image loader never writes to its disk cache.
 *
 * @param {string} userId
 * @param {'selfie' | 'idImage'} kind
 */
export async function fetchDocumentUri(userId, kind) {
  const imageBuffer = await httpClient.get(`/admin/drivers/${userId}/documents/${kind}`, {
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
    timeout: DOCUMENT_TIMEOUT_MS,
  });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(imageBuffer))}`;
}

/** @returns {Promise<UserList>} */
export const searchUsers = (query, cursor) =>
  httpClient.get('/admin/users', { params: { q: query, cursor } });

/** @returns {Promise<User>} */
export const fetchUser = (userId) => httpClient.get(`/admin/users/${userId}`);

/** @returns {Promise<User>} */
export const blockUser = (userId, reason) =>
  httpClient.post(`/admin/users/${userId}/block`, { reason });

/** @returns {Promise<User>} */
export const unblockUser = (userId) => httpClient.post(`/admin/users/${userId}/unblock`);

/** @returns {Promise<UserList>} */
export const fetchDeletionRequests = (cursor) =>
  httpClient.get('/admin/deletion-requests', { params: { cursor } });

/** @returns {Promise<User>} */
export const recordDeletionRequest = (userId) =>
  httpClient.post(`/admin/users/${userId}/deletion-request`);

/** @returns {Promise<User>} */
export const dismissDeletionRequest = (userId) =>
  httpClient.delete(`/admin/users/${userId}/deletion-request`);

export const deleteUser = (userId) => httpClient.delete(`/admin/users/${userId}`);

/**
 * @param {{ status?: 'active', userId?: string, referenceNumber?: string }} filters
 * @returns {Promise<TripList>}
 */
export const searchTrips = (filters, cursor) =>
  httpClient.get('/admin/trips', { params: { ...filters, cursor } });

/** @returns {Promise<Trip>} */
export const fetchTripAsAdmin = (tripId) => httpClient.get(`/admin/trips/${tripId}`);

/** @returns {Promise<Trip>} */
export const cancelTripAsAdmin = (tripId, reason) =>
  httpClient.post(`/admin/trips/${tripId}/cancel`, { reason });

/** @returns {Promise<Settings>} */
export const fetchSettings = () => httpClient.get('/admin/settings');

/** @type {(changes: SettingsUpdate) => Promise<Settings>} */
export const updateSettings = (changes) => httpClient.patch('/admin/settings', changes);

/** @returns {Promise<{ distanceKm: number, fareEgp: number }>} */
export const fetchExampleFare = (baseFareEgp, perKmEgp) =>
  httpClient.get('/admin/settings/example-fare', { params: { baseFareEgp, perKmEgp } });

/** @returns {Promise<PromotionList>} */
export const fetchAllPromotions = (cursor) =>
  httpClient.get('/admin/promotions', { params: { cursor } });

/** @type {(request: PromotionRequest) => Promise<Promotion>} */
export const createPromotion = (request) => httpClient.post('/admin/promotions', request);

/** @type {(promotionId: string, request: PromotionRequest) => Promise<Promotion>} */
export const updatePromotion = (promotionId, request) =>
  httpClient.put(`/admin/promotions/${promotionId}`, request);

export const deletePromotion = (promotionId) =>
  httpClient.delete(`/admin/promotions/${promotionId}`);

/** @returns {Promise<AdminActionList>} */
export const fetchAdminActions = (cursor) =>
  httpClient.get('/admin/actions', { params: { cursor } });
