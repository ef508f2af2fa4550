import Flatbush from 'flatbush';
import { METERS_PER_DEGREE, convertToRadians } from '../geometry.js';
import { findNearestPoint } from './featureGeometry.js';

/** Indexes the segments of `features` for nearest-feature queries. */
export function createSpatialIndex(features) {
  // Flatbush rejects an empty index.
  if (features.length === 0) return { findNearest: () => undefined, findAround: () => [] };

  const segments = [];
  const segmentFeatures = [];
  for (const feature of features) {
    for (const segment of feature.segments) {
      segments.push(segment);
      segmentFeatures.push(feature);
    }
  }

  // Scaling longitude makes a unit of x as long as a unit of y, across one city.
  const lngScale = Math.cos(convertToRadians(segments[0].from.lat));
  const tree = new Flatbush(segments.length);
  for (const { from, to } of segments) {
    tree.add(
      Math.min(from.lng, to.lng) * lngScale,
      Math.min(from.lat, to.lat),
      Math.max(from.lng, to.lng) * lngScale,
      Math.max(from.lat, to.lat),
    );
  }
  tree.finish();

  function measureSegment(index, point) {
    const { lat, lng, distanceMeters } = findNearestPoint([segments[index]], point);
    return { feature: segmentFeatures[index], lat, lng, distanceMeters };
  }

  function findSegmentsAround(point, radiusMeters, filter) {
    const x = point.lng * lngScale;
    const radius = radiusMeters / METERS_PER_DEGREE;
    return tree.search(x - radius, point.lat - radius, x + radius, point.lat + radius, filter);
  }

  /** Returns the feature of each segment in the square that extends `radiusMeters` from `point`. */
  function findAround(point, radiusMeters) {
    return findSegmentsAround(point, radiusMeters).map((index) => segmentFeatures[index]);
  }

  /** Returns `{ feature, lat, lng, distanceMeters }`, or `undefined` when nothing is in range. */
  function findNearest(point, maxDistanceMeters = Infinity, isAccepted = () => true) {
    const filter = (index) => isAccepted(segmentFeatures[index]);
    const maxDistance = maxDistanceMeters / METERS_PER_DEGREE;
    const [firstIndex] = tree.neighbors(point.lng * lngScale, point.lat, 1, maxDistance, filter);
    if (firstIndex === undefined) return undefined;

    // The nearest bounding box need not hold the nearest segment, but it limits the radius.
    let nearest = measureSegment(firstIndex, point);
    const radiusMeters = Math.min(nearest.distanceMeters, maxDistanceMeters);
    for (const index of findSegmentsAround(point, radiusMeters, filter)) {
      const candidate = measureSegment(index, point);
      if (candidate.distanceMeters < nearest.distanceMeters) nearest = candidate;
    }
    return nearest.distanceMeters <= maxDistanceMeters ? nearest : undefined;
  }

  return { findNearest, findAround };
}
