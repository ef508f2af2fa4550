import { lstat, mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createFeature } from '../../../src/map/import/createFeature.js';
import { importMap } from '../../../src/map/import/importMap.js';
import { writeMapDirectory } from '../../../src/map/import/writeMapDirectory.js';
import { readMapFiles } from '../../../src/map/readMapFiles.js';
import { createWorkspace } from './createWorkspace.js';
import { encodeExtract, writeExtract } from './osmFixtures.js';

async function createWorkspaceWithMap() {
  const workspace = await createWorkspace();
  const { extractPath, outputDirectory } = workspace;
  await writeExtract(extractPath);
  await importMap({ extractPath, outputDirectory });
  return { ...workspace, previousMap: await readMapFiles(outputDirectory) };
}

describe('the output directory', () => {
  it('holds only the new roads after a second import', async () => {
    const { extractPath, outputDirectory } = await createWorkspaceWithMap();
    await writeExtract(extractPath, { ways: [{ nodeIds: [3, 4], tags: { highway: 'trunk' } }] });

    await importMap({ extractPath, outputDirectory });

    expect((await readMapFiles(outputDirectory)).roads).toMatchObject([
      { properties: { highway: 'trunk' } },
    ]);
  });

  it('has no temporary directory left beside it', async () => {
    const { directory } = await createWorkspaceWithMap();

    expect((await readdir(directory)).sort()).toEqual(['city.osm.pbf', 'map']);
  });

  it('keeps the previous map when writing fails after the first files', async () => {
    const { outputDirectory, previousMap } = await createWorkspaceWithMap();
    const unserializableMap = { credit: 'new', roads: [], places: [1n], areas: [] };

    await expect(writeMapDirectory(outputDirectory, unserializableMap)).rejects.toThrow('BigInt');

    expect(await readMapFiles(outputDirectory)).toEqual(previousMap);
  });

  it('stays a symbolic link when it is one', async () => {
    const { directory, extractPath, outputDirectory } = await createWorkspaceWithMap();
    const linkPath = path.join(directory, 'link');
    await symlink(outputDirectory, linkPath);

    await importMap({ extractPath, outputDirectory: linkPath });

    expect((await lstat(linkPath)).isSymbolicLink()).toBe(true);
  });

  it.each(['notes.txt', 'places.geojson'])('is refused when it holds only %s', async (fileName) => {
    const { extractPath, outputDirectory } = await createWorkspace();
    await writeExtract(extractPath);
    await mkdir(outputDirectory);
    await writeFile(path.join(outputDirectory, fileName), '');

    await expect(importMap({ extractPath, outputDirectory })).rejects.toThrow(
      `contains ${fileName}`,
    );

    expect(await readdir(outputDirectory)).toEqual([fileName]);
  });

  it('is refused when it holds another file beside a map', async () => {
    const { extractPath, outputDirectory } = await createWorkspaceWithMap();
    await writeFile(path.join(outputDirectory, 'notes.txt'), '');

    await expect(importMap({ extractPath, outputDirectory })).rejects.toThrow('contains notes.txt');
  });
});

const validExtract = encodeExtract();

describe.each([
  ['is missing', undefined, 'no such file'],
  ['is empty', '', 'is empty'],
  ['is XML', '<?xml version="1.0"?><osm></osm>', 'not in OpenStreetMap PBF format'],
  ['is truncated', validExtract.subarray(0, -10), 'truncated or corrupt'],
  [
    'is corrupt',
    Buffer.from(validExtract).fill(0xff, validExtract.length - 20),
    'truncated or corrupt',
  ],
  ['has no roads', encodeExtract({ ways: [] }), 'no routable roads'],
])('an extract that %s', (_, content, expectedCause) => {
  async function importInvalidExtract({ directory, outputDirectory }) {
    const extractPath = path.join(directory, 'invalid.osm.pbf');
    if (content !== undefined) await writeFile(extractPath, content);
    return importMap({ extractPath, outputDirectory });
  }

  it('is rejected with its name and the cause', async () => {
    await expect(importInvalidExtract(await createWorkspace())).rejects.toThrow(
      new RegExp(`invalid\\.osm\\.pbf.*${expectedCause}`),
    );
  });

  it('leaves the previous map intact', async () => {
    const workspace = await createWorkspaceWithMap();

    await expect(importInvalidExtract(workspace)).rejects.toThrow();

    expect(await readMapFiles(workspace.outputDirectory)).toEqual(workspace.previousMap);
  });
});

describe('a places file', () => {
  const createPlace = (properties) =>
    createFeature('Point', [30, 31], { name: 'النور', ...properties });

  async function importPlaces(collection, options) {
    const { extractPath, placesPath, outputDirectory } = await createWorkspace();
    await writeExtract(extractPath);
    await writeFile(
      placesPath,
      typeof collection === 'string' ? collection : JSON.stringify(collection),
    );
    const summary = await importMap({ extractPath, placesPath, outputDirectory, ...options });
    return { summary, ...(await readMapFiles(outputDirectory)) };
  }

  it('adds its places', async () => {
    const features = [createPlace({ category: 'mosque', aliases: ['Al Nour'] })];

    expect((await importPlaces({ features })).places).toEqual(features);
  });

  it('has an unknown category mapped to landmark', async () => {
    const { places } = await importPlaces({ features: [createPlace({ category: 'lighthouse' })] });

    expect(places[0].properties.category).toBe('landmark');
  });

  it('adds no place outside the bounds', async () => {
    const features = [createFeature('Point', [32, 25], { name: 'الكرنك' })];
    const bounds = { west: 29, south: 30, east: 31, north: 32 };

    expect((await importPlaces({ features }, { bounds })).places).toEqual([]);
  });

  it('may start with a byte order mark', async () => {
    const text = `\uFEFF${JSON.stringify({ features: [createPlace()] })}`;

    expect((await importPlaces(text)).places).toHaveLength(1);
  });

  it('has its credit appended to that of OpenStreetMap', async () => {
    const { credit } = await importPlaces({ credit: 'Wikidata (CC0)', features: [] });

    expect(credit).toBe('© OpenStreetMap contributors (ODbL); Wikidata (CC0)');
  });

  it('has its credit overridden by placesCredit', async () => {
    const { credit } = await importPlaces(
      { credit: 'File', features: [] },
      { placesCredit: 'Option' },
    );

    expect(credit).toBe('© OpenStreetMap contributors (ODbL); Option');
  });

  it('is reported when it has no credit', async () => {
    expect((await importPlaces({ features: [createPlace()] })).summary.isPlacesCreditMissing).toBe(
      true,
    );
  });

  it.each([
    ['invalid JSON', '{"features": [', /extra\.geojson.*JSON/],
    ['no features member', [], /extra\.geojson is not a GeoJSON FeatureCollection/],
    [
      'a blank name',
      { features: [createPlace(), createPlace({ name: ' ' })] },
      /features\[1\].*name/,
    ],
    ['a null feature', { features: [null] }, /features\[0\].*Point/],
    [
      'projected coordinates',
      { features: [createFeature('Point', [3339584, 3632749], {})] },
      /in degrees/,
    ],
    [
      'a string as aliases',
      { features: [createPlace({ aliases: 'Al Nour' })] },
      /features\[0\].*aliases/,
    ],
  ])('is rejected for %s', async (_, collection, expectedMessage) => {
    await expect(importPlaces(collection)).rejects.toThrow(expectedMessage);
  });
});
