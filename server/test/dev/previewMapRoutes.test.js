import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createPreviewMapRoutes } from '../../dev/previewMapRoutes.js';
import { isInsideRing } from '../../scripts/starterMap/plane.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';

const OFFSHORE_COORDINATE = [29.9, 31.3];
const PARK = { type: 'Feature', properties: { kind: 'park' }, geometry: null };

async function fetchFeatures(mapDirectory, fileName) {
  const app = express().use('/dev/map', createPreviewMapRoutes(mapDirectory));
  const { body } = await request(app).get(`/dev/map/${fileName}`).expect(200);
  return body.features;
}

async function createImportedMap(areas) {
  const directory = await mkdtemp(path.join(tmpdir(), 'preview-map-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'areas.geojson'), JSON.stringify({ features: areas }));
  return directory;
}

describe('createPreviewMapRoutes', () => {
  it.each([
    ['roads.geojson', 'LineString'],
    ['places.geojson', 'Point'],
    ['areas.geojson', 'Polygon'],
  ])('serves %s', async (fileName, expectedType) => {
    const [feature] = await fetchFeatures(STARTER_MAP_DIRECTORY, fileName);

    expect(feature.geometry.type).toBe(expectedType);
  });

  it('puts an approximate sea under the areas of an imported map', async () => {
    const [sea, ...areas] = await fetchFeatures(await createImportedMap([PARK]), 'areas.geojson');

    expect(sea.properties).toEqual({ kind: 'water', isApproximate: true });
    expect(isInsideRing(OFFSHORE_COORDINATE, sea.geometry.coordinates[0])).toBe(true);
    expect(areas).toEqual([PARK]);
  });

  it('adds no second sea to the starter map', async () => {
    const areas = await fetchFeatures(STARTER_MAP_DIRECTORY, 'areas.geojson');

    expect(areas.filter(({ properties }) => properties.isApproximate)).toEqual([]);
  });
});
