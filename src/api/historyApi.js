import { httpClient } from './httpClient';

/** @import { DriverStats, PromotionList } from './schema' */

/** @returns {Promise<DriverStats>} */
export const fetchDriverStats = () => httpClient.get('/drivers/me/stats');

/** @returns {Promise<PromotionList>} */
export const fetchPromotions = (cursor) => httpClient.get('/promotions', { params: { cursor } });
