import Flatbush from 'flatbush';
import { getPoint } from './roadPoints.js';

const MAX_SNAP_DISTANCE_METERS = 500;
const SNAP_TOLERANCE_METERS = 15;
const PROBE_SEGMENT_COUNT = 4;

/**
 * A position on an edge of the road graph.
 *
 * @typedef {object} Snap
 * @property {number} edgeIndex
 * @property {number} pointIndex The position lies between this road point and the next one.
 * @property {number} offsetMeters Distance along the edge from its first point.
 * @property {{ lat: number, lng: number }} point
 * @property {number} pinDistanceMeters Straight-line distance from the pin.
 */

/** @param {import('./roadGraph.js').RoadGraph} graph */
export function createSnapper(graph) {
  const { points, edges, adjacency, mainNodes, projectPoint } = graph;
  const { spatialIndex, edgeBySegment, pointBySegment } = indexSegments(graph);

  const isMainNode = new Uint8Array(adjacency.nodeCount);
  for (const node of mainNodes) isMainNode[node] = 1;

  function isMainSegment(segmentIndex) {
    const edgeIndex = edgeBySegment[segmentIndex];
    return isMainNode[edges.fromNodes[edgeIndex]] && isMainNode[edges.toNodes[edgeIndex]];
  }

  function snapToSegment(projectedPin, segmentIndex) {
    const edgeIndex = edgeBySegment[segmentIndex];
    const pointIndex = pointBySegment[segmentIndex];
    const start = getPoint(points, pointIndex);
    const end = getPoint(points, pointIndex + 1);
    const fraction = findNearestFraction(projectedPin, projectPoint(start), projectPoint(end));
    const point = {
      lat: interpolateValue(start.lat, end.lat, fraction),
      lng: interpolateValue(start.lng, end.lng, fraction),
    };

    const { offsetsMeters } = points;
    const offsetMeters =
      interpolateValue(offsetsMeters[pointIndex], offsetsMeters[pointIndex + 1], fraction) -
      offsetsMeters[edges.firstPoints[edgeIndex]];
    const { x, y } = projectPoint(point);
    const pinDistanceMeters = Math.hypot(x - projectedPin.x, y - projectedPin.y);
    return { edgeIndex, pointIndex, offsetMeters, point, pinDistanceMeters };
  }

  /**
   * Returns the nearest position on the main network, then the nearest position on each segment
   * that is at most SNAP_TOLERANCE_METERS farther. Empty beyond MAX_SNAP_DISTANCE_METERS.
   *
   * @returns {Snap[]}
   */
  function snapPin(pin) {
    const projectedPin = projectPoint(pin);
    const { x, y } = projectedPin;
    const snapToSegments = (segmentIndexes) =>
      segmentIndexes
        .map((segmentIndex) => snapToSegment(projectedPin, segmentIndex))
        .sort((first, second) => first.pinDistanceMeters - second.pinDistanceMeters);

    // The index ranks bounding boxes, not segments, so its neighbors only bound the search radius.
    const [probe] = snapToSegments(
      spatialIndex.neighbors(x, y, PROBE_SEGMENT_COUNT, MAX_SNAP_DISTANCE_METERS, isMainSegment),
    );
    if (!probe) return [];

    const radius =
      Math.min(probe.pinDistanceMeters, MAX_SNAP_DISTANCE_METERS) + SNAP_TOLERANCE_METERS;
    const snaps = snapToSegments(
      spatialIndex.search(x - radius, y - radius, x + radius, y + radius, isMainSegment),
    );
    const nearestMeters = snaps[0].pinDistanceMeters;
    if (nearestMeters > MAX_SNAP_DISTANCE_METERS) return [];
    return snaps.filter((snap) => snap.pinDistanceMeters <= nearestMeters + SNAP_TOLERANCE_METERS);
  }

  return { snapPin };
}

function indexSegments({ points, edges, projectPoint }) {
  const segmentCount = edges.firstPoints.reduce(
    (sum, firstPoint, edgeIndex) => sum + edges.lastPoints[edgeIndex] - firstPoint,
    0,
  );
  const spatialIndex = new Flatbush(segmentCount);
  const edgeBySegment = new Uint32Array(segmentCount);
  const pointBySegment = new Uint32Array(segmentCount);

  edges.firstPoints.forEach((firstPoint, edgeIndex) => {
    for (let pointIndex = firstPoint; pointIndex < edges.lastPoints[edgeIndex]; pointIndex++) {
      const start = projectPoint(getPoint(points, pointIndex));
      const end = projectPoint(getPoint(points, pointIndex + 1));
      const segmentIndex = spatialIndex.add(
        Math.min(start.x, end.x),
        Math.min(start.y, end.y),
        Math.max(start.x, end.x),
        Math.max(start.y, end.y),
      );
      edgeBySegment[segmentIndex] = edgeIndex;
      pointBySegment[segmentIndex] = pointIndex;
    }
  });
  spatialIndex.finish();
  return { spatialIndex, edgeBySegment, pointBySegment };
}

/** Returns where the segment is nearest to `point`: 0 at `start`, 1 at `end`. */
function findNearestFraction(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) return 0;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return Math.min(1, Math.max(0, fraction));
}

function interpolateValue(start, end, fraction) {
  return start + (end - start) * fraction;
}
