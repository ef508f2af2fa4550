import { calculateDistanceMeters } from '../geometry.js';

export const NO_NODE = -1;

/**
 * The coordinates of all roads, concatenated in road order into parallel arrays.
 *
 * @typedef {object} RoadPoints
 * @property {Float64Array} lats
 * @property {Float64Array} lngs
 * @property {Float64Array} offsetsMeters Distance along the road from its first point.
 */

/** @returns {RoadPoints} */
export function flattenRoadPoints(roads) {
  const pointCount = roads.reduce((sum, road) => sum + road.geometry.coordinates.length, 0);
  const points = {
    lats: new Float64Array(pointCount),
    lngs: new Float64Array(pointCount),
    offsetsMeters: new Float64Array(pointCount),
  };

  for (const { road, firstPoint } of iterateRoadRanges(roads)) {
    road.geometry.coordinates.forEach(([lng, lat], coordinateIndex) => {
      const pointIndex = firstPoint + coordinateIndex;
      points.lats[pointIndex] = lat;
      points.lngs[pointIndex] = lng;
      if (coordinateIndex === 0) return;
      points.offsetsMeters[pointIndex] =
        points.offsetsMeters[pointIndex - 1] +
        calculateDistanceMeters(getPoint(points, pointIndex - 1), { lat, lng });
    });
  }
  return points;
}

/** Yields each road with the inclusive range of its indexes in RoadPoints. */
export function* iterateRoadRanges(roads) {
  let firstPoint = 0;
  for (const road of roads) {
    const lastPoint = firstPoint + road.geometry.coordinates.length - 1;
    yield { road, firstPoint, lastPoint };
    firstPoint = lastPoint + 1;
  }
}

export function getPoint(points, pointIndex) {
  return { lat: points.lats[pointIndex], lng: points.lngs[pointIndex] };
}

/**
 * Numbers the graph nodes: every road end, and every coordinate that occurs more than once.
 *
 * @returns {{ nodeByPoint: Int32Array, pointByNode: Uint32Array }} `nodeByPoint` is NO_NODE for a
 *   point that only shapes its road.
 */
export function assignNodes(roads, { lats, lngs }) {
  const isRoadEnd = new Uint8Array(lats.length);
  for (const { firstPoint, lastPoint } of iterateRoadRanges(roads)) {
    isRoadEnd[firstPoint] = 1;
    isRoadEnd[lastPoint] = 1;
  }

  // Sorting makes equal coordinates adjacent without allocating a Map key for each point.
  const comparePoints = (first, second) => lngs[first] - lngs[second] || lats[first] - lats[second];
  const sortedPoints = Uint32Array.from(lats.keys()).sort(comparePoints);

  const nodeByPoint = new Int32Array(lats.length).fill(NO_NODE);
  const pointByNode = [];
  for (let start = 0, end = 0; start < sortedPoints.length; start = end) {
    const pointIndex = sortedPoints[start];
    end = start + 1;
    while (end < sortedPoints.length && comparePoints(pointIndex, sortedPoints[end]) === 0) end++;

    if (end - start > 1 || isRoadEnd[pointIndex]) {
      for (let rank = start; rank < end; rank++)
        nodeByPoint[sortedPoints[rank]] = pointByNode.length;
      pointByNode.push(pointIndex);
    }
  }
  return { nodeByPoint, pointByNode: Uint32Array.from(pointByNode) };
}
