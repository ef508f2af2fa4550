import { isWithinBounds } from './geometry.js';
import { createGeocoder } from './places/createGeocoder.js';
import { readMapFiles } from './readMapFiles.js';
import { createRouter } from './routing/createRouter.js';
import { buildRoadGraph, listMainJunctions } from './routing/roadGraph.js';
import { calculateServiceBounds, findCityCenter } from './serviceArea.js';

/**
 * @typedef {{ lat: number, lng: number }} Point
 *
 * @typedef {object} CityMap
 * @property {string} credit
 * @property {{ bounds: { west: number, south: number, east: number, north: number }, center: Point }} serviceArea
 * @property {(point: Point) => boolean} isInServiceArea
 * @property {(from: Point, to: Point) => import('./routing/createRouter.js').Route} findRoute
 * @property {(query: string, near?: Point) => object[]} searchPlaces
 * @property {(point: Point) => string} findAddress
 * @property {{ name: string, category: string, lat: number, lng: number }[]} places
 */

/**
 * Reads a map directory (docs/map-format.md) and builds its road graph and search indexes.
 *
 * @param {string} directory
 * @param {{ logger?: import('pino').Logger }} [options] `logger` receives routing errors.
 * @returns {Promise<CityMap>}
 */
export async function loadMap(directory, { logger } = {}) {
  const { credit, roads, places } = await readMapFiles(directory);

  const bounds = calculateServiceBounds(roads);
  const isInServiceArea = (point) => isWithinBounds(point, bounds);
  const servedPlaces = places.filter((feature) => isInServiceArea(convertToPlace(feature)));

  const graph = buildRoadGraph(roads);
  const { findRoute } = createRouter(graph, { logger });
  const { searchPlaces, findAddress } = createGeocoder({ roads, places: servedPlaces });

  return {
    credit,
    serviceArea: { bounds, center: findCityCenter(listMainJunctions(graph)) },
    isInServiceArea,
    findRoute,
    searchPlaces,
    findAddress,
    places: servedPlaces.map(convertToPlace),
  };
}

function convertToPlace({ properties, geometry }) {
  const [lng, lat] = geometry.coordinates;
  return { name: properties.name, category: properties.category, lat, lng };
}
