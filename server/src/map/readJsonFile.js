import { readFile } from 'node:fs/promises';

/** Parses a UTF-8 JSON file. A read or syntax error is rethrown with `filePath` in its message. */
export async function readJsonFile(filePath) {
  try {
    // TextDecoder drops the byte order mark that Windows editors write and JSON.parse rejects.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
}

export async function readFeatureCollection(filePath) {
  const collection = await readJsonFile(filePath);
  if (!Array.isArray(collection?.features)) {
    throw new Error(`${filePath} is not a GeoJSON FeatureCollection`);
  }
  return collection;
}
