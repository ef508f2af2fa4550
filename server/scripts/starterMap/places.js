import { readFileSync } from 'node:fs';
import { projectCoordinate } from './plane.js';

/** Reads a CSV file of this directory. No field in these files is quoted or contains a comma. */
function readRows(fileName) {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((key, index) => [key, row[index]])));
}

function createPlace({ name, category, aliases, lat, lng }) {
  return {
    properties: { name, category, aliases: aliases.split('|') },
    point: projectCoordinate([Number(lng), Number(lat)]),
  };
}

/** Returns the districts and villages. Side streets are generated within `radiusMeters` of each. */
export function readSettlements() {
  return readRows('settlements.csv').map((row) => ({
    ...createPlace({ ...row, category: 'area' }),
    radiusMeters: Number(row.radiusMeters),
  }));
}

export function readLandmarks() {
  return readRows('landmarks.csv').map(createPlace);
}
