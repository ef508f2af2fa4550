import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { writeMapDirectory } from '../../src/map/import/writeMapDirectory.js';
import { loadMap } from '../../src/map/loadMap.js';
import { createWorkspace } from './import/createWorkspace.js';
import { createPlace, createPoint } from './mapFixtures.js';
import { createRoad } from './routing/roadFixtures.js';

// A crossroads at [500, 500], with one road continuing 20 km east.
const TOWN_MAP = {
  credit: 'Test data',
  roads: [
    createRoad([400, 500], [500, 500], [600, 500]),
    createRoad([500, 400], [500, 500], [500, 600]),
    createRoad([600, 500], [20_000, 500]),
  ],
  places: [
    createPlace('مسجد النور', 'mosque', [510, 510]),
    createPlace('مسجد الفتح', 'mosque', [510, 50_000]),
  ],
  areas: [],
};

async function loadTownMap(replacedFiles = {}) {
  const { outputDirectory } = await createWorkspace();
  await writeMapDirectory(outputDirectory, TOWN_MAP);
  for (const [fileName, content] of Object.entries(replacedFiles)) {
    await writeFile(path.join(outputDirectory, fileName), content);
  }
  return loadMap(outputDirectory);
}

describe('loadMap', () => {
  it('returns the credit line', async () => {
    expect((await loadTownMap()).credit).toBe('Test data');
  });

  it('routes on the roads', async () => {
    const { findRoute } = await loadTownMap();

    expect(findRoute(createPoint([400, 500]), createPoint([500, 600])).distanceMeters).toBe(200);
  });

  it('describes a pin by the places', async () => {
    expect((await loadTownMap()).findAddress(createPoint([500, 500]))).toContain('مسجد النور');
  });

  it('lists only the places inside the service area', async () => {
    expect((await loadTownMap()).places).toEqual([
      { name: 'مسجد النور', category: 'mosque', ...createPoint([510, 510]) },
    ]);
  });

  it('searches only the places inside the service area', async () => {
    expect((await loadTownMap()).searchPlaces('مسجد')).toMatchObject([{ name: 'مسجد النور' }]);
  });

  it('names the missing file of a directory without a map', async () => {
    const { directory } = await createWorkspace();

    await expect(loadMap(directory)).rejects.toThrow(path.join(directory, 'map.json'));
  });

  it.each([
    ['map.json', '{"formatVersion":2}', /map\.json has formatVersion 2, expected 1/],
    ['roads.geojson', '{"features":[', /roads\.geojson.*JSON/],
    ['roads.geojson', '{"features":[]}', /roads\.geojson contains no roads/],
    ['places.geojson', '[]', /places\.geojson is not a GeoJSON FeatureCollection/],
  ])('rejects %s with the content %s', async (fileName, content, expectedMessage) => {
    await expect(loadTownMap({ [fileName]: content })).rejects.toThrow(expectedMessage);
  });
});

describe('the service area', () => {
  it('is centered on a junction where the roads are densest', async () => {
    expect((await loadTownMap()).serviceArea.center).toEqual(createPoint([500, 500]));
  });

  it.each([
    ['includes 9.9 km north', [500, 10_500], true],
    ['excludes 10.1 km north', [500, 10_700], false],
    ['includes 9.9 km east', [29_900, 500], true],
    ['excludes 10.1 km east', [30_100, 500], false],
  ])('%s of the roads', async (_, offset, expectedResult) => {
    expect((await loadTownMap()).isInServiceArea(createPoint(offset))).toBe(expectedResult);
  });
});
