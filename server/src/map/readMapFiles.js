import path from 'node:path';
import { MAP_FILE_NAMES, MAP_FORMAT_VERSION } from './mapDirectories.js';
import { readFeatureCollection, readJsonFile } from './readJsonFile.js';

/** Returns the credit line and the road and place features of a map directory. */
export async function readMapFiles(directory) {
  const manifestPath = path.join(directory, MAP_FILE_NAMES.manifest);
  const { formatVersion, credit } = await readJsonFile(manifestPath);
  if (formatVersion !== MAP_FORMAT_VERSION) {
    throw new Error(
      `${manifestPath} has formatVersion ${formatVersion}, expected ${MAP_FORMAT_VERSION}; run map:import again`,
    );
  }

  const roadsPath = path.join(directory, MAP_FILE_NAMES.roads);
  const roads = await readFeatureCollection(roadsPath);
  if (roads.features.length === 0) throw new Error(`${roadsPath} contains no roads`);

  const places = await readFeatureCollection(path.join(directory, MAP_FILE_NAMES.places));
  return { credit, roads: roads.features, places: places.features };
}
