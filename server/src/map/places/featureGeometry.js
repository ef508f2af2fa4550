import { calculateDistanceMeters, convertToRadians } from '../geometry.js';

function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertToPoint([lng, lat]) {
  return { lat, lng };
}

export function calculateBounds(segments) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { from, to } of segments) {
    bounds.west = Math.min(bounds.west, from.lng, to.lng);
    bounds.south = Math.min(bounds.south, from.lat, to.lat);
    bounds.east = Math.max(bounds.east, from.lng, to.lng);
    bounds.north = Math.max(bounds.north, from.lat, to.lat);
  }
  return bounds;
}

export function getBoundsCenter({ west, south, east, north }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns a lower bound of the distance from `point` to anything inside `bounds`. */
export function calculateBoundsDistanceMeters({ west, south, east, north }, point) {
  const nearestPoint = { lat: clamp(point.lat, south, north), lng: clamp(point.lng, west, east) };
  return calculateDistanceMeters(point, nearestPoint);
}

/** Returns the point of `segments` that is nearest to `point`, as `{ lat, lng, distanceMeters }`. */
export function findNearestPoint(segments, point) {
  const lngScale = Math.cos(convertToRadians(point.lat));
  let nearestPoint;
  let minimumSquaredDistance = Infinity;
  for (const { from, to } of segments) {
    const segmentX = (to.lng - from.lng) * lngScale;
    const segmentY = to.lat - from.lat;
    const pointX = (point.lng - from.lng) * lngScale;
    const pointY = point.lat - from.lat;
    const squaredLength = segmentX ** 2 + segmentY ** 2;
    const dotProduct = pointX * segmentX + pointY * segmentY;
    const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
    const squaredDistance =
      (pointX - fraction * segmentX) ** 2 + (pointY - fraction * segmentY) ** 2;
    if (squaredDistance < minimumSquaredDistance) {
      minimumSquaredDistance = squaredDistance;
      nearestPoint = {
        lat: from.lat + fraction * (to.lat - from.lat),
        lng: from.lng + fraction * (to.lng - from.lng),
      };
    }
  }
  const { lat, lng } = nearestPoint;
  return { lat, lng, distanceMeters: calculateDistanceMeters(point, nearestPoint) };
}
