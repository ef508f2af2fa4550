import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateDistanceMeters } from '../../../src/map/geometry.js';
import { createPoint } from '../mapFixtures.js';
import { createOneWayRoad, createRoad, findTestRoute } from './roadFixtures.js';

const GRID_SIZE = 6;
const NODE_COUNT = GRID_SIZE ** 2;
const NODES = Array.from({ length: NODE_COUNT }, (_, node) => node);
const NEIGHBOR_PAIRS = NODES.flatMap((node) => [
  ...((node + 1) % GRID_SIZE === 0 ? [] : [[node, node + 1]]),
  ...(node + GRID_SIZE >= NODE_COUNT ? [] : [[node, node + GRID_SIZE]]),
]);

const createListArbitrary = (item, length) =>
  fc.array(item, { minLength: length, maxLength: length });

/** A grid of displaced junctions whose streets are two-way, one-way or absent at random. */
const cityArbitrary = fc
  .tuple(
    createListArbitrary(fc.tuple(fc.nat(80), fc.nat(80)), NODE_COUNT),
    createListArbitrary(
      fc.constantFrom('both', 'both', 'forward', 'backward', 'absent'),
      NEIGHBOR_PAIRS.length,
    ),
  )
  .map(([displacements, directions]) => ({
    offsets: displacements.map(([east, north], node) => [
      (node % GRID_SIZE) * 250 + east,
      Math.floor(node / GRID_SIZE) * 250 + north,
    ]),
    streets: NEIGHBOR_PAIRS.flatMap((pair, index) => {
      const direction = directions[index];
      const [from, to] = direction === 'backward' ? pair.toReversed() : pair;
      return direction === 'absent' ? [] : [{ from, to, isOneWay: direction !== 'both' }];
    }),
  }));

/** The reference: Dijkstra's algorithm with no heap, heuristic or index. */
function calculateReferenceDistances({ offsets, streets }, source) {
  const distances = NODES.map((node) => (node === source ? 0 : Infinity));
  const unsettled = new Set(NODES);
  while (unsettled.size > 0) {
    const node = [...unsettled].reduce((best, other) =>
      distances[other] < distances[best] ? other : best,
    );
    unsettled.delete(node);
    for (const { from, to, isOneWay } of streets) {
      if (from !== node && (to !== node || isOneWay)) continue;
      const neighbor = from === node ? to : from;
      const meters = calculateDistanceMeters(createPoint(offsets[from]), createPoint(offsets[to]));
      distances[neighbor] = Math.min(distances[neighbor], distances[node] + meters);
    }
  }
  return distances;
}

/** Tells whether most nodes, `target` among them, can reach `source` and be reached from it. */
function areOnMainNetwork(city, source, target) {
  const reversedStreets = city.streets.map((street) => ({
    ...street,
    from: street.to,
    to: street.from,
  }));
  const outbound = calculateReferenceDistances(city, source);
  const inbound = calculateReferenceDistances({ ...city, streets: reversedStreets }, source);
  const component = NODES.filter((node) => outbound[node] + inbound[node] < Infinity);
  return component.length > NODE_COUNT / 2 && component.includes(target);
}

describe('findRoute', () => {
  it('agrees with a plain Dijkstra search on random street grids', () => {
    const nodeArbitrary = fc.constantFrom(...NODES);
    const property = fc.property(
      cityArbitrary,
      nodeArbitrary,
      nodeArbitrary,
      (city, source, target) => {
        fc.pre(source !== target && areOnMainNetwork(city, source, target));
        const { offsets, streets } = city;
        const roads = streets.map(({ from, to, isOneWay }) =>
          (isOneWay ? createOneWayRoad : createRoad)(offsets[from], offsets[to]),
        );

        expect(findTestRoute(roads, offsets[source], offsets[target])).toMatchObject({
          distanceSource: 'road',
          distanceMeters: Math.round(calculateReferenceDistances(city, source)[target]),
        });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
