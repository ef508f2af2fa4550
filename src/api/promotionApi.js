import { httpClient } from './httpClient';

/** @import { PromotionList } from './schema' */

/** @returns {Promise<PromotionList>} */
export const fetchPromotions = (cursor) => httpClient.get('/promotions', { params: { cursor } });
