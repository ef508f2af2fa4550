// A cell is a counterclockwise ring of points with a road along each edge.
import {
  calculateDistance,
  closeRing,
  findNearestOnSegments,
  interpolatePoint,
  isInsideRing,
  listSegments,
  projectOnAxis,
} from './plane.js';

/** Returns the two perpendicular axes that best match the cell's edges, the longer one first. */
export function findAxes(cell) {
  // Multiplying an angle by 4 makes parallel and perpendicular edges count as one direction.
  let [sineSum, cosineSum] = [0, 0];
  for (const [from, to] of listSegments(closeRing(cell))) {
    const edgeAngle = Math.atan2(to[1] - from[1], to[0] - from[0]);
    sineSum += calculateDistance(from, to) * Math.sin(4 * edgeAngle);
    cosineSum += calculateDistance(from, to) * Math.cos(4 * edgeAngle);
  }
  const meanAngle = Math.atan2(sineSum, cosineSum) / 4;
  return [meanAngle, meanAngle + Math.PI / 2]
    .map((angle) => measureAxis(cell, angle))
    .sort((a, b) => b.length - a.length);
}

export function measureAxis(cell, angle) {
  const positions = cell.map((point) => projectOnAxis(point, angle));
  const start = Math.min(...positions);
  return { angle, start, length: Math.max(...positions) - start };
}

/**
 * Returns the chords that cross the cell perpendicular to `axis`, at `fraction` of its length.
 * Each chord is a pair of `{ point, edgeIndex }`.
 */
export function findChords(cell, axis, fraction) {
  const position = axis.start + axis.length * fraction;
  const getCrossPosition = ({ point }) => projectOnAxis(point, axis.angle + Math.PI / 2);
  const crossings = listSegments(closeRing(cell))
    .flatMap((edge, edgeIndex) => {
      const [from, to] = edge.map((point) => projectOnAxis(point, axis.angle) - position);
      if (from > 0 === to > 0) return [];
      return [{ point: interpolatePoint(...edge, from / (from - to)), edgeIndex }];
    })
    .sort((a, b) => getCrossPosition(a) - getCrossPosition(b));
  return listSegments(crossings).filter((_, index) => index % 2 === 0);
}

export function measureChord([from, to]) {
  return calculateDistance(from.point, to.point);
}

export function splitCell(cell, chord) {
  const [first, second] = chord.toSorted((a, b) => a.edgeIndex - b.edgeIndex);
  return [
    [first.point, ...cell.slice(first.edgeIndex + 1, second.edgeIndex + 1), second.point],
    [
      second.point,
      ...cell.slice(second.edgeIndex + 1),
      ...cell.slice(0, first.edgeIndex + 1),
      first.point,
    ],
  ];
}

/** Returns the distance from `point` to the cell, which is 0 inside it. */
export function calculateDistanceToCell(point, cell) {
  if (isInsideRing(point, cell)) return 0;
  return calculateDistance(point, findNearestOnSegments(point, listSegments(closeRing(cell))));
}
