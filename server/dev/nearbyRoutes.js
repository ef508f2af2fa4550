import { convertToRadians, METERS_PER_DEGREE } from '../src/map/geometry.js';

const DIRECTION_COUNT = 8;
// The golden angle spreads any number of consecutive directions evenly.
const DIRECTION_STEP_DEGREES = 137.5;

function offsetPoint({ lat, lng }, distanceMeters, directionIndex) {
  const bearing = convertToRadians(directionIndex * DIRECTION_STEP_DEGREES);
  const distanceDegrees = distanceMeters / METERS_PER_DEGREE;
  return {
    lat: lat + distanceDegrees * Math.cos(bearing),
    lng: lng + (distanceDegrees * Math.sin(bearing)) / Math.cos(convertToRadians(lat)),
  };
}

/**
 * Returns a route to `destination` from about `distanceMeters` away. It tries the directions from
 * `directionIndex` on until one has a road, and the same arguments always give the same route.
 *
 * @param {import('../src/map/loadMap.js').CityMap} cityMap
 */
export function findNearbyRoute(cityMap, destination, { distanceMeters, directionIndex }) {
  const origins = Array.from({ length: DIRECTION_COUNT }, (_value, index) =>
    offsetPoint(destination, distanceMeters, directionIndex + index),
  ).filter(cityMap.isInServiceArea);

  for (const origin of origins) {
    const route = cityMap.findRoute(origin, destination);
    // An offshore origin snaps to the coast, which can be right beside the destination.
    if (route.distanceSource === 'road' && route.distanceMeters >= distanceMeters) return route;
  }
  return cityMap.findRoute(origins[0], destination);
}
