import { describe, expect, it } from 'vitest';
import { extractNames } from '../../../src/map/import/osmNames.js';
import { findPlaceCategory } from '../../../src/map/import/placeCategories.js';
import { getTravelDirection, isRoutable } from '../../../src/map/import/roadRules.js';

describe('isRoutable', () => {
  it.each([
    { highway: 'trunk' },
    { highway: 'primary_link' },
    { highway: 'track' },
    { highway: 'service', access: 'permissive' },
  ])('accepts %j', (tags) => {
    expect(isRoutable(tags)).toBe(true);
  });

  it.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'footway' },
    { highway: 'residential', access: 'private' },
    { highway: 'residential', access: 'no' },
    { highway: 'service', area: 'yes' },
    { waterway: 'canal' },
  ])('rejects %j', (tags) => {
    expect(isRoutable(tags)).toBe(false);
  });
});

describe('getTravelDirection', () => {
  it.each([
    [{}, 'both'],
    [{ oneway: 'yes' }, 'forward'],
    [{ oneway: '1' }, 'forward'],
    [{ oneway: '-1' }, 'backward'],
    [{ junction: 'roundabout' }, 'forward'],
    [{ junction: 'roundabout', oneway: 'no' }, 'both'],
  ])('maps %j to %s', (tags, expectedDirection) => {
    expect(getTravelDirection(tags)).toBe(expectedDirection);
  });
});

describe('extractNames', () => {
  it('prefers name:ar to name', () => {
    expect(extractNames({ name: 'سيدى بشر', 'name:ar': 'سيدي بشر' }).name).toBe('سيدي بشر');
  });

  it('prefers an Arabic name to a name:ar in Latin letters', () => {
    expect(extractNames({ name: 'سموحة', 'name:ar': 'Smouha' }).name).toBe('سموحة');
  });

  it('keeps a Latin name when there is no Arabic one', () => {
    expect(extractNames({ name: 'Green Plaza' })).toEqual({ name: 'Green Plaza' });
  });

  it('keeps each other name once as an alias', () => {
    const tags = {
      name: 'طريق الحرية',
      'name:en': 'Horreya Road',
      alt_name: 'شارع أبو قير; Horreya  Road;',
    };

    expect(extractNames(tags).aliases).toEqual(['Horreya Road', 'شارع أبو قير']);
  });

  it('ignores a blank name', () => {
    expect(extractNames({ name: ' ' })).toEqual({});
  });
});

describe('findPlaceCategory', () => {
  it.each([
    [{ place: 'neighbourhood' }, 'area'],
    [{ highway: 'pedestrian' }, 'street'],
    [{ railway: 'tram_stop' }, 'station'],
    [{ amenity: 'place_of_worship', religion: 'muslim' }, 'mosque'],
    [{ amenity: 'place_of_worship', religion: 'christian' }, 'church'],
    [{ amenity: 'clinic', building: 'yes' }, 'hospital'],
    [{ amenity: 'pharmacy' }, 'pharmacy'],
    [{ amenity: 'school' }, 'education'],
    [{ shop: 'bakery' }, 'market'],
    [{ tourism: 'hotel' }, 'hotel'],
    [{ amenity: 'cafe' }, 'restaurant'],
    [{ leisure: 'garden' }, 'park'],
    [{ amenity: 'police' }, 'government'],
    [{ amenity: 'fuel', shop: 'convenience' }, 'fuel'],
    [{ historic: 'castle' }, 'landmark'],
    [{ waterway: 'canal' }, undefined],
  ])('maps %j to %s', (tags, expectedCategory) => {
    expect(findPlaceCategory(tags, 'النور')).toBe(expectedCategory);
  });

  it.each([
    ['جامع النور', 'mosque'],
    ['كنيسه العذراء', 'church'],
    ['معبد إلياهو', 'landmark'],
  ])(
    'classifies the place of worship %s without a religion tag as %s',
    (name, expectedCategory) => {
      expect(findPlaceCategory({ amenity: 'place_of_worship' }, name)).toBe(expectedCategory);
    },
  );
});
