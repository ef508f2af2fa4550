// About 330 m. Without a minimum, two adjacent points would zoom in until no street is visible.
const MIN_FIT_SPAN_DEGREES = 0.003;

/** Returns the `{ south, west, north, east }` of one or more `{ lat, lng }` points. */
export function calculateBounds(points) {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

/** Returns the south-west and north-east corners of the area that shows all of `points`. */
export function calculateFitCorners(points) {
  const { south, west, north, east } = calculateBounds(points);
  const latMargin = Math.max(0, MIN_FIT_SPAN_DEGREES - (north - south)) / 2;
  const lngMargin = Math.max(0, MIN_FIT_SPAN_DEGREES - (east - west)) / 2;
  return [
    { lat: south - latMargin, lng: west - lngMargin },
    { lat: north + latMargin, lng: east + lngMargin },
  ];
}
