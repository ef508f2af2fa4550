import { convertToRadians, METERS_PER_DEGREE } from '../../../src/map/geometry.js';
import { createFeature } from '../../../src/map/import/createFeature.js';
import { createRouter } from '../../../src/map/routing/createRouter.js';
import { buildRoadGraph } from '../../../src/map/routing/roadGraph.js';

// Test maps are written as offsets: [meters east, meters north] of this origin.
const ORIGIN = { lat: 31.2, lng: 30 };
const METERS_PER_LONGITUDE = METERS_PER_DEGREE * Math.cos(convertToRadians(ORIGIN.lat));

export function createPoint([east, north]) {
  return {
    lat: ORIGIN.lat + north / METERS_PER_DEGREE,
    lng: ORIGIN.lng + east / METERS_PER_LONGITUDE,
  };
}

export function createRoad(...offsets) {
  const positions = offsets.map(createPoint).map(({ lat, lng }) => [lng, lat]);
  return createFeature('LineString', positions, { highway: 'residential' });
}

export function createOneWayRoad(...offsets) {
  return { ...createRoad(...offsets), properties: { highway: 'primary', oneway: true } };
}

/** Routes between two offsets. The result also has its coordinates as rounded `offsets`. */
export function findTestRoute(roads, from, to) {
  const route = createRouter(buildRoadGraph(roads)).findRoute(createPoint(from), createPoint(to));
  const offsets = route.coordinates.map(({ lat, lng }) => [
    Math.round((lng - ORIGIN.lng) * METERS_PER_LONGITUDE),
    Math.round((lat - ORIGIN.lat) * METERS_PER_DEGREE),
  ]);
  return { ...route, offsets };
}
