import Flatbush from 'flatbush';
import { METERS_PER_DEGREE, convertToRadians } from '../geometry.js';
import { findNearestPoint } from './featureGeometry.js';

/** Indexes the lines of `features` for nearest-feature queries. */
export function createSpatialIndex(features) {
  // Flatbush rejects an empty index.
  if (features.length === 0) return { findNearest: () => undefined, findAround: () => [] };

  const entries = features.flatMap((feature) => feature.lines.map((line) => ({ feature, line })));
  // Scaling longitude makes a unit of x as long as a unit of y, across one city.
  const lngScale = Math.cos(convertToRadians(features[0].bounds.south));
  const tree = new Flatbush(entries.length);
  for (const { line } of entries) {
    const { west, south, east, north } = line.bounds;
    tree.add(west * lngScale, south, east * lngScale, north);
  }
  tree.finish();

  function measureEntry(index, point) {
    const { feature, line } = entries[index];
    const { lat, lng, distanceMeters } = findNearestPoint([line], point);
    return { feature, lat, lng, distanceMeters };
  }

  function findIndexesAround(point, radiusMeters, filter) {
    const x = point.lng * lngScale;
    const radius = radiusMeters / METERS_PER_DEGREE;
    return tree.search(x - radius, point.lat - radius, x + radius, point.lat + radius, filter);
  }

  /** Returns the feature of each line in the square that extends `radiusMeters` from `point`. */
  function findAround(point, radiusMeters) {
    return findIndexesAround(point, radiusMeters).map((index) => entries[index].feature);
  }

  /** Returns `{ feature, lat, lng, distanceMeters }`, or `undefined` when nothing is in range. */
  function findNearest(point, maxDistanceMeters = Infinity, isAccepted = () => true) {
    const filter = (index) => isAccepted(entries[index].feature);
    const maxDistance = maxDistanceMeters / METERS_PER_DEGREE;
    const [firstIndex] = tree.neighbors(point.lng * lngScale, point.lat, 1, maxDistance, filter);
    if (firstIndex === undefined) return undefined;

    // The nearest bounding box need not hold the nearest line, but it limits the radius.
    let nearest = measureEntry(firstIndex, point);
    const radiusMeters = Math.min(nearest.distanceMeters, maxDistanceMeters);
    for (const index of findIndexesAround(point, radiusMeters, filter)) {
      const candidate = measureEntry(index, point);
      if (candidate.distanceMeters < nearest.distanceMeters) nearest = candidate;
    }
    return nearest.distanceMeters <= maxDistanceMeters ? nearest : undefined;
  }

  return { findNearest, findAround };
}
