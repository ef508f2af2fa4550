import { isWithinBounds, WORLD_BOUNDS } from '../geometry.js';
import { readFeatureCollection } from '../readJsonFile.js';
import { createFeature } from './createFeature.js';
import { createNameProperties } from './osmNames.js';
import { PLACE_CATEGORIES } from './placeCategories.js';

/**
 * Reads and validates the GeoJSON file given to `--places`, and keeps the places inside `bounds`.
 *
 * @returns {Promise<{ places: object[], credit?: string }>}
 */
export async function readPlacesFile(filePath, bounds = WORLD_BOUNDS) {
  const { features, credit } = await readFeatureCollection(filePath);
  if (credit !== undefined && !isText(credit)) {
    throw new Error(`${filePath}: credit must be a non-empty string`);
  }
  features.forEach((feature, index) => {
    const problem = findFeatureProblem(feature);
    if (problem) throw new Error(`${filePath}: features[${index}] ${problem}`);
  });

  const places = features
    .filter(({ geometry }) => isPositionWithin(geometry.coordinates, bounds))
    .map(({ geometry, properties: { name, aliases, category } }) =>
      createFeature('Point', geometry.coordinates.slice(0, 2), {
        ...createNameProperties(name, aliases ?? []),
        category: PLACE_CATEGORIES.includes(category) ? category : 'landmark',
      }),
    );
  return { places, credit };
}

function findFeatureProblem(feature) {
  const { geometry, properties } = feature ?? {};
  if (geometry?.type !== 'Point' || !isPositionWithin(geometry.coordinates, WORLD_BOUNDS)) {
    return 'must have a Point geometry with [longitude, latitude] in degrees';
  }
  if (!isText(properties?.name)) return 'must have a non-empty properties.name';

  const aliases = properties.aliases ?? [];
  if (!Array.isArray(aliases) || aliases.some((alias) => typeof alias !== 'string')) {
    return 'must have an array of strings as properties.aliases';
  }
  return undefined;
}

function isPositionWithin(position, bounds) {
  if (!Array.isArray(position) || !position.every(Number.isFinite)) return false;
  const [lng, lat] = position;
  return isWithinBounds({ lat, lng }, bounds);
}

function isText(value) {
  return typeof value === 'string' && value.trim() !== '';
}
