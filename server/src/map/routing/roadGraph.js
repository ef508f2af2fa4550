import { calculateBounds, convertToRadians, METERS_PER_DEGREE } from '../geometry.js';
import { buildAdjacency, buildReverseAdjacency } from './adjacency.js';
import { findMainComponent } from './findMainComponent.js';
import {
  assignNodes,
  flattenRoadPoints,
  getPoint,
  iterateRoadRanges,
  NO_NODE,
} from './roadPoints.js';

/**
 * An edge is the part of a road between two consecutive nodes. The arrays are parallel.
 *
 * @typedef {object} Edges
 * @property {Uint32Array} firstPoints Index into RoadPoints of the point at `fromNodes`.
 * @property {Uint32Array} lastPoints Index into RoadPoints of the point at `toNodes`.
 * @property {Uint32Array} fromNodes
 * @property {Uint32Array} toNodes
 * @property {Uint8Array} isOneWay 1 when traffic runs only from `fromNodes` to `toNodes`.
 * @property {Float64Array} lengthsMeters
 *
 * @typedef {object} RoadGraph
 * @property {import('./roadPoints.js').RoadPoints} points
 * @property {Uint32Array} pointByNode
 * @property {Edges} edges
 * @property {import('./adjacency.js').Adjacency} adjacency
 * @property {number[]} mainNodes The main network: the largest strongly connected component.
 * @property {(point: { lat: number, lng: number }) => { x: number, y: number }} projectPoint
 */

/**
 * Builds the graph of GeoJSON road features. Its nodes are the junctions and road ends.
 *
 * @returns {RoadGraph}
 */
export function buildRoadGraph(roads) {
  const points = flattenRoadPoints(roads);
  const { nodeByPoint, pointByNode } = assignNodes(roads, points);
  const nodeCount = pointByNode.length;
  const edges = splitRoadsIntoEdges(roads, points, nodeByPoint);
  const adjacency = buildAdjacency(nodeCount, edges);
  const mainNodes = findMainComponent(adjacency, buildReverseAdjacency(nodeCount, edges));
  const projectPoint = createProjection(calculateBounds(roads));
  return { points, pointByNode, edges, adjacency, mainNodes, projectPoint };
}

/** Returns the `{ lat, lng }` of every node of the main network. */
export function listMainJunctions({ points, pointByNode, mainNodes }) {
  return mainNodes.map((node) => getPoint(points, pointByNode[node]));
}

function splitRoadsIntoEdges(roads, { offsetsMeters }, nodeByPoint) {
  const edgeStarts = [];
  const edgeEnds = [];
  const oneWayFlags = [];
  for (const { road, firstPoint, lastPoint } of iterateRoadRanges(roads)) {
    let edgeStart = firstPoint;
    for (let pointIndex = firstPoint + 1; pointIndex <= lastPoint; pointIndex++) {
      if (nodeByPoint[pointIndex] === NO_NODE) continue;
      edgeStarts.push(edgeStart);
      edgeEnds.push(pointIndex);
      oneWayFlags.push(road.properties.oneway ? 1 : 0);
      edgeStart = pointIndex;
    }
  }

  const firstPoints = new Uint32Array(edgeStarts);
  const lastPoints = new Uint32Array(edgeEnds);
  return {
    firstPoints,
    lastPoints,
    fromNodes: firstPoints.map((pointIndex) => nodeByPoint[pointIndex]),
    toNodes: lastPoints.map((pointIndex) => nodeByPoint[pointIndex]),
    isOneWay: new Uint8Array(oneWayFlags),
    lengthsMeters: Float64Array.from(
      firstPoints,
      (firstPoint, edgeIndex) => offsetsMeters[lastPoints[edgeIndex]] - offsetsMeters[firstPoint],
    ),
  };
}

/** Returns an equirectangular projection to meters, which is accurate at the scale of a city. */
function createProjection({ south, north }) {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(convertToRadians((south + north) / 2));
  return ({ lat, lng }) => ({ x: lng * metersPerLongitude, y: lat * METERS_PER_DEGREE });
}
