import { describe, expect, it } from 'vitest';
import { createOneWayRoad, createRoad, findTestRoute } from './roadFixtures.js';

describe('roads 40 m apart on both banks of a canal', () => {
  const roads = [
    createRoad([0, 0], [0, 300], [0, 1000]),
    createRoad([40, 0], [40, 1000]),
    createRoad([0, 1000], [40, 1000]),
    createRoad([0, 300], [-200, 300]),
  ];
  const eastBankPin = [35, 300];

  it('snaps to the nearest road, although the nearest node is on the other bank', () => {
    expect(findTestRoute(roads, eastBankPin, [-100, 300]).offsets[0]).toEqual([40, 300]);
  });

  it('crosses by the bridge', () => {
    expect(findTestRoute(roads, eastBankPin, [-100, 300]).distanceMeters).toBe(
      700 + 40 + 700 + 100,
    );
  });
});

describe('a dual carriageway', () => {
  const createCarriageways = (gapMeters) => [
    createOneWayRoad([0, 0], [2000, 0]),
    createOneWayRoad([2000, 0], [2000, gapMeters], [0, gapMeters], [0, 0]),
  ];

  it('adds no U-turn when the pick-up is nearer the opposite side, 12 m away', () => {
    expect(findTestRoute(createCarriageways(12), [700, 11], [1200, 0]).distanceMeters).toBe(500);
  });

  it('adds no U-turn when the drop-off is nearer the opposite side, 12 m away', () => {
    expect(findTestRoute(createCarriageways(12), [700, 0], [1200, 11]).distanceMeters).toBe(500);
  });

  it('adds the U-turn when the other side is 16 m farther from the pin', () => {
    expect(findTestRoute(createCarriageways(16), [700, 16], [1200, 0]).distanceMeters).toBe(
      700 + 16 + 1200,
    );
  });
});

describe('snapping', () => {
  const mainRoads = [createRoad([0, 0], [500, 0], [1000, 0]), createRoad([500, 0], [500, -500])];

  it('skips a nearer road that is cut off from the main network', () => {
    const isolatedRoad = createRoad([0, 100], [200, 100]);

    expect(findTestRoute([isolatedRoad, ...mainRoads], [100, 95], [1000, 0]).distanceMeters).toBe(
      900,
    );
  });

  it('skips a nearer one-way road that has no exit', () => {
    const deadEnd = createOneWayRoad([0, 0], [0, 100], [200, 100]);

    expect(findTestRoute([deadEnd, ...mainRoads], [100, 95], [1000, 0]).distanceMeters).toBe(900);
  });

  it('does not shorten a route by moving the pin to a junction 10 m ahead', () => {
    expect(findTestRoute(mainRoads, [490, 3], [1000, 0]).distanceMeters).toBe(510);
  });
});
