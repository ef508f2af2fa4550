import { createAddressFinder } from './addressFinder.js';
import { collectFeatures } from './collectFeatures.js';
import { createNameIndex } from './nameIndex.js';
import { createPlaceSearch } from './placeSearch.js';
import { createCachedWordSplitter } from './tokenizer.js';

/**
 * @typedef {{ lat: number, lng: number }} Point
 *
 * @typedef {object} Place
 * @property {string} name
 * @property {string} address Tells namesakes apart; empty for an area with a unique name.
 * @property {string} category
 * @property {number} lat
 * @property {number} lng
 * @property {number} [distanceMeters] From `near`, when it is given.
 * @property {{ start: number, end: number }[]} matchRanges The matched UTF-16 ranges of `name`.
 */

/**
 * Indexes the GeoJSON features of a map for place search and reverse geocoding.
 *
 * @param {{ roads: object[], places: object[] }} map
 * @returns {{
 *   searchPlaces: (query: string, near?: Point) => Place[],
 *   findAddress: (point: Point) => string,
 * }}
 */
export function createGeocoder({ roads, places }) {
  const getWords = createCachedWordSplitter();
  const { streets, areas, landmarks } = collectFeatures({ roads, places }, getWords);
  const nameIndex = createNameIndex([...areas, ...landmarks, ...streets], getWords);
  const { findAddress, describeFeature } = createAddressFinder({ streets, areas, landmarks });
  const searchPlaces = createPlaceSearch({ nameIndex, areas, describeFeature });
  return { searchPlaces, findAddress };
}
