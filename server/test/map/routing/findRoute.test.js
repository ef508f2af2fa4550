import { describe, expect, it, vi } from 'vitest';
import { createRouter } from '../../../src/map/routing/createRouter.js';
import { buildRoadGraph } from '../../../src/map/routing/roadGraph.js';
import { createPoint } from '../mapFixtures.js';
import { createOneWayRoad, createRoad, findTestRoute } from './roadFixtures.js';

const straightRoad = createRoad([0, 0], [4000, 0]);

describe('road routes', () => {
  it('takes the shorter of two roads between the same junctions', () => {
    const detour = createRoad([100, 0], [100, 300], [900, 300], [900, 0]);
    const mainRoad = createRoad([0, 0], [100, 0], [900, 0], [1000, 0]);

    expect(findTestRoute([detour, mainRoad], [0, 0], [1000, 0])).toMatchObject({
      distanceMeters: 1000,
      distanceSource: 'road',
    });
  });

  it('does not turn where a flyover crosses without a shared coordinate', () => {
    const flyover = createRoad([4000, 0], [4000, 300], [3000, 300], [3000, -300]);

    expect(findTestRoute([straightRoad, flyover], [2900, 0], [3000, -100]).distanceMeters).toBe(
      2800,
    );
  });

  it('routes along a road that repeats a coordinate', () => {
    const road = createRoad([0, 0], [100, 0], [100, 0], [200, 0]);

    expect(findTestRoute([road], [100, 5], [200, 0]).distanceMeters).toBe(100);
  });
});

describe('one-way roads', () => {
  const block = [
    createOneWayRoad([0, 0], [400, 0]),
    createRoad([400, 0], [400, 100], [0, 100], [0, 0]),
  ];

  it('drives directly to a pin ahead', () => {
    expect(findTestRoute(block, [100, 0], [300, 0]).distanceMeters).toBe(200);
  });

  it('drives around the block to a pin behind', () => {
    expect(findTestRoute(block, [300, 0], [100, 0]).distanceMeters).toBe(800);
  });

  it('follows a roundabout in its direction', () => {
    const roads = [
      createOneWayRoad([0, 0], [50, 0], [50, 50], [0, 50], [0, 0]),
      createRoad([0, -100], [0, 0]),
      createRoad([0, 50], [0, 150]),
    ];

    expect(findTestRoute(roads, [0, -100], [0, 150]).distanceMeters).toBe(350);
  });
});

describe.each([
  [
    'one road',
    [createRoad([0, 0], [100, 0], [100, 100], [200, 100], [200, 200], [300, 200], [300, 300])],
  ],
  [
    'three roads',
    [
      createRoad([0, 0], [100, 0], [100, 100]),
      createRoad([200, 200], [200, 100], [100, 100]),
      createRoad([200, 200], [300, 200], [300, 300]),
    ],
  ],
])('the geometry of a route over %s', (_, roads) => {
  const expectedLine = '40,0 100,0 100,100 200,100 200,200 300,200 300,250';

  it('lists each bend once, from pin to pin', () => {
    expect(findTestRoute(roads, [40, 0], [300, 250]).offsets.join(' ')).toBe(expectedLine);
  });

  it('is reversed for the return trip', () => {
    expect(findTestRoute(roads, [300, 250], [40, 0]).offsets.toReversed().join(' ')).toBe(
      expectedLine,
    );
  });
});

describe('duration', () => {
  it('is 10 minutes for 3.2 km', () => {
    expect(findTestRoute([straightRoad], [0, 0], [3200, 0]).durationMinutes).toBe(10);
  });

  it('is at least one minute', () => {
    expect(findTestRoute([straightRoad], [0, 0], [60, 0]).durationMinutes).toBe(1);
  });
});

describe('straight-line fallback', () => {
  it('is not used for a pin 499 m from a road', () => {
    expect(findTestRoute([straightRoad], [0, 499], [3000, 0]).distanceSource).toBe('road');
  });

  it.each([
    ['pick-up', [0, 501], [3000, 0]],
    ['drop-off', [3000, 0], [0, 501]],
  ])('is used for a %s 501 m from a road', (_, from, to) => {
    expect(findTestRoute([straightRoad], from, to).distanceSource).toBe('straight_line');
  });

  it('is used far from a diagonal road whose bounding box contains the pin', () => {
    const diagonal = createRoad([0, 0], [3000, 3000]);

    expect(findTestRoute([diagonal], [2500, 500], [0, 0]).distanceSource).toBe('straight_line');
  });

  it('is used when no legal path exists', () => {
    const road = createOneWayRoad([0, 0], [1000, 0]);

    expect(findTestRoute([road], [1000, 0], [0, 0]).distanceSource).toBe('straight_line');
  });

  it.each([
    ['the same road position', [1000, 400]],
    ['road positions 10 m apart', [1010, 400]],
  ])('is used when pins 300 m apart snap to %s', (_, to) => {
    expect(findTestRoute([straightRoad], [1000, 100], to).distanceSource).toBe('straight_line');
  });

  it('is the line between the pins, at 1.3 times its length', () => {
    expect(findTestRoute([straightRoad], [0, 1000], [0, 2000])).toMatchObject({
      distanceMeters: 1300,
      coordinates: [createPoint([0, 1000]), createPoint([0, 2000])],
    });
  });
});

describe('a routing error', () => {
  function findRouteOnCorruptGraph(logger) {
    const graph = buildRoadGraph([straightRoad]);
    const { findRoute } = createRouter(graph, { logger });
    delete graph.edges.lengthsMeters;
    return findRoute(createPoint([0, 0]), createPoint([1000, 0]));
  }

  it('falls back to the straight line', () => {
    expect(findRouteOnCorruptGraph({ error: vi.fn() }).distanceSource).toBe('straight_line');
  });

  it('is logged without the pins', () => {
    const logger = { error: vi.fn() };

    findRouteOnCorruptGraph(logger);

    expect(logger.error).toHaveBeenCalledExactlyOnceWith(
      { err: expect.any(TypeError) },
      expect.not.stringMatching(/\d/),
    );
  });
});
