import { calculateBounds, calculateDistanceMeters, convertToRadians } from '../geometry.js';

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
  for (const [lng, lat] of geometry.coordinates) positions.push(lng, lat);
  return { positions, bounds: calculateBounds([{ geometry }]) };
}

export function getLineEnds({ positions }) {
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
