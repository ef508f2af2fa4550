import path from 'node:path';
import { Router } from 'express';
import { MAP_FILE_NAMES, STARTER_MAP_DIRECTORY } from '../src/map/mapDirectories.js';
import { readFeatureCollection } from '../src/map/readJsonFile.js';

async function readAreas(mapDirectory) {
  const { features } = await readFeatureCollection(path.join(mapDirectory, MAP_FILE_NAMES.areas));
  return features;
}

/**
 * OpenStreetMap stores a sea as coastline ways, not as a polygon, so an imported map has none. It
 * gets the starter map's sea, flagged `isApproximate` so that the preview keeps streets on land.
 */
async function readPreviewAreas(mapDirectory) {
  const areas = await readAreas(mapDirectory);
  if (path.resolve(mapDirectory) === STARTER_MAP_DIRECTORY) return areas;

  const [sea] = await readAreas(STARTER_MAP_DIRECTORY);
  return [{ ...sea, properties: { ...sea.properties, isApproximate: true } }, ...areas];
}

/** Serves the map that the browser preview draws. Mount it at `/dev/map`. */
export function createPreviewMapRoutes(mapDirectory) {
  const router = Router();
  for (const fileName of [MAP_FILE_NAMES.roads, MAP_FILE_NAMES.places]) {
    router.get(`/${fileName}`, (_request, response) => {
      response.sendFile(fileName, { root: mapDirectory });
    });
  }
  router.get(`/${MAP_FILE_NAMES.areas}`, async (_request, response) => {
    response.json({ type: 'FeatureCollection', features: await readPreviewAreas(mapDirectory) });
  });
  return router;
}
