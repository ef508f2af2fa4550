import FlatQueue from 'flatqueue';
import {
  calculateBoundsDistanceMeters,
  findNearestPoint,
  getBoundsCenter,
} from './featureGeometry.js';
import { calculateDistanceCost, COSTS } from './rankingCosts.js';

/**
 * Returns the `count` cheapest candidates, one per feature, each with the `point` of its feature
 * that is nearest to its `origin`. The distance from `origin` adds to a candidate's `cost`.
 *
 * @param {{ feature: object, cost: number, isPrefix: boolean, origin?: object }[]} candidates
 * @returns {{ candidate: object, point: { lat: number, lng: number } }[]}
 */
export function selectBestCandidates(candidates, count) {
  const queue = new FlatQueue();

  function enqueueCandidate(candidate, distanceMeters, point) {
    const distanceCost = candidate.origin ? calculateDistanceCost(distanceMeters) : 0;
    queue.push({ candidate, point }, candidate.cost + distanceCost);
  }

  // The exact distance to a street is expensive. Each candidate enters the queue with a lower
  // bound, and again with its exact distance if it reaches the front.
  for (const candidate of candidates) {
    const { feature, origin } = candidate;
    enqueueCandidate(candidate, origin ? calculateBoundsDistanceMeters(feature.bounds, origin) : 0);
  }

  const selectionsByFeature = new Map();
  const selectedNameKeys = new Set();
  while (queue.length > 0 && selectionsByFeature.size < count) {
    const { candidate, point } = queue.pop();
    const { feature, origin } = candidate;
    if (selectionsByFeature.has(feature)) continue;
    if (!point) {
      const nearestPoint = findNearestPoint(
        feature.lines,
        origin ?? getBoundsCenter(feature.bounds),
      );
      enqueueCandidate(candidate, nearestPoint.distanceMeters, nearestPoint);
    } else if (
      candidate.isPrefix &&
      !candidate.isRepeated &&
      selectedNameKeys.has(feature.nameKey)
    ) {
      const cost = candidate.cost + COSTS.repeatedCompletion;
      enqueueCandidate({ ...candidate, cost, isRepeated: true }, point.distanceMeters, point);
    } else {
      selectionsByFeature.set(feature, { candidate, point });
      selectedNameKeys.add(feature.nameKey);
    }
  }
  return [...selectionsByFeature.values()];
}
