import FlatQueue from 'flatqueue';
import { buildReverseAdjacency } from './adjacency.js';

const ANCHOR_COUNT = 8;

/**
 * Creates the ALT heuristic for A* (Goldberg and Harrelson), whose "landmarks" are called anchors
 * here. The road distances from and to a few anchors at the edge of the city give each node a list
 * of potentials. By the triangle inequality, for each potential `p`, driving from `node` to
 * `target` takes at least `p(target) - p(node)` meters. Unlike the straight line, that bound
 * includes the detours that canals, railways and one-way roads impose.
 *
 * @param {import('./roadGraph.js').RoadGraph} graph
 */
export function createHeuristic(graph) {
  const { adjacency, edges } = graph;
  const reverseAdjacency = buildReverseAdjacency(adjacency.nodeCount, edges);
  const potentialCount = ANCHOR_COUNT * 2;

  // One row per node keeps its potentials in one cache line. Rounding costs only millimeters.
  const potentials = new Float32Array(adjacency.nodeCount * potentialCount);
  selectAnchors(graph).forEach((anchor, anchorIndex) => {
    const distancesFromAnchor = calculateDistances(adjacency, anchor);
    const distancesToAnchor = calculateDistances(reverseAdjacency, anchor);
    for (let node = 0; node < adjacency.nodeCount; node++) {
      const offset = node * potentialCount + anchorIndex * 2;
      potentials[offset] = distancesFromAnchor[node];
      potentials[offset + 1] = -distancesToAnchor[node];
    }
  });

  const targetPotentials = new Float64Array(potentialCount);

  /** @param {import('./createGraphSearch.js').Terminal[]} targets */
  function setTargets(targets) {
    for (let column = 0; column < potentialCount; column++) {
      targetPotentials[column] = Math.min(
        ...targets.map(({ node, cost }) => potentials[node * potentialCount + column] + cost),
      );
    }
  }

  /** Returns a lower bound of the cost from `node` to the cheapest of the current targets. */
  function estimateCost(node) {
    let estimate = 0;
    for (let column = 0; column < potentialCount; column++) {
      const bound = targetPotentials[column] - potentials[node * potentialCount + column];
      if (bound > estimate) estimate = bound;
    }
    return estimate;
  }

  return { setTargets, estimateCost };
}

/** Returns the outermost node of the main network in each of ANCHOR_COUNT compass directions. */
function selectAnchors({ points, pointByNode, mainNodes }) {
  return Array.from({ length: ANCHOR_COUNT }, (_, anchorIndex) => {
    const bearing = (2 * Math.PI * anchorIndex) / ANCHOR_COUNT;
    const [eastward, northward] = [Math.sin(bearing), Math.cos(bearing)];
    const getExtent = (node) =>
      points.lngs[pointByNode[node]] * eastward + points.lats[pointByNode[node]] * northward;
    return mainNodes.reduce((best, node) => (getExtent(node) > getExtent(best) ? node : best));
  });
}

/** Returns the distance in meters from `sourceNode` to every node (Dijkstra's algorithm). */
function calculateDistances({ nodeCount, firstArcs, targetNodes, lengthsMeters }, sourceNode) {
  const distances = new Float64Array(nodeCount).fill(Infinity);
  const queue = new FlatQueue(targetNodes.length + 1);
  distances[sourceNode] = 0;
  queue.push(sourceNode, 0);

  while (queue.length > 0) {
    const node = queue.pop();
    for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc++) {
      const distance = distances[node] + lengthsMeters[arc];
      if (distance < distances[targetNodes[arc]]) {
        distances[targetNodes[arc]] = distance;
        queue.push(targetNodes[arc], distance);
      }
    }
  }
  return distances;
}
