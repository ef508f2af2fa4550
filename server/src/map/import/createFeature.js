/** Returns a GeoJSON feature. */
export function createFeature(geometryType, coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type: geometryType, coordinates } };
}
