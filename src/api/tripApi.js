import { httpClient } from './httpClient';

/** @import { Trip, TripList, TripRequest, TripStopList } from './schema' */

/** @type {(request: TripRequest) => Promise<Trip>} */
export const createTrip = (request) => httpClient.post('/trips', request);

/** @returns {Promise<TripList>} */
export const fetchTrips = (cursor) => httpClient.get('/trips', { params: { cursor } });

/** @returns {Promise<{ trip: Trip | null }>} */
export const fetchActiveTrip = () => httpClient.get('/trips/active');

/** @returns {Promise<TripStopList>} */
export const fetchRecentDestinations = () => httpClient.get('/trips/recent-destinations');

/** @returns {Promise<Trip>} */
export const fetchTrip = (tripId) => httpClient.get(`/trips/${tripId}`);

/** @returns {Promise<Trip>} */
export const cancelTrip = (tripId, reason) =>
  httpClient.post(`/trips/${tripId}/cancel`, { reason });

/** @returns {Promise<Trip>} */
export const acceptTrip = (tripId) => httpClient.post(`/trips/${tripId}/accept`);

/** @returns {Promise<Trip>} */
export const rejectTrip = (tripId) => httpClient.post(`/trips/${tripId}/reject`);

/** @returns {Promise<Trip>} */
export const startTrip = (tripId) => httpClient.post(`/trips/${tripId}/start`);

/** @returns {Promise<Trip>} */
export const completeTrip = (tripId) => httpClient.post(`/trips/${tripId}/complete`);
