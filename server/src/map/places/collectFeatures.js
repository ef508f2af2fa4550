import { calculateBounds } from '../geometry.js';
import { groupBy } from '../collections.js';
import { areLinesAdjacent, createLine } from './featureGeometry.js';
import { createNameKey } from './tokenizer.js';

/**
 * One real street, area or landmark, however many GeoJSON features describe it.
 *
 * @typedef {object} Feature
 * @property {string} name
 * @property {string} nameKey Equal for namesakes.
 * @property {string[]} aliases
 * @property {string} category
 * @property {number} importance From 0 to 1.
 * @property {number} nameImportance The highest importance among its namesakes.
 * @property {import('./featureGeometry.js').Line[]} lines A point is one line of length zero.
 * @property {{ west: number, south: number, east: number, north: number }} bounds
 */

const ROAD_IMPORTANCE = { trunk: 0.8, primary: 0.8, secondary: 0.6, tertiary: 0.4 };
const CATEGORY_IMPORTANCE = { area: 1, station: 0.6, hospital: 0.4, park: 0.4 };
const DEFAULT_PLACE_IMPORTANCE = 0.2;

// The widest gap between parts of one feature. Bridges and squares interrupt a main road's name.
const MAX_GAP_METERS = { mainRoad: 1000, sideStreet: 150, area: 2000, landmark: 100 };

function createPart({ name, aliases = [] }, coordinates, { category, importance, maxGapMeters }) {
  const geometry = { coordinates };
  return {
    name,
    aliases,
    category,
    importance,
    maxGapMeters,
    geometry,
    line: createLine(geometry),
  };
}

function parseRoad({ properties, geometry }) {
  const importance = ROAD_IMPORTANCE[properties.highway] ?? 0;
  const maxGapMeters = importance > 0 ? MAX_GAP_METERS.mainRoad : MAX_GAP_METERS.sideStreet;
  return createPart(properties, geometry.coordinates, {
    category: 'street',
    importance,
    maxGapMeters,
  });
}

function parsePlace({ properties, geometry: { coordinates } }) {
  const { category } = properties;
  const importance = CATEGORY_IMPORTANCE[category] ?? DEFAULT_PLACE_IMPORTANCE;
  const maxGapMeters = category === 'area' ? MAX_GAP_METERS.area : MAX_GAP_METERS.landmark;
  return createPart(properties, [coordinates, coordinates], { category, importance, maxGapMeters });
}

/** Splits parts of one name into connected components. */
function clusterParts(parts) {
  const unvisitedParts = new Set(parts);
  const clusters = [];
  for (const firstPart of unvisitedParts) {
    unvisitedParts.delete(firstPart);
    const cluster = [firstPart];
    // Breadth-first search: the loop also visits the parts that it appends.
    for (const part of cluster) {
      for (const otherPart of unvisitedParts) {
        const maxGapMeters = Math.min(part.maxGapMeters, otherPart.maxGapMeters);
        if (areLinesAdjacent(part.line, otherPart.line, maxGapMeters)) {
          unvisitedParts.delete(otherPart);
          cluster.push(otherPart);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}

function mergeParts(parts, nameKey, nameImportance) {
  const [{ name, category, importance }] = parts.toSorted((a, b) => b.importance - a.importance);
  const lines = parts.map((part) => part.line);
  const aliases = [...new Set(parts.flatMap((part) => part.aliases))];
  return {
    name,
    nameKey,
    aliases,
    category,
    importance,
    nameImportance,
    lines,
    bounds: lines.length === 1 ? lines[0].bounds : calculateBounds(parts),
  };
}

function mergeNamesakes(parts, getWords) {
  const partsByNameKey = groupBy(parts, (part) => createNameKey(getWords(part.name)));
  return [...partsByNameKey].flatMap(([nameKey, namesakes]) => {
    const nameImportance = Math.max(...namesakes.map((part) => part.importance));
    return clusterParts(namesakes).map((cluster) => mergeParts(cluster, nameKey, nameImportance));
  });
}

/**
 * Merges the ways of each street and the duplicates of each place.
 *
 * @param {{ roads: object[], places: object[] }} map
 * @param {(text: string) => import('./tokenizer.js').Word[]} getWords
 * @returns {{ streets: Feature[], areas: Feature[], landmarks: Feature[] }}
 */
export function collectFeatures({ roads, places }, getWords) {
  const roadParts = roads.filter((road) => road.properties.name).map(parseRoad);
  const placeParts = places.map(parsePlace);
  const areaParts = placeParts.filter((part) => part.category === 'area');
  const landmarkParts = placeParts.filter((part) => part.category !== 'area');
  return {
    streets: mergeNamesakes(roadParts, getWords),
    areas: mergeNamesakes(areaParts, getWords),
    landmarks: mergeNamesakes(landmarkParts, getWords),
  };
}
