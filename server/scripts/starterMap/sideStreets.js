import {
  calculateDistanceToCell,
  findAxes,
  findChords,
  measureAxis,
  measureChord,
  splitCell,
} from './cells.js';
import { calculateSignedArea, isInsideRing } from './plane.js';

// Areas are in square meters.
const FARMLAND_AREA = 2_500_000;
const NEIGHBORHOOD_AREA = 130_000;
const TERTIARY_SPLIT_AREA = 420_000;
const NAMED_PARK_AREA = 380_000;
const SMALL_PARK_AREA = 22_000;
const SMALL_PARK_PROBABILITY = 0.13;
const MAX_SPLIT_SKEW_RADIANS = 0.16;
const BLOCK_WIDTH_METERS = { min: 48, max: 74 };
const BLOCK_LENGTH_METERS = { min: 85, max: 135 };
const MIN_STREET_METERS = 45;
// Blocks grow with distance from the origin, which keeps the map under 1 MB.
const FULL_DETAIL_RADIUS_METERS = 2400;
const MAX_BLOCK_SCALE = 2.2;

/**
 * Subdivides a cell recursively into neighborhoods, and fills each with a street grid.
 * @param {number[][]} cell
 * @param {{ settlements: object[], parkPoints: number[][], getRandom: Function }} context
 * @returns {({ street: object } | { park: number[][] })[]}
 */
export function fillCell(cell, context) {
  const { settlements, parkPoints, getRandom } = context;
  const area = calculateSignedArea(cell);
  const scale = calculateBlockScale(cell);
  if (area < NAMED_PARK_AREA * scale && parkPoints.some((point) => isInsideRing(point, cell))) {
    return [{ park: cell }];
  }

  const isBuiltUp = settlements.some(
    ({ point, radiusMeters }) => calculateDistanceToCell(point, cell) < radiusMeters,
  );
  if (!isBuiltUp) return area > FARMLAND_AREA ? fillHalves(cell, 'unclassified', context) : [];

  if (area > TERTIARY_SPLIT_AREA * scale ** 2) return fillHalves(cell, 'tertiary', context);
  if (area > NEIGHBORHOOD_AREA * scale ** 2) return fillHalves(cell, 'residential', context);
  return getRandom(0, 1) < SMALL_PARK_PROBABILITY
    ? fillAroundPark(cell, scale, getRandom)
    : fillWithGrid(cell, scale, getRandom);
}

function calculateBlockScale(cell) {
  const scale = calculateDistanceToCell([0, 0], cell) / FULL_DETAIL_RADIUS_METERS;
  return Math.min(MAX_BLOCK_SCALE, Math.max(1, scale));
}

function createStreet(chord, highway) {
  return { street: { properties: { highway }, points: chord.map(({ point }) => point) } };
}

function bisectCell(cell, getRandom) {
  const skew = getRandom(-MAX_SPLIT_SKEW_RADIANS, MAX_SPLIT_SKEW_RADIANS);
  const axis = measureAxis(cell, findAxes(cell)[0].angle + skew);
  const [chord] = findChords(cell, axis, getRandom(0.38, 0.62)).sort(
    (a, b) => measureChord(b) - measureChord(a),
  );
  return { chord, halves: splitCell(cell, chord) };
}

function fillHalves(cell, highway, context) {
  const { chord, halves } = bisectCell(cell, context.getRandom);
  return [createStreet(chord, highway), ...halves.flatMap((half) => fillCell(half, context))];
}

function fillAroundPark(cell, scale, getRandom) {
  if (calculateSignedArea(cell) < SMALL_PARK_AREA * scale) return [{ park: cell }];
  const { chord, halves } = bisectCell(cell, getRandom);
  return [
    createStreet(chord, 'residential'),
    ...fillWithGrid(halves[0], scale, getRandom),
    ...fillAroundPark(halves[1], scale, getRandom),
  ];
}

function fillWithGrid(cell, scale, getRandom) {
  const createParallelStreets = (axis, { min, max }) => {
    const blockCount = Math.round(axis.length / (getRandom(min, max) * scale));
    return Array.from({ length: blockCount - 1 }, (_, index) => index + 1 + getRandom(-0.2, 0.2))
      .flatMap((position) => findChords(cell, axis, position / blockCount))
      .filter((chord) => measureChord(chord) > MIN_STREET_METERS)
      .map((chord) => createStreet(chord, 'residential'));
  };
  const [longAxis, shortAxis] = findAxes(cell);
  return [
    ...createParallelStreets(shortAxis, BLOCK_WIDTH_METERS),
    ...createParallelStreets(longAxis, BLOCK_LENGTH_METERS),
  ];
}
