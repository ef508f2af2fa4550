import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the paths of an import inside an empty directory that is removed after the test. */
export async function createWorkspace() {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'trosi-map-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return {
    directory,
    extractPath: path.join(directory, 'city.osm.pbf'),
    placesPath: path.join(directory, 'extra.geojson'),
    outputDirectory: path.join(directory, 'map'),
  };
}
