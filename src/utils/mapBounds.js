import { FIT_MARGIN, STREET_ZOOM } from '../constants/map';

// Web Mercator's scale at zoom 0, in both Google Maps and Leaflet.
const PIXELS_PER_LNG_DEGREE = 256 / 360;
// Keeps the zoom finite when overlays cover nearly the whole map.
const MIN_FIT_SIZE = 40;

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

/**
 * Returns the `{ center, zoom }` that shows all of `points` inside `padding` and FIT_MARGIN, on a
 * map of the given size. The zoom is at most STREET_ZOOM.
 */
export function calculateFitCamera(points, { width, height, padding }) {
  const { south, west, north, east } = calculateBounds(points);
  const middleLat = (south + north) / 2;
  const pixelsPerLatDegree = PIXELS_PER_LNG_DEGREE / Math.cos((middleLat * Math.PI) / 180);
  const freeWidth = width - 2 * FIT_MARGIN.side;
  const freeHeight = height - padding.top - padding.bottom - FIT_MARGIN.top - FIT_MARGIN.bottom;
  const scale = Math.min(
    Math.max(MIN_FIT_SIZE, freeWidth) / ((east - west) * PIXELS_PER_LNG_DEGREE),
    Math.max(MIN_FIT_SIZE, freeHeight) / ((north - south) * pixelsPerLatDegree),
    2 ** STREET_ZOOM,
  );
  const latOffset = (FIT_MARGIN.top - FIT_MARGIN.bottom) / 2 / (pixelsPerLatDegree * scale);
  return { center: { lat: middleLat + latOffset, lng: (west + east) / 2 }, zoom: Math.log2(scale) };
}
