import { calculateMeanPoint, isWithinBounds } from '../geometry.js';
import { createFeature } from './createFeature.js';
import { extractNames } from './osmNames.js';
import { findAreaKind, findPlaceCategory } from './placeCategories.js';
import { readOsmFile } from './readOsmFile.js';
import { getTravelDirection, isRoutable } from './roadRules.js';

// Stops a country-sized import with advice before it exhausts the heap or the capacity of a Map.
const MAX_NODE_COUNT = 10_000_000;
const COORDINATE_DECIMALS = 7;

/**
 * Converts an .osm.pbf file to the GeoJSON features of docs/map-format.md in one pass, relying on
 * the standard order of nodes before ways. Only the nodes inside `bounds` are kept in memory.
 *
 * @param {string} filePath
 * @param {object} options
 * @param {{ west: number, south: number, east: number, north: number }} [options.bounds]
 * @param {(fractionRead: number) => void} [options.onProgress]
 * @returns {Promise<{ roads: object[], places: object[], areas: object[] }>}
 */
export async function extractOsmFeatures(filePath, { bounds, onProgress }) {
  const nodeStore = createNodeStore();
  const roads = [];
  const places = [];
  const areas = [];

  function collectNode({ id, lat, lon: lng, tags }) {
    if (bounds && !isWithinBounds({ lat, lng }, bounds)) return;
    nodeStore.addNode(id, lng, lat);
    if (tags) places.push(...convertToPlaces(tags, [[lng, lat]]));
  }

  function collectWay({ refs: nodeIds, tags }) {
    const positions = nodeIds.map(nodeStore.findPosition);
    if (!tags || !positions.some(Boolean)) return;
    if (isRoutable(tags)) {
      roads.push(...convertToRoads(tags, positions));
      return;
    }

    const isRing = nodeIds.length >= 4 && nodeIds[0] === nodeIds.at(-1);
    const distinctPositions = isRing ? positions.slice(1) : positions;
    places.push(...convertToPlaces(tags, distinctPositions.filter(Boolean)));

    const kind = findAreaKind(tags);
    if (kind && isRing && positions.every(Boolean)) {
      areas.push(createFeature('Polygon', [positions], { kind }));
    }
  }

  await readOsmFile(filePath, {
    onProgress,
    onEntity(entity) {
      if (entity.type === 'node') collectNode(entity);
      if (entity.type === 'way') collectWay(entity);
    },
  });
  return { roads, places: removeRepeatedStreets(places, roads), areas };
}

/** A street is many ways but one search result: keeps one place per name that no road has. */
function removeRepeatedStreets(places, roads) {
  const streetNames = new Set(roads.map((road) => road.properties.name));
  return places.filter(({ properties: { name, category } }) => {
    if (category !== 'street') return true;
    const isRepeated = streetNames.has(name);
    streetNames.add(name);
    return !isRepeated;
  });
}

/** Stores node positions in one flat array, which needs far less memory than an array per node. */
function createNodeStore() {
  const offsetById = new Map();
  const coordinates = [];
  return {
    addNode(id, lng, lat) {
      if (offsetById.size === MAX_NODE_COUNT) {
        throw new Error(`the area has over ${MAX_NODE_COUNT} nodes; select one city with --bounds`);
      }
      offsetById.set(id, coordinates.length);
      coordinates.push(lng, lat);
    },
    findPosition(id) {
      const offset = offsetById.get(id);
      return offset === undefined ? undefined : coordinates.slice(offset, offset + 2);
    },
  };
}

/** Returns one road for each run of known positions, so that a clipped way gains no shortcut. */
function convertToRoads(tags, positions) {
  const runs = [[]];
  for (const position of positions) {
    if (position) runs.at(-1).push(position);
    else runs.push([]);
  }

  const direction = getTravelDirection(tags);
  const properties = { highway: tags.highway, oneway: direction !== 'both', ...extractNames(tags) };
  return runs
    .filter((run) => run.length >= 2)
    .map((run) =>
      createFeature('LineString', direction === 'backward' ? run.reverse() : run, properties),
    );
}

/** Returns one place at the mean of `positions`, or none when the tags name no place. */
function convertToPlaces(tags, positions) {
  const names = extractNames(tags);
  const category = names.name && findPlaceCategory(tags, names.name);
  if (!category) return [];

  const center = calculateMeanPoint(positions.map(([lng, lat]) => ({ lat, lng })));
  const position = [center.lng, center.lat].map((degrees) =>
    Number(degrees.toFixed(COORDINATE_DECIMALS)),
  );
  return [createFeature('Point', position, { ...names, category })];
}
