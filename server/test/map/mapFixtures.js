// Test maps are written as offsets: [meters east, meters north] of ORIGIN.
import { convertToRadians, METERS_PER_DEGREE } from '../../src/map/geometry.js';
import { createFeature } from '../../src/map/import/createFeature.js';

export const ORIGIN = { lat: 31.2, lng: 30 };
const METERS_PER_LONGITUDE = METERS_PER_DEGREE * Math.cos(convertToRadians(ORIGIN.lat));

export function createPoint([eastMeters, northMeters]) {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastMeters / METERS_PER_LONGITUDE,
  };
}

/** The inverse of `createPoint`, in whole meters. */
export function convertToOffset({ lat, lng }) {
  return [
    Math.round((lng - ORIGIN.lng) * METERS_PER_LONGITUDE),
    Math.round((lat - ORIGIN.lat) * METERS_PER_DEGREE),
  ];
}

function createPosition(offset) {
  const { lat, lng } = createPoint(offset);
  return [lng, lat];
}

export function createRoadFeature(offsets, properties) {
  return createFeature('LineString', offsets.map(createPosition), {
    highway: 'residential',
    ...properties,
  });
}

export function createPlace(name, category, offset = [0, 0], aliases = undefined) {
  return createFeature('Point', createPosition(offset), { name, category, aliases });
}
