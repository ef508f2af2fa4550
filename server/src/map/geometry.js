const EARTH_RADIUS_METERS = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function calculateDistanceMeters(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return (
    2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm))
  );
}
