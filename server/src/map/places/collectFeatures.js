import {
  calculateBounds,
  calculateBoundsDistanceMeters,
  convertToPoint,
  findNearestPoint,
} from './featureGeometry.js';
import { groupBy, memoize } from './collections.js';
import { createNameKey, splitWords } from './tokenizer.js';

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
 * @property {{ from: object, to: object }[]} segments A point is one segment of length zero.
 * @property {{ west: number, south: number, east: number, north: number }} bounds
 */

const ROAD_IMPORTANCE = { trunk: 0.8, primary: 0.8, secondary: 0.6, tertiary: 0.4 };
const CATEGORY_IMPORTANCE = { area: 1, station: 0.6, hospital: 0.4, park: 0.4 };
const DEFAULT_PLACE_IMPORTANCE = 0.2;

// The widest gap between parts of one feature. Bridges and squares interrupt a main road's name.
const MAX_GAP_METERS = { mainRoad: 1000, sideStreet: 150, area: 2000, landmark: 100 };

function parseRoad({ properties, geometry }) {
  const points = geometry.coordinates.map(convertToPoint);
  const segments = points.slice(1).map((to, index) => ({ from: points[index], to }));
  const importance = ROAD_IMPORTANCE[properties.highway] ?? 0;
  return {
    name: properties.name,
    aliases: properties.aliases ?? [],
    category: 'street',
    importance,
    segments,
    bounds: calculateBounds(segments),
    maxGapMeters: importance > 0 ? MAX_GAP_METERS.mainRoad : MAX_GAP_METERS.sideStreet,
  };
}

function parsePlace({ properties, geometry }) {
  const point = convertToPoint(geometry.coordinates);
  const segments = [{ from: point, to: point }];
  return {
    name: properties.name,
    aliases: properties.aliases ?? [],
    category: properties.category,
    importance: CATEGORY_IMPORTANCE[properties.category] ?? DEFAULT_PLACE_IMPORTANCE,
    segments,
    bounds: calculateBounds(segments),
    maxGapMeters: properties.category === 'area' ? MAX_GAP_METERS.area : MAX_GAP_METERS.landmark,
  };
}

function hasEndNear(part, otherPart) {
  const maxGapMeters = Math.min(part.maxGapMeters, otherPart.maxGapMeters);
  return [part.segments[0].from, part.segments.at(-1).to].some(
    (end) =>
      calculateBoundsDistanceMeters(otherPart.bounds, end) <= maxGapMeters &&
      findNearestPoint(otherPart.segments, end).distanceMeters <= maxGapMeters,
  );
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
        if (hasEndNear(part, otherPart) || hasEndNear(otherPart, part)) {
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
  const segments = parts.flatMap((part) => part.segments);
  const aliases = [...new Set(parts.flatMap((part) => part.aliases))];
  return {
    name,
    nameKey,
    aliases,
    category,
    importance,
    nameImportance,
    segments,
    bounds: calculateBounds(segments),
  };
}

function mergeNamesakes(parts) {
  const getNameKey = memoize((name) => createNameKey(splitWords(name)));
  const partsByNameKey = groupBy(parts, (part) => getNameKey(part.name));
  return [...partsByNameKey].flatMap(([nameKey, namesakes]) => {
    const nameImportance = Math.max(...namesakes.map((part) => part.importance));
    return clusterParts(namesakes).map((cluster) => mergeParts(cluster, nameKey, nameImportance));
  });
}

/**
 * Merges the ways of each street and the duplicates of each place.
 *
 * @returns {{ streets: Feature[], areas: Feature[], landmarks: Feature[] }}
 */
export function collectFeatures({ roads, places }) {
  const placeParts = places.map(parsePlace);
  return {
    streets: mergeNamesakes(roads.filter((road) => road.properties.name).map(parseRoad)),
    areas: mergeNamesakes(placeParts.filter((part) => part.category === 'area')),
    landmarks: mergeNamesakes(placeParts.filter((part) => part.category !== 'area')),
  };
}
