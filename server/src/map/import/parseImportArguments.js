import path from 'node:path';
import { parseArgs } from 'node:util';
import { isWithinBounds, WORLD_BOUNDS } from '../geometry.js';

const USAGE =
  'npm run map:import -- <file.osm.pbf> [--places <file.geojson>] [--credit <text>] [--bounds w,s,e,n]';

/** Converts the arguments of `map:import` to importMap options, with paths resolved against `baseDirectory`. */
export function parseImportArguments(args, baseDirectory) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { places: { type: 'string' }, credit: { type: 'string' }, bounds: { type: 'string' } },
  });
  if (positionals.length !== 1) {
    throw new Error(`Expected one extract file, received ${positionals.length}.\nUsage: ${USAGE}`);
  }

  return {
    extractPath: path.resolve(baseDirectory, positionals[0]),
    placesPath:
      values.places === undefined ? undefined : path.resolve(baseDirectory, values.places),
    placesCredit: values.credit,
    bounds: values.bounds === undefined ? undefined : parseBounds(values.bounds),
  };
}

function parseBounds(text) {
  const values = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const [west, south, east, north] = values;
  const isValid =
    values.length === 4 &&
    west < east &&
    south < north &&
    isWithinBounds({ lat: south, lng: west }, WORLD_BOUNDS) &&
    isWithinBounds({ lat: north, lng: east }, WORLD_BOUNDS);
  if (!isValid) {
    throw new Error(
      `--bounds must be west,south,east,north in degrees with west < east and south < north, received "${text}"`,
    );
  }
  return { west, south, east, north };
}
