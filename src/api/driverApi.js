import { httpClient } from './httpClient';

/** @import { DriverStats, TripOfferList, User } from './schema' */

/** @type {(request: { available: boolean, lat?: number, lng?: number }) => Promise<User>} */
export const updateAvailability = (request) => httpClient.put('/drivers/me/availability', request);

/** @returns {Promise<TripOfferList>} */
export const reportLocation = ({ lat, lng, heading }) =>
  httpClient.put('/drivers/me/location', { lat, lng, heading });

/** @returns {Promise<TripOfferList>} */
export const fetchTripOffers = () => httpClient.get('/drivers/me/trip-offers');

/** @returns {Promise<DriverStats>} */
export const fetchDriverStats = () => httpClient.get('/drivers/me/stats');
