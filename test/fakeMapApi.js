import { fakeApi } from './fakeApi';
import { buildTrip } from './fixtures';

export const PIN_ADDRESS = 'شارع النصر، سموحة';

/** @type {import('../src/api/schema').Place} */
export const STATION = {
  name: 'ميدان محطة مصر',
  address: 'محرم بك',
  category: 'station',
  lat: 31.193,
  lng: 29.906,
  distanceMeters: 4400,
  matchRanges: [{ start: 6, end: 10 }],
};

/** @returns {import('../src/api/schema').Route} */
export function buildRoute(overrides) {
  const { distanceKm, durationMinutes, fareEgp, polyline, distanceSource } = buildTrip();
  return {
    distanceMeters: 3200,
    distanceKm,
    durationMinutes,
    fareEgp,
    polyline,
    distanceSource,
    ...overrides,
  };
}

/** Fakes `/places`, `/places/reverse` and `/route`, each with one fixed result. */
export function setMapResponses() {
  fakeApi.setResponse('GET /places', { items: [STATION], nextCursor: null });
  fakeApi.setResponse('GET /places/reverse', { address: PIN_ADDRESS });
  fakeApi.setResponse('GET /route', buildRoute());
}
