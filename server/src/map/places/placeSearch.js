import FlatQueue from 'flatqueue';
import { groupBy } from './collections.js';
import {
  calculateBoundsDistanceMeters,
  findNearestPoint,
  getBoundsCenter,
} from './featureGeometry.js';
import { createNameIndex } from './nameIndex.js';
import {
  findFullMatches,
  findMatchRanges,
  findPartialMatches,
  isTypeQuery,
} from './nameMatching.js';
import { expandQuery } from './queryExpansion.js';
import { splitWords } from './tokenizer.js';

const MAX_RESULT_COUNT = 10;
const HALF_COST_DISTANCE_METERS = 3000;

/** Grows from 0 towards 1, so distance reorders only names that match about equally well. */
function calculateDistanceCost(distanceMeters) {
  return distanceMeters / (distanceMeters + HALF_COST_DISTANCE_METERS);
}

export function createPlaceSearch(features, describeFeature) {
  const nameIndex = createNameIndex(features);
  const importanceByNameKey = new Map(
    [...groupBy(features, (feature) => feature.nameKey)].map(([nameKey, namesakes]) => [
      nameKey,
      Math.max(...namesakes.map((feature) => feature.importance)),
    ]),
  );

  return function searchPlaces(text, near) {
    const words = splitWords(text);
    if (words.length === 0) return [];
    const query = expandQuery(nameIndex, words);
    const fullMatches = findFullMatches(query);
    const queue = new FlatQueue();
    for (const { name, cost } of fullMatches.length > 0 ? fullMatches : findPartialMatches(query)) {
      for (const feature of name.features) {
        const importance = isTypeQuery(query) ? 0 : importanceByNameKey.get(feature.nameKey);
        const distanceMeters = near ? calculateBoundsDistanceMeters(feature.bounds, near) : 0;
        queue.push(feature, cost - importance + calculateDistanceCost(distanceMeters));
      }
    }
    const bestFeatures = new Set();
    while (queue.length > 0 && bestFeatures.size < MAX_RESULT_COUNT) bestFeatures.add(queue.pop());
    return [...bestFeatures].map((feature) => {
      const point = findNearestPoint(feature.segments, near ?? getBoundsCenter(feature.bounds));
      return {
        name: feature.name,
        address: describeFeature(feature, point),
        category: feature.category,
        lat: point.lat,
        lng: point.lng,
        ...(near && { distanceMeters: Math.round(point.distanceMeters) }),
        matchRanges: findMatchRanges(query, feature.name),
      };
    });
  };
}
