import { createGraphSearch } from './createGraphSearch.js';
import { createSnapper } from './createSnapper.js';
import { listPathCoordinates, listSingleEdgeCoordinates } from './pathCoordinates.js';

// A snap farther than the nearest one exists to avoid a detour. Weighting its extra distance
// stops it from winning merely because it lies a few meters along the route.
const EXTRA_SNAP_DISTANCE_WEIGHT = 3;

/** @param {import('./roadGraph.js').RoadGraph} graph */
export function createPathFinder(graph) {
  const { edges } = graph;
  const { snapPin } = createSnapper(graph);
  const { findCheapestPath } = createGraphSearch(graph);

  function listWeightedSnaps(pin) {
    const snaps = snapPin(pin);
    return snaps.map((snap) => {
      const extraMeters = snap.pinDistanceMeters - snaps[0].pinDistanceMeters;
      return { snap, cost: extraMeters * EXTRA_SNAP_DISTANCE_WEIGHT };
    });
  }

  function createTerminals({ snap, cost }) {
    const { edgeIndex, offsetMeters } = snap;
    const remainingMeters = edges.lengthsMeters[edgeIndex] - offsetMeters;
    return [
      { snap, isEdgeEnd: false, node: edges.fromNodes[edgeIndex], cost: cost + offsetMeters },
      { snap, isEdgeEnd: true, node: edges.toNodes[edgeIndex], cost: cost + remainingMeters },
    ];
  }

  const isTwoWay = (snap) => !edges.isOneWay[snap.edgeIndex];

  /** Finds the cheapest pair of snaps that one edge connects without passing a node. */
  function findSingleEdgePath(starts, ends) {
    let cheapest;
    for (const start of starts) {
      for (const end of ends) {
        if (start.snap.edgeIndex !== end.snap.edgeIndex) continue;
        const forwardMeters = end.snap.offsetMeters - start.snap.offsetMeters;
        if (forwardMeters < 0 && !isTwoWay(start.snap)) continue;
        const cost = start.cost + Math.abs(forwardMeters) + end.cost;
        if (!cheapest || cost < cheapest.cost)
          cheapest = { start: start.snap, end: end.snap, cost };
      }
    }
    return cheapest;
  }

  /**
   * Returns the `{ lat, lng }` points of the shortest drive between the road positions of two
   * pins, or undefined when either pin has no road position.
   */
  function findRoadPath(from, to) {
    const starts = listWeightedSnaps(from);
    const ends = listWeightedSnaps(to);
    if (starts.length === 0 || ends.length === 0) return undefined;

    const singleEdgePath = findSingleEdgePath(starts, ends);
    const graphPath = findCheapestPath({
      // A one-way edge is left through its end node and entered through its start node.
      sources: starts
        .flatMap(createTerminals)
        .filter(({ snap, isEdgeEnd }) => isEdgeEnd || isTwoWay(snap)),
      targets: ends
        .flatMap(createTerminals)
        .filter(({ snap, isEdgeEnd }) => !isEdgeEnd || isTwoWay(snap)),
      costLimit: singleEdgePath?.cost ?? Infinity,
    });

    if (graphPath) return listPathCoordinates(graph, graphPath);
    return singleEdgePath && listSingleEdgeCoordinates(graph, singleEdgePath);
  }

  return { findRoadPath };
}
