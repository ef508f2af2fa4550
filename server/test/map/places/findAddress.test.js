import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ORIGIN, createPlace, createPoint } from '../mapFixtures.js';
import { createStreet, createTestGeocoder } from './testMap.js';

const quarter = createPlace('سموحة', 'area', [600, 0]);

function createStreetAt(northMeters, name = 'شارع النصر') {
  return createStreet(name, [-1000, northMeters], [1000, northMeters]);
}

function createMosqueAt(northMeters) {
  return createPlace('مسجد النور', 'mosque', [0, northMeters]);
}

function findOriginAddress(features) {
  return createTestGeocoder(features).findAddress(ORIGIN);
}

describe('findAddress', () => {
  it.each([
    ['on a street', [createStreetAt(10)], 'شارع النصر، سموحة'],
    [
      'on a street beside a landmark',
      [createStreetAt(10), createMosqueAt(50)],
      'شارع النصر، بجوار مسجد النور، سموحة',
    ],
    [
      'on a street far from a landmark',
      [createStreetAt(10), createMosqueAt(300)],
      'شارع النصر، سموحة',
    ],
    [
      'on an unnamed road beside a landmark',
      [createStreet(undefined, [0, -100], [0, 100]), createMosqueAt(50)],
      'بجوار مسجد النور، سموحة',
    ],
    ['behind a street', [createStreetAt(90)], 'بالقرب من شارع النصر، سموحة'],
    [
      'behind a street beside a landmark',
      [createStreetAt(90), createMosqueAt(50)],
      'بجوار مسجد النور، بالقرب من شارع النصر، سموحة',
    ],
    ['in a field near a landmark', [createMosqueAt(400)], 'بالقرب من مسجد النور، سموحة'],
    ['far from every street and landmark', [createStreetAt(900), createMosqueAt(900)], 'سموحة'],
  ])('describes a pin %s', (_position, features, expected) => {
    expect(findOriginAddress([quarter, ...features])).toBe(expected);
  });

  it('names the nearest street, not the one whose bounding box contains the pin', () => {
    const diagonalStreet = createStreet('شارع الترعة', [-20, 300], [300, -20]);

    expect(findOriginAddress([diagonalStreet, createStreetAt(-15)])).toBe('شارع النصر');
  });

  it.each([
    [[0, 9000], 'على بعد 9 كم شمال خورشيد'],
    [[-3000, 0], 'على بعد 3 كم غرب خورشيد'],
    [[3000, -4000], 'على بعد 5 كم جنوب شرق خورشيد'],
  ])('gives a remote pin at %j a distance and direction', (position, expected) => {
    const { findAddress } = createTestGeocoder([createPlace('خورشيد', 'area')]);

    expect(findAddress(createPoint(position))).toBe(expected);
  });

  it.each([
    [100, 'مساكن الضباط'],
    [300, 'سموحة'],
  ])('names a housing estate %i m away only if the pin is inside it', (eastMeters, expected) => {
    const estate = createPlace('مساكن الضباط', 'area', [eastMeters, 0]);

    expect(findOriginAddress([quarter, estate])).toBe(expected);
  });

  it('names the vicinity of a village for a street outside it', () => {
    const village = createPlace('خورشيد', 'area', [2500, 0]);

    expect(findOriginAddress([createStreetAt(10), village])).toBe('شارع النصر، ناحية خورشيد');
  });

  it('prefers a quarter that places are named after to a slightly nearer one', () => {
    const landmarks = ['نادي سموحة', 'مول سموحة', 'بريد سموحة'].map((name) =>
      createPlace(name, 'landmark', [900, 0]),
    );
    const nearerQuarter = createPlace('الشياخة الغربية', 'area', [-400, 0]);

    expect(findOriginAddress([quarter, nearerQuarter, ...landmarks])).toBe('سموحة');
  });

  it('skips a landmark without an Arabic name', () => {
    const shop = createPlace('Mobile Shop', 'market');

    expect(findOriginAddress([shop, createMosqueAt(50)])).toBe('بجوار مسجد النور');
  });

  it('names a square once when it is both a road and a place', () => {
    const features = [createStreetAt(5, 'ميدان الساعة'), createPlace('ميدان الساعه', 'landmark')];

    expect(findOriginAddress(features)).toBe('ميدان الساعة');
  });

  it('returns words on a map without names', () => {
    expect(findOriginAddress([createStreet(undefined, [0, 0], [100, 0])])).toBe(
      'مكان محدد على الخريطة',
    );
  });

  it('returns 1 to 120 characters for any pin, however long the names are', () => {
    const longName = 'الشهيد اللواء أركان حرب محمد عبد الرحمن '.repeat(4);
    const { findAddress } = createTestGeocoder([
      createStreetAt(0, `شارع ${longName}`),
      createPlace(`مسجد ${longName}`, 'mosque'),
      createPlace(`عزبة ${longName}`, 'area', [12_000, 12_000]),
    ]);
    const offsets = fc.oneof(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -25_000, max: 25_000 }),
    );

    fc.assert(
      fc.property(fc.tuple(offsets, offsets), (position) => {
        expect(findAddress(createPoint(position))).toMatch(/^[ء-ي].{0,119}$/);
      }),
      { seed: 1 },
    );
  });
});
