import { httpClient } from './httpClient';

/** @import { PlaceList, Point, Route } from './schema' */

const COORDINATE_DECIMALS = 7;

function formatPoint({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)},${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** @type {(query: string, near?: Point, signal?: AbortSignal) => Promise<PlaceList>} */
export const searchPlaces = (query, near, signal) =>
  httpClient.get('/places', { params: { q: query, near: near && formatPoint(near) }, signal });

/** @type {(point: Point) => Promise<{ address: string }>} */
export const fetchAddress = (point) =>
  httpClient.get('/places/reverse', { params: { coordinates: formatPoint(point) } });

/** @type {(from: Point, to: Point) => Promise<Route>} */
export const fetchRoute = (from, to) =>
  httpClient.get('/route', { params: { from: formatPoint(from), to: formatPoint(to) } });
