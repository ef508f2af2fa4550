import {
  METERS_PER_DEGREE,
  calculateBounds,
  calculateDistanceMeters,
  convertToRadians,
} from '../geometry.js';

// The cosine of 60°: it gives a lower bound of east-west distances, without trigonometry.
const MIN_LONGITUDE_SCALE = 0.5;

function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/**
 * @typedef {object} Line
 * @property {number[]} positions `[lng, lat, lng, lat, ...]`, a fraction of GeoJSON's memory.
 * @property {{ west: number, south: number, east: number, north: number }} bounds
 */

/** @returns {Line} */
export function createLine(geometry) {
  const positions = [];
  geometry.coordinates.forEach((position) => positions.push(position[0], position[1]));
  return { positions, bounds: calculateBounds([{ geometry }]) };
}

function getLineEnds({ positions }) {
  return [
    { lat: positions[1], lng: positions[0] },
    { lat: positions.at(-1), lng: positions.at(-2) },
  ];
}

export function getBoundsCenter({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns a lower bound of the distance from `point` to anything inside `bounds`. */
export function calculateBoundsDistanceMeters({ west, south, east, north }, point) {
  const nearestPoint = { lat: clamp(point.lat, south, north), lng: clamp(point.lng, west, east) };
  return calculateDistanceMeters(point, nearestPoint);
}

/** Returns the point of `lines` that is nearest to `point`, as `{ lat, lng, distanceMeters }`. */
export function findNearestPoint(lines, point) {
  // A plane with `point` as its origin, in degrees of latitude.
  const lngScale = Math.cos(convertToRadians(point.lat));
  const nearest = { lat: NaN, lng: NaN };
  let minSquaredDistance = Infinity;
  for (const { positions } of lines) {
    for (let index = 0; index < positions.length - 2; index += 2) {
      const startX = (positions[index] - point.lng) * lngScale;
      const startY = positions[index + 1] - point.lat;
      const deltaX = (positions[index + 2] - positions[index]) * lngScale;
      const deltaY = positions[index + 3] - positions[index + 1];
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      const dotProduct = -startX * deltaX - startY * deltaY;
      const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
      const x = startX + fraction * deltaX;
      const y = startY + fraction * deltaY;
      const squaredDistance = x * x + y * y;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearest.lat = positions[index + 1] + fraction * deltaY;
        nearest.lng = positions[index] + (fraction * deltaX) / lngScale;
      }
    }
  }
  return {
    lat: nearest.lat,
    lng: nearest.lng,
    distanceMeters: calculateDistanceMeters(point, nearest),
  };
}

function hasEndNear(line, otherLine, maxGapMeters) {
  return getLineEnds(line).some(
    (end) => findNearestPoint([otherLine], end).distanceMeters <= maxGapMeters,
  );
}

/** Tells whether an end of either line is within `maxGapMeters` of the other line. */
export function areLinesAdjacent(first, second, maxGapMeters) {
  const boundsGapDegrees = Math.max(
    first.bounds.south - second.bounds.north,
    second.bounds.south - first.bounds.north,
    (first.bounds.west - second.bounds.east) * MIN_LONGITUDE_SCALE,
    (second.bounds.west - first.bounds.east) * MIN_LONGITUDE_SCALE,
  );
  if (boundsGapDegrees * METERS_PER_DEGREE > maxGapMeters) return false;
  return hasEndNear(first, second, maxGapMeters) || hasEndNear(second, first, maxGapMeters);
}
