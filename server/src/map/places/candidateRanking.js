import FlatQueue from 'flatqueue';
import {
  calculateBoundsDistanceMeters,
  findNearestPoint,
  getBoundsCenter,
} from './featureGeometry.js';
import { calculateDistanceCost } from './rankingCosts.js';

/**
 * Returns the `count` cheapest candidates, one per feature, each with the `point` of its feature
 * that is nearest to its `origin`. The distance from `origin` adds to a candidate's `cost`.
 *
 * @param {{ feature: object, cost: number, origin?: { lat: number, lng: number } }[]} candidates
 * @returns {{ candidate: object, point: { lat: number, lng: number } }[]}
 */
export function selectBestCandidates(candidates, count) {
  const queue = new FlatQueue();
  const enqueue = (candidate, distanceMeters, point) =>
    queue.push({ candidate, point }, candidate.cost + calculateDistanceCost(distanceMeters));

  // The exact distance to a street is expensive. Each candidate enters the queue with a lower
  // bound, and again with its exact distance if it reaches the front.
  for (const candidate of candidates) {
    const { feature, origin } = candidate;
    enqueue(candidate, origin ? calculateBoundsDistanceMeters(feature.bounds, origin) : 0);
  }

  const selectionsByFeature = new Map();
  while (queue.length > 0 && selectionsByFeature.size < count) {
    const { candidate, point } = queue.pop();
    const { feature, origin } = candidate;
    if (selectionsByFeature.has(feature)) continue;
    if (point) {
      selectionsByFeature.set(feature, { candidate, point });
    } else {
      const nearestPoint = findNearestPoint(
        feature.lines,
        origin ?? getBoundsCenter(feature.bounds),
      );
      enqueue(candidate, origin ? nearestPoint.distanceMeters : 0, nearestPoint);
    }
  }
  return [...selectionsByFeature.values()];
}
