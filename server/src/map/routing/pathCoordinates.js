import { getPoint } from './roadPoints.js';

/** Returns the points from the source's snap, along each step's edge, to the target's snap. */
export function listPathCoordinates({ points, edges }, { source, steps, target }) {
  const coordinates = [source.snap.point];
  appendRange(coordinates, points, getTerminalRange(edges, source), source.isEdgeEnd);
  for (const { edgeIndex, isForward } of steps) {
    const range = { first: edges.firstPoints[edgeIndex], last: edges.lastPoints[edgeIndex] };
    appendRange(coordinates, points, range, isForward);
  }
  appendRange(coordinates, points, getTerminalRange(edges, target), !target.isEdgeEnd);
  appendPoint(coordinates, target.snap.point);
  return coordinates;
}

/** Returns the points between two snaps on the same edge. */
export function listSingleEdgeCoordinates({ points }, { start, end }) {
  const coordinates = [start.point];
  const range = {
    first: Math.min(start.pointIndex, end.pointIndex) + 1,
    last: Math.max(start.pointIndex, end.pointIndex),
  };
  appendRange(coordinates, points, range, start.pointIndex <= end.pointIndex);
  appendPoint(coordinates, end.point);
  return coordinates;
}

/** Returns the inclusive range of road points between a terminal's snap and its node. */
function getTerminalRange(edges, { snap, isEdgeEnd }) {
  return isEdgeEnd
    ? { first: snap.pointIndex + 1, last: edges.lastPoints[snap.edgeIndex] }
    : { first: edges.firstPoints[snap.edgeIndex], last: snap.pointIndex };
}

function appendRange(coordinates, points, { first, last }, isAscending) {
  for (let offset = 0; offset <= last - first; offset++) {
    appendPoint(coordinates, getPoint(points, isAscending ? first + offset : last - offset));
  }
}

function appendPoint(coordinates, point) {
  const previous = coordinates.at(-1);
  if (point.lat !== previous.lat || point.lng !== previous.lng) coordinates.push(point);
}
