// Graph operations on roads of the form `{ properties, points }`.
import Flatbush from 'flatbush';
import { calculateDistance, calculateSignedArea, interpolatePoint, listSegments } from './plane.js';

// Absorbs floating-point error where one road ends exactly on another.
const FRACTION_TOLERANCE = 1e-6;

function getNodeKey(point) {
  return point.map((meters) => Math.round(meters * 100)).join();
}

function findIntersection([a, b], [c, d]) {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (Math.abs(determinant) < FRACTION_TOLERANCE) return null;
  const fractions = [
    ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant,
    ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant,
  ];
  const isOnBoth = fractions.every(
    (fraction) => fraction > -FRACTION_TOLERANCE && fraction < 1 + FRACTION_TOLERANCE,
  );
  return isOnBoth ? interpolatePoint(a, b, fractions[0]) : null;
}

function getPaddedBounds([from, to]) {
  return [
    Math.min(from[0], to[0]) - 1,
    Math.min(from[1], to[1]) - 1,
    Math.max(from[0], to[0]) + 1,
    Math.max(from[1], to[1]) + 1,
  ];
}

/** Returns the roads with a shared point wherever two of them cross or touch. */
export function insertJunctions(roads) {
  const segments = roads.flatMap((road) => listSegments(road.points));
  const spatialIndex = new Flatbush(segments.length);
  for (const segment of segments) spatialIndex.add(...getPaddedBounds(segment));
  spatialIndex.finish();

  const findJunctions = (segment) =>
    spatialIndex
      .search(...getPaddedBounds(segment))
      .map((segmentIndex) => findIntersection(segment, segments[segmentIndex]))
      .filter(Boolean)
      .sort((a, b) => calculateDistance(segment[0], a) - calculateDistance(segment[0], b));

  return roads.map((road) => ({
    ...road,
    points: listSegments(road.points)
      .flatMap((segment) => [segment[0], ...findJunctions(segment), segment[1]])
      .filter((point, index, all) => !index || getNodeKey(point) !== getNodeKey(all[index - 1])),
  }));
}

function buildNodes(roads) {
  const nodes = new Map();
  const getNode = (point) => {
    const key = getNodeKey(point);
    if (!nodes.has(key)) nodes.set(key, { key, point, neighbors: [] });
    return nodes.get(key);
  };
  for (const segment of roads.flatMap((road) => listSegments(road.points))) {
    const [from, to] = segment.map(getNode);
    from.neighbors.push(to);
    to.neighbors.push(from);
  }
  return [...nodes.values()];
}

/** Returns the counterclockwise rings that the roads enclose. The roads need their junctions. */
export function findFaces(roads) {
  const nodes = buildNodes(roads);
  for (const { point, neighbors } of nodes) {
    const getAngle = (node) => Math.atan2(node.point[1] - point[1], node.point[0] - point[0]);
    neighbors.sort((a, b) => getAngle(a) - getAngle(b));
  }

  const visitedEdges = new Set();
  const traceRing = (start, next) => {
    const ring = [];
    let [from, to] = [start, next];
    while (!visitedEdges.has(`${from.key} ${to.key}`)) {
      visitedEdges.add(`${from.key} ${to.key}`);
      ring.push(from.point);
      [from, to] = [to, to.neighbors.at(to.neighbors.indexOf(from) - 1)];
    }
    return ring;
  };

  return nodes
    .flatMap((node) => node.neighbors.map((neighbor) => traceRing(node, neighbor)))
    .filter((ring) => ring.length > 2 && calculateSignedArea(ring) > 0);
}

/** Splits the roads around every segment for which `shouldRemove(segment, road)` is true. */
export function removeSegments(roads, shouldRemove) {
  return roads.flatMap((road) => {
    const parts = [[road.points[0]]];
    for (const segment of listSegments(road.points)) {
      if (shouldRemove(segment, road)) parts.push([]);
      parts.at(-1).push(segment[1]);
    }
    return parts.filter((points) => points.length > 1).map((points) => ({ ...road, points }));
  });
}

/** Returns the roads that are connected to the first one. */
export function selectConnectedRoads(roads) {
  const reachedNodes = new Set([buildNodes(roads)[0]]);
  for (const node of reachedNodes) {
    for (const neighbor of node.neighbors) reachedNodes.add(neighbor);
  }
  const reachedKeys = new Set([...reachedNodes].map((node) => node.key));
  return roads.filter((road) => reachedKeys.has(getNodeKey(road.points[0])));
}
