import { calculateDistanceMeters, convertToRadians } from '../../src/map/geometry.js';

function calculateHeading(from, to) {
  const eastward = (to.lng - from.lng) * Math.cos(convertToRadians(from.lat));
  const degrees = (Math.atan2(eastward, to.lat - from.lat) * 180) / Math.PI;
  return (degrees + 360) % 360;
}

/** Returns the position after the share `progress` of a route, or its end from 1 on. */
export function getRoutePosition({ coordinates, distanceMeters }, progress) {
  let remainingMeters = progress * distanceMeters;
  for (let index = 1; index < coordinates.length; index++) {
    const [from, to] = [coordinates[index - 1], coordinates[index]];
    const segmentMeters = calculateDistanceMeters(from, to);
    if (remainingMeters < segmentMeters) {
      const ratio = remainingMeters / segmentMeters;
      return {
        lat: from.lat + (to.lat - from.lat) * ratio,
        lng: from.lng + (to.lng - from.lng) * ratio,
        heading: calculateHeading(from, to),
      };
    }
    remainingMeters -= segmentMeters;
  }
  return { ...coordinates.at(-1), heading: calculateHeading(...coordinates.slice(-2)) };
}
