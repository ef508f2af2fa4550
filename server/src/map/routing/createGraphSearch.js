import FlatQueue from 'flatqueue';
import { createHeuristic } from './createHeuristic.js';

const NO_EDGE = -1;

/**
 * A main network node at which a search may start or end, with the cost in meters of doing so.
 *
 * @typedef {{ node: number, cost: number }} Terminal
 */

/**
 * Creates an A* search over the graph's nodes. Searches are synchronous, so they share buffers.
 *
 * @param {import('./roadGraph.js').RoadGraph} graph
 */
export function createGraphSearch(graph) {
  const { edges, adjacency } = graph;
  const { nodeCount, firstArcs, targetNodes, edgeIndexes, lengthsMeters } = adjacency;
  const { setTargets, estimateCost } = createHeuristic(graph);

  const costs = new Float64Array(nodeCount);
  const isSettled = new Uint8Array(nodeCount);
  const incomingEdges = new Int32Array(nodeCount);
  const targetCosts = new Float64Array(nodeCount);
  // A search pushes at most once per arc and once per source, and a road point gives two sources.
  const queue = new FlatQueue(targetNodes.length + graph.points.lats.length * 2);

  function relaxNode(node, cost, edgeIndex) {
    if (cost >= costs[node]) return;
    costs[node] = cost;
    incomingEdges[node] = edgeIndex;
    queue.push(node, cost + estimateCost(node));
  }

  function traceSteps(lastNode) {
    const steps = [];
    let node = lastNode;
    while (incomingEdges[node] !== NO_EDGE) {
      const edgeIndex = incomingEdges[node];
      const isForward = edges.toNodes[edgeIndex] === node;
      steps.push({ edgeIndex, isForward });
      node = isForward ? edges.fromNodes[edgeIndex] : edges.toNodes[edgeIndex];
    }
    return { firstNode: node, steps: steps.reverse() };
  }

  /**
   * Finds the cheapest path from any source to any target, terminal costs included.
   *
   * @param {object} query
   * @param {Terminal[]} query.sources
   * @param {Terminal[]} query.targets
   * @param {number} query.costLimit Only a path cheaper than this is returned.
   * @returns {{ source: Terminal, target: Terminal, steps: { edgeIndex: number, isForward: boolean }[] } | undefined}
   */
  function findCheapestPath({ sources, targets, costLimit }) {
    setTargets(targets);
    costs.fill(Infinity);
    isSettled.fill(0);
    targetCosts.fill(Infinity);
    queue.clear();
    for (const { node, cost } of targets) targetCosts[node] = Math.min(targetCosts[node], cost);
    for (const { node, cost } of sources) relaxNode(node, cost, NO_EDGE);

    let bestNode;
    let bestCost = costLimit;
    while (queue.length > 0 && queue.peekValue() < bestCost) {
      const node = queue.pop();
      if (isSettled[node]) continue;
      isSettled[node] = 1;

      if (costs[node] + targetCosts[node] < bestCost) {
        bestNode = node;
        bestCost = costs[node] + targetCosts[node];
      }
      for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc++) {
        relaxNode(targetNodes[arc], costs[node] + lengthsMeters[arc], edgeIndexes[arc]);
      }
    }
    if (bestNode === undefined) return undefined;

    const { firstNode, steps } = traceSteps(bestNode);
    return {
      source: sources.find(({ node, cost }) => node === firstNode && cost === costs[node]),
      target: targets.find(({ node, cost }) => node === bestNode && cost === targetCosts[node]),
      steps,
    };
  }

  return { findCheapestPath };
}
