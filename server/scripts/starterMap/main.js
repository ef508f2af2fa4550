import { mkdir, writeFile } from 'node:fs/promises';
import { buildStarterMap } from './buildStarterMap.js';

const OUTPUT_DIRECTORY = new URL('../../data/starter/', import.meta.url);

const { credit, ...layers } = buildStarterMap();
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('map.json', OUTPUT_DIRECTORY),
  `${JSON.stringify({ formatVersion: 1, credit }, null, 2)}\n`,
);
for (const [layerName, features] of Object.entries(layers)) {
  const lines = features.map((feature) => JSON.stringify(feature)).join(',\n');
  await writeFile(
    new URL(`${layerName}.geojson`, OUTPUT_DIRECTORY),
    `{"type":"FeatureCollection","features":[\n${lines}\n]}\n`,
  );
  console.log(`${layerName}: ${features.length} features`);
}
