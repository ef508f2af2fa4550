import path from 'node:path';
import { isWithinBounds } from './geometry.js';
import { MAP_FILE_NAMES, MAP_FORMAT_VERSION } from './mapDirectories.js';
import { createGeocoder } from './places/createGeocoder.js';
import { readFeatureCollection, readJsonFile } from './readJsonFile.js';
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

async function readMapFiles(directory) {
  const manifestPath = path.join(directory, MAP_FILE_NAMES.manifest);
  const { formatVersion, credit } = await readJsonFile(manifestPath);
  if (formatVersion !== MAP_FORMAT_VERSION) {
    throw new Error(
      `${manifestPath} has formatVersion ${formatVersion}, expected ${MAP_FORMAT_VERSION}; run map:import again`,
    );
  }

  const roadsPath = path.join(directory, MAP_FILE_NAMES.roads);
  const roads = await readFeatureCollection(roadsPath);
  if (roads.features.length === 0) throw new Error(`${roadsPath} contains no roads`);

  const places = await readFeatureCollection(path.join(directory, MAP_FILE_NAMES.places));
  return { credit, roads: roads.features, places: places.features };
}

function convertToPlace({ properties, geometry }) {
  const [lng, lat] = geometry.coordinates;
  return { name: properties.name, category: properties.category, lat, lng };
}
