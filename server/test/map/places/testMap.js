import { METERS_PER_DEGREE, convertToRadians } from '../../../src/map/geometry.js';
import { createGeocoder } from '../../../src/map/places/createGeocoder.js';

export const ORIGIN = { lat: 31.2, lng: 29.9 };

/** Every position in these tests is `[east, north]` in meters from `ORIGIN`. */
export function createPoint([eastMeters, northMeters]) {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastMeters / METERS_PER_DEGREE / Math.cos(convertToRadians(ORIGIN.lat)),
  };
}

function createCoordinates(position) {
  const { lat, lng } = createPoint(position);
  return [lng, lat];
}

export function createRoad(name, from, to, properties = {}) {
  return {
    type: 'Feature',
    properties: { highway: 'residential', name, ...properties },
    geometry: { type: 'LineString', coordinates: [from, to].map(createCoordinates) },
  };
}

export function createPlace(name, category, position = [0, 0], aliases = undefined) {
  return {
    type: 'Feature',
    properties: { name, category, aliases },
    geometry: { type: 'Point', coordinates: createCoordinates(position) },
  };
}

export function createTestGeocoder(features) {
  return createGeocoder({
    roads: features.filter((feature) => feature.geometry.type === 'LineString'),
    places: features.filter((feature) => feature.geometry.type === 'Point'),
  });
}

export function getNames(results) {
  return results.map((result) => result.name);
}
