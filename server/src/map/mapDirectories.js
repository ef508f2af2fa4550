import { existsSync } from 'node:fs';
import path from 'node:path';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../data');

export const STARTER_MAP_DIRECTORY = path.join(DATA_DIRECTORY, 'starter');
export const DEFAULT_MAP_DIRECTORY = path.join(DATA_DIRECTORY, 'city');

export const MAP_FORMAT_VERSION = 1;

export const MAP_FILE_NAMES = {
  manifest: 'map.json',
  roads: 'roads.geojson',
  places: 'places.geojson',
  areas: 'areas.geojson',
};

export function hasMap(directory) {
  return existsSync(path.join(directory, MAP_FILE_NAMES.manifest));
}
