const EARTH_RADIUS_METERS = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;

export const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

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

/** Returns the `{ west, south, east, north }` box around GeoJSON LineString features. */
export function calculateBounds(lineFeatures) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { geometry } of lineFeatures) {
    for (const [lng, lat] of geometry.coordinates) {
      bounds.west = Math.min(bounds.west, lng);
      bounds.south = Math.min(bounds.south, lat);
      bounds.east = Math.max(bounds.east, lng);
      bounds.north = Math.max(bounds.north, lat);
    }
  }
  return bounds;
}

export function isWithinBounds({ lat, lng }, { west, south, east, north }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** Returns the arithmetic mean of a non-empty list of `{ lat, lng }` points. */
export function calculateMeanPoint(points) {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}
