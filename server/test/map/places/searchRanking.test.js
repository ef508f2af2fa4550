import { describe, expect, it } from 'vitest';
import { ORIGIN, createPlace } from '../mapFixtures.js';
import { createStreet, createTestGeocoder, getNames } from './testMap.js';

function searchFromOrigin(query, features) {
  return createTestGeocoder(features).searchPlaces(query, ORIGIN);
}

describe('searchPlaces ranking', () => {
  it.each([
    ['one typo away', 'سماحة'],
    ['longer', 'سموحة الجديدة'],
  ])('ranks a distant exact name before a nearby name that is %s', (_difference, nearbyName) => {
    const results = searchFromOrigin('سموحة', [
      createPlace(nearbyName, 'area'),
      createPlace('سموحة', 'landmark', [20_000, 0]),
    ]);

    expect(getNames(results)).toEqual(['سموحة', nearbyName]);
  });

  it('orders namesakes by distance, whatever their road class', () => {
    const results = searchFromOrigin('شارع النصر', [
      createStreet('شارع النصر', [0, 3000], [500, 3000], { highway: 'primary' }),
      createStreet('شارع النصر', [0, 5000], [500, 5000]),
      createStreet('شارع النصر', [0, 1000], [500, 1000]),
    ]);

    expect(results.map((result) => result.distanceMeters)).toEqual([1000, 3000, 5000]);
  });

  it('orders streets by the distance to the street and not to its bounding box', () => {
    const [firstResult] = searchFromOrigin('شارع النصر', [
      createStreet('شارع النصر', [-100, 3000], [3000, -100]),
      createStreet('شارع النصر', [0, -800], [100, -800]),
    ]);

    expect(firstResult.distanceMeters).toBe(800);
  });

  it('ranks a distant exact name before a nearby main road that differs by an article', () => {
    const results = searchFromOrigin('شارع نصر', [
      createStreet('شارع النصر', [0, 0], [500, 0], { highway: 'primary' }),
      createStreet('شارع نصر', [0, 9000], [100, 9000]),
    ]);

    expect(getNames(results)).toEqual(['شارع نصر', 'شارع النصر']);
  });

  it('ranks a main road, typed with a synonym, right after the nearest exact name', () => {
    const results = searchFromOrigin('شارع الحرية', [
      createStreet('شارع الحرية', [0, 1000], [100, 1000]),
      createStreet('شارع الحرية', [0, 2000], [100, 2000]),
      createStreet('طريق الحرية', [0, -3000], [5000, -3000], { highway: 'primary' }),
    ]);

    expect(getNames(results)).toEqual(['شارع الحرية', 'طريق الحرية', 'شارع الحرية']);
  });

  it('lists the nearest places of a category for its type word alone', () => {
    const results = searchFromOrigin('اجزخانة', [
      createPlace('صيدلية نور', 'pharmacy', [900, 0]),
      createPlace('صيدلية الدكتور أحمد فتحي', 'pharmacy', [100, 0]),
      createPlace('الشفاء', 'pharmacy', [500, 0]),
    ]);

    expect(getNames(results)).toEqual(['صيدلية الدكتور أحمد فتحي', 'الشفاء', 'صيدلية نور']);
  });

  it.each(['مسجد النور سيدي بشر', 'سيدي بشر، مسجد النور', 'جامع في سيدي بشر'])(
    'prefers the namesake in the area that %j names',
    (query) => {
      const [firstResult] = searchFromOrigin(query, [
        createPlace('مسجد النور', 'mosque'),
        createPlace('مسجد النور', 'mosque', [6200, 0]),
        createPlace('سيدي بشر', 'area', [6000, 0]),
      ]);

      expect(firstResult).toMatchObject({ name: 'مسجد النور', address: 'سيدي بشر' });
    },
  );

  it('finds a quarter that is followed by the name of its city', () => {
    const results = searchFromOrigin('المندرة اسكندرية', [
      createPlace('الإسكندرية', 'area'),
      createPlace('المندرة', 'area', [12_000, 0]),
      createPlace('بنك الإسكندرية', 'landmark', [12_100, 0]),
    ]);

    expect(results[0].name).toBe('المندرة');
  });
});

describe('searchPlaces with an unfinished last word', () => {
  it('lists every completion before a second namesake', () => {
    const results = searchFromOrigin('شارع ابن الخط', [
      createStreet('شارع ابن الخطاب', [0, 0], [100, 0]),
      createStreet('شارع ابن الخطاب', [0, 1000], [100, 1000]),
      createStreet('شارع ابن الخطيب', [0, 9000], [100, 9000]),
    ]);

    expect(getNames(results)).toEqual(['شارع ابن الخطاب', 'شارع ابن الخطيب', 'شارع ابن الخطاب']);
  });

  it('ranks a short completion before a somewhat nearer long one', () => {
    const results = searchFromOrigin('شارع العل', [
      createStreet('شارع العلويين', [0, 1000], [100, 1000]),
      createStreet('شارع العلا', [0, 3000], [100, 3000]),
    ]);

    expect(getNames(results)).toEqual(['شارع العلا', 'شارع العلويين']);
  });
});

describe('searchPlaces with over a thousand matching names', () => {
  const streets = Array.from({ length: 1200 }, (_, index) =>
    createStreet(`شارع النصر ${index + 1}`, [0, index * 10], [100, index * 10]),
  );

  it('returns the ten nearest', () => {
    const expectedNames = streets.slice(0, 10).map((street) => street.properties.name);

    expect(getNames(searchFromOrigin('شارع', streets.toReversed()))).toEqual(expectedNames);
  });

  it('ranks a distant exact name first', () => {
    const exactStreet = createStreet('شارع النص', [30_000, 0], [30_100, 0]);

    expect(searchFromOrigin('شارع النص', [...streets, exactStreet])[0].name).toBe('شارع النص');
  });

  it('looks farther when none of the nearest names match', () => {
    const nearbyShops = Array.from({ length: 600 }, (_, index) =>
      createPlace(`كشك ${index}`, 'market'),
    );

    expect(searchFromOrigin('شارع', [...streets.slice(1), ...nearbyShops])).toHaveLength(10);
  });
});
