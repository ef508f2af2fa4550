import { stat } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildStarterMap } from '../../scripts/starterMap/buildStarterMap.js';
import { isInsideRing } from '../../scripts/starterMap/plane.js';
import { loadMap } from '../../src/map/loadMap.js';
import { MAP_FILE_NAMES, STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';
import { readFeatureCollection } from '../../src/map/readJsonFile.js';

const MAX_TOTAL_BYTES = 1_000_000;

async function readFeatures(fileName) {
  return (await readFeatureCollection(path.join(STARTER_MAP_DIRECTORY, fileName))).features;
}

const cityMap = await loadMap(STARTER_MAP_DIRECTORY);
const roads = await readFeatures(MAP_FILE_NAMES.roads);
const places = await readFeatures(MAP_FILE_NAMES.places);
const areas = await readFeatures(MAP_FILE_NAMES.areas);
const waterRings = areas
  .filter(({ properties }) => properties.kind === 'water')
  .map(({ geometry }) => geometry.coordinates[0]);

function isInWater(coordinate) {
  return waterRings.some((ring) => isInsideRing(coordinate, ring));
}

describe('the starter map', () => {
  it('is what map:build-starter generates', () => {
    expect({ credit: cityMap.credit, roads, places, areas }).toEqual(buildStarterMap());
  });

  it('is under 1 MB', async () => {
    const files = await Promise.all(
      Object.values(MAP_FILE_NAMES).map((name) => stat(path.join(STARTER_MAP_DIRECTORY, name))),
    );

    expect(files.reduce((total, { size }) => total + size, 0)).toBeLessThan(MAX_TOTAL_BYTES);
  });

  it('has a route by road from Smouha to every other place', () => {
    const smouha = cityMap.places.find(({ name }) => name === 'سموحة');

    const unreachablePlaces = cityMap.places.filter(
      (place) => place !== smouha && cityMap.findRoute(smouha, place).distanceSource !== 'road',
    );

    expect(unreachablePlaces).toEqual([]);
  });

  it('has no road in the water', () => {
    expect(roads.flatMap(({ geometry }) => geometry.coordinates).filter(isInWater)).toEqual([]);
  });

  it('has no place in the water', () => {
    expect(places.filter(({ geometry }) => isInWater(geometry.coordinates))).toEqual([]);
  });
});
