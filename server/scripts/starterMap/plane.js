// Planar geometry on `[x, y]` points, in meters east and north of ORIGIN.
import { convertToRadians, METERS_PER_DEGREE } from '../../src/map/geometry.js';

const ORIGIN = { lat: 31.21, lng: 29.935 };
const METERS_PER_LNG_DEGREE = METERS_PER_DEGREE * Math.cos(convertToRadians(ORIGIN.lat));
const COORDINATE_DECIMALS = 5;
const CURVE_STEP_METERS = 110;
const MAX_CURVE_STEPS = 8;

export function projectCoordinate([lng, lat]) {
  return [(lng - ORIGIN.lng) * METERS_PER_LNG_DEGREE, (lat - ORIGIN.lat) * METERS_PER_DEGREE];
}

export function unprojectPoint([x, y]) {
  return [ORIGIN.lng + x / METERS_PER_LNG_DEGREE, ORIGIN.lat + y / METERS_PER_DEGREE].map(
    (degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)),
  );
}

/** Parses whitespace-separated `lng,lat` pairs into points. */
export function parsePath(text) {
  return text.split(/\s+/).map((pair) => projectCoordinate(pair.split(',').map(Number)));
}

export function calculateDistance(from, to) {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from, to, fraction) {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns the signed position of `point` along the axis that points at `angle` radians. */
export function projectOnAxis([x, y], angle) {
  return x * Math.cos(angle) + y * Math.sin(angle);
}

export function listSegments(points) {
  return points.slice(1).map((point, index) => [points[index], point]);
}

export function closeRing(ring) {
  return [...ring, ring[0]];
}

function findNearestOnSegment(point, [from, to]) {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const dotProduct = (point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY;
  const fraction = dotProduct / (deltaX ** 2 + deltaY ** 2);
  return interpolatePoint(from, to, Math.min(1, Math.max(0, fraction)));
}

export function findNearestOnSegments(point, segments) {
  return segments
    .map((segment) => findNearestOnSegment(point, segment))
    .reduce((nearest, candidate) =>
      calculateDistance(point, candidate) < calculateDistance(point, nearest) ? candidate : nearest,
    );
}

/** Returns the ring's area: positive when counterclockwise, negative when clockwise. */
export function calculateSignedArea(ring) {
  return listSegments(closeRing(ring)).reduce(
    (area, [from, to]) => area + (from[0] * to[1] - to[0] * from[1]) / 2,
    0,
  );
}

export function isInsideRing([x, y], ring) {
  const crossings = listSegments(closeRing(ring)).filter(
    ([from, to]) =>
      from[1] > y !== to[1] > y &&
      x < interpolatePoint(from, to, (y - from[1]) / (to[1] - from[1]))[0],
  );
  return crossings.length % 2 === 1;
}

/** Returns a smooth curve through every control point, as cubic Bézier spans. */
export function smoothPath(points) {
  const spans = listSegments(points).flatMap(([from, to], index) => {
    const length = calculateDistance(from, to);
    const controlPoints = [
      from,
      movePoint(from, [points[index - 1] ?? from, to], length / 3),
      movePoint(to, [points[index + 2] ?? to, from], length / 3),
      to,
    ];
    const stepCount = Math.min(MAX_CURVE_STEPS, Math.ceil(length / CURVE_STEP_METERS));
    return Array.from({ length: stepCount }, (_, step) =>
      evaluateBezier(controlPoints, step / stepCount),
    );
  });
  return [...spans, points.at(-1)];
}

function movePoint([x, y], [from, to], distance) {
  const scale = distance / calculateDistance(from, to);
  return [x + (to[0] - from[0]) * scale, y + (to[1] - from[1]) * scale];
}

function evaluateBezier(points, fraction) {
  if (points.length === 1) return points[0];
  const reduced = listSegments(points).map(([from, to]) => interpolatePoint(from, to, fraction));
  return evaluateBezier(reduced, fraction);
}
