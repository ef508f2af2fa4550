import { createFeature } from '../../src/map/import/createFeature.js';
import { COASTLINE, GARDENS, LAKES, SEA_CORNERS } from './areas.js';
import { MAIN_ROADS, ROUNDABOUTS } from './mainRoads.js';
import { findFaces, insertJunctions, removeSegments, selectConnectedRoads } from './network.js';
import { readLandmarks, readSettlements } from './places.js';
import {
  calculateDistance,
  closeRing,
  findNearestOnSegments,
  interpolatePoint,
  isInsideRing,
  listSegments,
  parsePath,
  smoothPath,
  unprojectPoint,
} from './plane.js';
import { fillCell } from './sideStreets.js';

const CREDIT = 'خريطة تقريبية للإسكندرية من إعداد نموذج ذكاء اصطناعي، وشوارعها الجانبية مولّدة آليًا';
const RANDOM_SEED = 2027;
const SNAP_DISTANCE_METERS = 200;
const ROUNDABOUT_POINT_COUNT = 20;
// Removing some segments turns crossroads into T-junctions and merges blocks.
const STREET_GAP_PROBABILITY = 0.06;

/** Returns a seeded `getRandom(min, max)`: the Park–Miller generator. */
function createRandomGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

function snapToRoads(point, roads) {
  if (roads.length === 0) return point;
  const nearest = findNearestOnSegments(
    point,
    roads.flatMap((road) => listSegments(road.points)),
  );
  return calculateDistance(point, nearest) < SNAP_DISTANCE_METERS ? nearest : point;
}

function buildMainRoads() {
  const roads = [];
  for (const { properties, path } of MAIN_ROADS) {
    const points = parsePath(path);
    const [start, end] = [points[0], points.at(-1)].map((point) => snapToRoads(point, roads));
    roads.push({ properties, points: smoothPath([start, ...points.slice(1, -1), end]) });
  }
  return roads;
}

function buildRoundabout({ name, center, radiusMeters }) {
  const [[x, y]] = parsePath(center);
  const ring = Array.from({ length: ROUNDABOUT_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ROUNDABOUT_POINT_COUNT;
    return [x + radiusMeters * Math.cos(angle), y + radiusMeters * Math.sin(angle)];
  });
  return { properties: { highway: 'primary', name, oneway: true }, points: closeRing(ring) };
}

function isSegmentInside(segment, rings, fractions) {
  return fractions.some((fraction) =>
    rings.some((ring) => isInsideRing(interpolatePoint(...segment, fraction), ring)),
  );
}

function connectRoads({ roads, roundabouts, lakes, getRandom }) {
  const islands = roundabouts.map(({ points }) => points);
  const shouldRemove = (segment, { properties }) =>
    (!properties.oneway && isSegmentInside(segment, islands, [0.5])) ||
    isSegmentInside(segment, lakes, [0, 0.25, 0.5, 0.75, 1]) ||
    (properties.highway === 'residential' && getRandom(0, 1) < STREET_GAP_PROBABILITY);
  return selectConnectedRoads(
    removeSegments(insertJunctions([...roads, ...roundabouts]), shouldRemove),
  );
}

function findGardenBlocks(roads) {
  const points = parsePath(GARDENS);
  return findFaces(roads).filter((block) => points.some((point) => isInsideRing(point, block)));
}

/** Unprojects a path, without the repeated coordinates that rounding produces. */
function unprojectPath(points) {
  return points
    .map(unprojectPoint)
    .filter((coordinate, index, all) => coordinate.join() !== all[index - 1]?.join());
}

function createAreaFeatures(kind, rings) {
  return rings.map((ring) => createFeature('Polygon', [unprojectPath(ring)], { kind }));
}

/** Returns the starter map's credit and GeoJSON features. Every call gives the same result. */
export function buildStarterMap() {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const settlements = readSettlements();
  const landmarks = readLandmarks();
  const parkPoints = landmarks
    .filter(({ properties }) => properties.category === 'park')
    .map(({ point }) => point);
  const sea = closeRing([...smoothPath(parsePath(COASTLINE)), ...parsePath(SEA_CORNERS)]);
  const lakes = LAKES.map((path) => smoothPath(parsePath(path)));

  const mainRoads = buildMainRoads();
  const roundabouts = ROUNDABOUTS.map(buildRoundabout);
  const contents = findFaces(insertJunctions(mainRoads)).flatMap((face) =>
    fillCell(face, { settlements, parkPoints, getRandom }),
  );
  const streets = contents.filter(({ street }) => street).map(({ street }) => street);
  const roads = connectRoads({ roads: [...mainRoads, ...streets], roundabouts, lakes, getRandom });
  const parks = contents.filter(({ park }) => park).map(({ park }) => park);

  return {
    credit: CREDIT,
    roads: roads
      .map(({ properties, points }) =>
        createFeature('LineString', unprojectPath(points), properties),
      )
      .filter(({ geometry }) => geometry.coordinates.length > 1),
    places: [...settlements, ...landmarks].map(({ properties, point }) =>
      createFeature('Point', unprojectPoint(point), properties),
    ),
    areas: [
      // dev/previewMapRoutes.js reads the first area as the sea.
      ...createAreaFeatures('water', [sea, ...lakes]),
      ...createAreaFeatures('park', [...parks, ...findGardenBlocks(roads)].map(closeRing)),
      ...createAreaFeatures(
        'park',
        roundabouts.map(({ points }) => points),
      ),
    ],
  };
}
