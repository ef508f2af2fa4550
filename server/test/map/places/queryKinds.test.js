import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ORIGIN, createPlace } from '../mapFixtures.js';
import { createStreet, createTestGeocoder } from './testMap.js';

const STREET_NAMES = [
  'شارع عبد المنعم رياض',
  'شارع عبدالسلام عارف',
  'شارع إسماعيل صدقي',
  'شارع عمر بن الخطاب',
  'شارع مراد بك',
  'طريق الحرية',
  'حارة النجارين',
  'شارع 30',
  'شارع 31',
];
const AREA_NAMES = ['العصافرة', 'سيدي بشر', 'أبو تلات', 'فيكتوريا', 'الحي العاشر', 'جليم'];

const { searchPlaces } = createTestGeocoder([
  ...STREET_NAMES.map((name, index) => createStreet(name, [0, index * 500], [400, index * 500])),
  ...AREA_NAMES.map((name, index) => createPlace(name, 'area', [index * 3000, -3000])),
  createPlace('مسجد الفتح', 'mosque'),
  createPlace('مستشفى الأطفال', 'hospital'),
  createPlace('جامعة فاروس', 'education'),
  createPlace('قصر المنتزه', 'landmark', [0, 0], ['El Montaza Palace']),
]);

describe('searchPlaces query kinds', () => {
  it.each([
    ['the exact name', 'سيدي بشر', 'سيدي بشر'],
    ['haa for taa marbuta', 'العصافره', 'العصافرة'],
    ['a missing hamza and swapped final yaa', 'مستشفي الاطفال', 'مستشفى الأطفال'],
    ['diacritics and tatweel', 'العَصَـــافْرَة', 'العصافرة'],
    ['direction marks and extra spaces', '\u200f  سيدي   بشر\u200e ', 'سيدي بشر'],
    ['a missing article', 'عصافرة', 'العصافرة'],
    ['an added article', 'الجليم', 'جليم'],
    ['a detached article', 'ال عصافرة', 'العصافرة'],
    ['joined words', 'عبدالمنعم رياض', 'شارع عبد المنعم رياض'],
    ['a split word', 'عبد السلام عارف', 'شارع عبدالسلام عارف'],
    ['a type word joined to the name', 'مسجدالفتح', 'مسجد الفتح'],
    ['an abbreviation', 'ش. عمر بن الخطاب', 'شارع عمر بن الخطاب'],
    ['Arabic-Indic digits', 'شارع ٣١', 'شارع 31'],
    ['digits joined to a word', 'ش٣١', 'شارع 31'],
    ['digits for an ordinal', 'الحي 10', 'الحي العاشر'],
    ['a house number', '30 شارع مراد بك', 'شارع مراد بك'],
    ['a synonym of the type word', 'جامع الفتح', 'مسجد الفتح'],
    ['a colloquial title', 'مراد بيه', 'شارع مراد بك'],
    ['the wrong type word', 'شارع النجارين', 'حارة النجارين'],
    ['an unfinished last word', 'سيدي ب', 'سيدي بشر'],
    ['an unfinished word after its article', 'طريق الح', 'طريق الحرية'],
    ['unfinished joined words', 'ابوتل', 'أبو تلات'],
    ['another word order', 'فاروس جامعة', 'جامعة فاروس'],
    ['a missing letter', 'فكتوريا', 'فيكتوريا'],
    ['an extra letter', 'فيكتورييا', 'فيكتوريا'],
    ['a wrong letter', 'اسماعيل سدقي', 'شارع إسماعيل صدقي'],
    ['swapped letters', 'فيتكوريا', 'فيكتوريا'],
    ['a typo in the article', 'اتعصافرة', 'العصافرة'],
    ['a word that the name lacks', 'بوابة قصر المنتزه', 'قصر المنتزه'],
    ['an English alias', 'AL-MONTAZA palace', 'قصر المنتزه'],
  ])('finds a place given %s', (_kind, query, expectedName) => {
    expect(searchPlaces(query, ORIGIN)[0]?.name).toBe(expectedName);
  });

  it('does not treat another number as a typo', () => {
    expect(searchPlaces('شارع 32')).toEqual([]);
  });

  it.each(['', '   ', '؟!.*(', '🛺', 'ـــ', 'el', 'constructor', 'زمالك'])(
    'returns no results for %j',
    (query) => {
      expect(searchPlaces(query, ORIGIN)).toEqual([]);
    },
  );

  it('returns no results on a map without names', () => {
    const geocoder = createTestGeocoder([createStreet(undefined, [0, 0], [100, 0])]);

    expect(geocoder.searchPlaces('شارع', ORIGIN)).toEqual([]);
  });

  it('accepts any string of up to 100 characters', () => {
    const wordUnit = fc.constantFrom('ش ', 'ال', 'في ', 'سيدي ', 'جليم ', '٣', ' ', 'ﷺ');
    const queries = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
      fc.string({ unit: wordUnit, maxLength: 50, size: 'max' }),
    );

    fc.assert(
      fc.property(queries, (query) => {
        expect(searchPlaces(query.slice(0, 100), ORIGIN).length).toBeLessThanOrEqual(10);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
