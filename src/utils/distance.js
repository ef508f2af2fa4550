export const METERS_PER_DEGREE = 111_195;

/** Returns the straight-line distance between two `{ lat, lng }` points of one city. */
export function calculateDistanceMeters(from, to) {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * METERS_PER_DEGREE;
}
