import { describe, expect, it } from 'vitest';
import { ORIGIN, createPlace, createPoint } from '../mapFixtures.js';
import { createStreet, createTestGeocoder, getNames } from './testMap.js';

describe('searchPlaces result fields', () => {
  const { searchPlaces } = createTestGeocoder([
    createPlace('سموحة', 'area'),
    createStreet('شارع النصر', [0, 0], [1000, 0], { aliases: ['شارع الترعة', 'Nasr Street'] }),
    createPlace('مسجد النور', 'mosque', [0, 40]),
  ]);

  it('describes a place by its street and quarter', () => {
    expect(searchPlaces('مسجد النور', ORIGIN)[0]).toStrictEqual({
      name: 'مسجد النور',
      address: 'شارع النصر، سموحة',
      category: 'mosque',
      ...createPoint([0, 40]),
      distanceMeters: 40,
      matchRanges: [{ start: 0, end: 10 }],
    });
  });

  it('omits distanceMeters without near', () => {
    expect(searchPlaces('مسجد النور')[0]).not.toHaveProperty('distanceMeters');
  });

  it('describes a street by its quarter', () => {
    expect(searchPlaces('شارع النصر')[0]).toMatchObject({ category: 'street', address: 'سموحة' });
  });

  it.each([
    ['nearest to near', createPoint([300, 200]), createPoint([300, 0])],
    ['in its middle without near', undefined, createPoint([500, 0])],
  ])('returns the point of a street %s', (_case, near, expected) => {
    expect(searchPlaces('شارع النصر', near)[0]).toMatchObject({
      lat: expect.closeTo(expected.lat, 6),
      lng: expect.closeTo(expected.lng, 6),
    });
  });

  it('gives a unique area an empty address', () => {
    expect(searchPlaces('سموحة')[0].address).toBe('');
  });

  it('appends a matched Arabic alias to the name', () => {
    expect(getNames(searchPlaces('الترعة'))).toEqual(['شارع النصر (شارع الترعة)']);
  });

  it('shows only the Arabic name for a matched English alias', () => {
    expect(getNames(searchPlaces('nasr st'))).toEqual(['شارع النصر']);
  });
});

describe('searchPlaces namesakes', () => {
  it('merges the ways and carriageways of a street into one result', () => {
    const { searchPlaces } = createTestGeocoder([
      createStreet('شارع مصطفى كامل', [0, 0], [1000, 0]),
      createStreet('شارع مصطفى كامل', [3000, 20], [2000, 20]),
      createStreet('شارع مصطفي كامل', [1000, 0], [2000, 0]),
    ]);

    expect(searchPlaces('مصطفى كامل')).toHaveLength(1);
  });

  it.each([
    ['primary', 1],
    ['residential', 2],
  ])('counts two %s ways 600 m apart as %i results', (highway, expectedCount) => {
    const { searchPlaces } = createTestGeocoder([
      createStreet('شارع السلام', [0, 0], [400, 0], { highway }),
      createStreet('شارع السلام', [1000, 0], [1400, 0], { highway }),
    ]);

    expect(searchPlaces('السلام')).toHaveLength(expectedCount);
  });

  it('merges a place that two sources list a few meters apart', () => {
    const { searchPlaces } = createTestGeocoder([
      createPlace('مسجد الهدى', 'mosque'),
      createPlace('مسجد الهدي', 'mosque', [30, 0]),
    ]);

    expect(searchPlaces('مسجد الهدى')).toHaveLength(1);
  });

  it('tells villages of one name apart by a neighbouring area', () => {
    const { searchPlaces } = createTestGeocoder([
      createPlace('عزبة البحر', 'area'),
      createPlace('خورشيد', 'area', [800, 0]),
      createPlace('عزبة البحر', 'area', [9000, 0]),
      createPlace('المعمورة', 'area', [9800, 0]),
    ]);

    expect(searchPlaces('عزبة البحر', ORIGIN).map((result) => result.address)).toEqual([
      'بالقرب من خورشيد',
      'بالقرب من المعمورة',
    ]);
  });
});

describe('searchPlaces matchRanges', () => {
  it.each([
    ['a spelling variant', 'محطه', 'محطة قطار سيدي جابر', ['محطة']],
    ['separate words', 'محطة جابر', 'محطة قطار سيدي جابر', ['محطة', 'جابر']],
    ['the whole of an unfinished word', 'سيدي جا', 'محطة قطار سيدي جابر', ['سيدي جابر']],
    ['joined words', 'عبدالناصر', 'نفق جمال عبد الناصر', ['عبد الناصر']],
    ['a typo', 'فكتوريا', 'كلية فيكتوريا', ['فيكتوريا']],
    ['a word after diacritics and emoji', 'النور', '🕌 مَسْجِد النُّور', ['النُّور']],
    ['a word after a Latin article', 'salam', 'Hotel El Salam', ['Salam']],
  ])('covers %s', (_kind, query, placeName, expectedTexts) => {
    const { searchPlaces } = createTestGeocoder([createPlace(placeName, 'landmark')]);

    const [{ name, matchRanges }] = searchPlaces(query);

    expect(matchRanges.map(({ start, end }) => name.slice(start, end))).toEqual(expectedTexts);
  });
});
