import { describe, expect, it } from 'vitest';
import { calculateFare, convertToDistanceKm } from '../../src/trips/fare.js';

describe('calculateFare', () => {
  it('adds the per-kilometre price to the base fare', () => {
    expect(calculateFare({ baseFareEgp: 10, perKmEgp: 5 }, 3.2)).toBe(26);
  });

  it('rounds up to a whole pound', () => {
    expect(calculateFare({ baseFareEgp: 10, perKmEgp: 5.01 }, 3.2)).toBe(27);
  });

  it('does not round up a floating-point error', () => {
    expect(calculateFare({ baseFareEgp: 5, perKmEgp: 12.5 }, 4.4)).toBe(60);
  });
});

describe('convertToDistanceKm', () => {
  it.each([
    [3_249, 3.2],
    [3_250, 3.3],
    [35, 0.1],
  ])('converts %i m to %f km', (distanceMeters, expectedKm) => {
    expect(convertToDistanceKm(distanceMeters)).toBe(expectedKm);
  });
});
