import FlatQueue from 'flatqueue';
import { getPoint } from './roadPoints.js';

const NO_EDGE = -1;

/**
 * A node at which a search may start or end, with the cost in meters of doing so.
 *
 * @typedef {{ node: number, cost: number }} Terminal
 */

/**
 * Creates an A* search over the graph's nodes. Searches are synchronous, so they share buffers.
 *
 * @param {import('./roadGraph.js').RoadGraph} graph
 */
export function createGraphSearch({ points, pointByNode, edges, adjacency, projectPoint }) {
  const { nodeCount, firstArcs, targetNodes, edgeIndexes, lengthsMeters } = adjacency;
  const nodeXs = Float64Array.from(pointByNode, (index) => projectPoint(getPoint(points, index)).x);
  const nodeYs = Float64Array.from(pointByNode, (index) => projectPoint(getPoint(points, index)).y);

  const costs = new Float64Array(nodeCount);
  const isSettled = new Uint8Array(nodeCount);
  const incomingEdges = new Int32Array(nodeCount);
  const queue = new FlatQueue();

  function relaxNode(node, cost, edgeIndex, goal) {
    if (cost >= costs[node]) return;
    costs[node] = cost;
    incomingEdges[node] = edgeIndex;
    const deltaX = nodeXs[node] - goal.x;
    const deltaY = nodeYs[node] - goal.y;
    queue.push(node, cost + Math.sqrt(deltaX * deltaX + deltaY * deltaY));
  }

  function tracePath(sources, target) {
    const steps = [];
    let node = target.node;
    while (incomingEdges[node] !== NO_EDGE) {
      const edgeIndex = incomingEdges[node];
      const isForward = edges.toNodes[edgeIndex] === node;
      steps.push({ edgeIndex, isForward });
      node = isForward ? edges.fromNodes[edgeIndex] : edges.toNodes[edgeIndex];
    }
    const source = sources.find(
      (terminal) => terminal.node === node && terminal.cost === costs[node],
    );
    return { source, target, steps: steps.reverse() };
  }

  /**
   * Finds the cheapest path from any source to any target, terminal costs included.
   *
   * @param {object} query
   * @param {Terminal[]} query.sources
   * @param {Terminal[]} query.targets Each cost is at least the node's distance to `destination`.
   * @param {{ lat: number, lng: number }} query.destination The point that the heuristic aims at.
   * @param {number} query.costLimit Only a path cheaper than this is returned.
   * @returns {{ source: Terminal, target: Terminal, steps: { edgeIndex: number, isForward: boolean }[] } | undefined}
   */
  function findCheapestPath({ sources, targets, destination, costLimit }) {
    const goal = projectPoint(destination);
    costs.fill(Infinity);
    isSettled.fill(0);
    queue.clear();
    for (const source of sources) relaxNode(source.node, source.cost, NO_EDGE, goal);

    let bestTarget;
    let bestCost = costLimit;
    while (queue.length > 0 && queue.peekValue() < bestCost) {
      const node = queue.pop();
      if (isSettled[node]) continue;
      isSettled[node] = 1;

      for (const target of targets) {
        if (target.node === node && costs[node] + target.cost < bestCost) {
          bestTarget = target;
          bestCost = costs[node] + target.cost;
        }
      }
      for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc++) {
        relaxNode(targetNodes[arc], costs[node] + lengthsMeters[arc], edgeIndexes[arc], goal);
      }
    }
    return bestTarget && tracePath(sources, bestTarget);
  }

  return { findCheapestPath };
}
