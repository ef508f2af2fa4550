/**
 * Directed arcs in compressed sparse row form. The arcs that leave node `n` have the indexes from
 * `firstArcs[n]` up to, and excluding, `firstArcs[n + 1]`.
 *
 * @typedef {object} Adjacency
 * @property {number} nodeCount
 * @property {Uint32Array} firstArcs
 * @property {Uint32Array} targetNodes
 * @property {Uint32Array} edgeIndexes
 * @property {Float64Array} lengthsMeters
 */

/**
 * Creates one arc for each one-way edge and two for each two-way edge.
 *
 * @param {number} nodeCount
 * @param {import('./roadGraph.js').Edges} edges
 * @returns {Adjacency}
 */
export function buildAdjacency(nodeCount, edges) {
  const firstArcs = new Uint32Array(nodeCount + 1);
  forEachArc(edges, (sourceNode) => firstArcs[sourceNode + 1]++);
  for (let node = 0; node < nodeCount; node++) firstArcs[node + 1] += firstArcs[node];

  const arcCount = firstArcs[nodeCount];
  const targetNodes = new Uint32Array(arcCount);
  const edgeIndexes = new Uint32Array(arcCount);
  const lengthsMeters = new Float64Array(arcCount);
  const nextFreeArcs = firstArcs.slice();
  forEachArc(edges, (sourceNode, targetNode, edgeIndex) => {
    const arc = nextFreeArcs[sourceNode]++;
    targetNodes[arc] = targetNode;
    edgeIndexes[arc] = edgeIndex;
    lengthsMeters[arc] = edges.lengthsMeters[edgeIndex];
  });

  return { nodeCount, firstArcs, targetNodes, edgeIndexes, lengthsMeters };
}

/** Like buildAdjacency, with every arc pointing against the direction of travel. */
export function buildReverseAdjacency(nodeCount, edges) {
  return buildAdjacency(nodeCount, {
    ...edges,
    fromNodes: edges.toNodes,
    toNodes: edges.fromNodes,
  });
}

/** Calls `visitArc(sourceNode, targetNode, edgeIndex)` for each permitted direction of each edge. */
export function forEachArc({ fromNodes, toNodes, isOneWay }, visitArc) {
  fromNodes.forEach((fromNode, edgeIndex) => {
    visitArc(fromNode, toNodes[edgeIndex], edgeIndex);
    if (!isOneWay[edgeIndex]) visitArc(toNodes[edgeIndex], fromNode, edgeIndex);
  });
}
