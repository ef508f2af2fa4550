import { extractOsmFeatures } from './extractOsmFeatures.js';
import { readPlacesFile } from './readPlacesFile.js';
import { assertReplaceable, writeMapDirectory } from './writeMapDirectory.js';

const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors (ODbL)';

/**
 * Converts an OpenStreetMap extract to a map directory. Any error leaves the previous map intact.
 *
 * @param {object} options
 * @param {string} options.extractPath An .osm.pbf file.
 * @param {string} options.outputDirectory
 * @param {string} [options.placesPath] A GeoJSON file of additional places.
 * @param {string} [options.placesCredit] Overrides the `credit` member of that file.
 * @param {{ west: number, south: number, east: number, north: number }} [options.bounds]
 * @param {(fractionRead: number) => void} [options.onProgress]
 * @returns {Promise<{ roadCount: number, placeCount: number, areaCount: number, credit: string, isPlacesCreditMissing: boolean }>}
 */
export async function importMap({
  extractPath,
  outputDirectory,
  placesPath,
  placesCredit,
  bounds,
  onProgress,
}) {
  // Reading a country's extract takes minutes, so the checks that can fail quickly come first.
  await assertReplaceable(outputDirectory);
  const placesFile = placesPath ? await readPlacesFile(placesPath, bounds) : { places: [] };

  const {
    roads,
    places: osmPlaces,
    areas,
  } = await extractOsmFeatures(extractPath, { bounds, onProgress });
  if (roads.length === 0) {
    const scope = bounds ? ' inside --bounds (the order is west,south,east,north)' : '';
    throw new Error(`${extractPath} contains no routable roads${scope}`);
  }

  const places = [...osmPlaces, ...placesFile.places];
  const additionalCredit = placesCredit || placesFile.credit;
  const credit = [OPENSTREETMAP_CREDIT, additionalCredit].filter(Boolean).join('; ');
  await writeMapDirectory(outputDirectory, { credit, roads, places, areas });

  return {
    roadCount: roads.length,
    placeCount: places.length,
    areaCount: areas.length,
    credit,
    isPlacesCreditMissing: placesFile.places.length > 0 && !additionalCredit,
  };
}
