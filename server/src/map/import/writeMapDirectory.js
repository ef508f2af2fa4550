import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, realpath, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAP_FILE_NAMES, MAP_FORMAT_VERSION } from '../mapDirectories.js';

/** Throws unless `directory` is absent, empty, or holds a map and nothing else. */
export async function assertReplaceable(directory) {
  const entries = existsSync(directory) ? await readdir(directory) : [];
  const isMap = entries.includes(MAP_FILE_NAMES.manifest) && entries.includes(MAP_FILE_NAMES.roads);
  const mapEntries = isMap ? Object.values(MAP_FILE_NAMES) : [];
  const foreignEntry = entries.find((entry) => !mapEntries.includes(entry));
  if (foreignEntry) {
    throw new Error(
      `${directory} contains ${foreignEntry}, which is not part of a map; move it or set MAP_DIRECTORY to another directory`,
    );
  }
}

/**
 * Writes a complete map beside `directory` and then renames it into position, so that the
 * directory never holds a partial map or files of two maps.
 */
export async function writeMapDirectory(directory, map) {
  await assertReplaceable(directory);
  await mkdir(directory, { recursive: true });
  // Resolving a symbolic link replaces its target and keeps the link.
  const targetDirectory = await realpath(directory);

  const workDirectory = await mkdtemp(`${targetDirectory}.import-`);
  const nextDirectory = path.join(workDirectory, 'next');
  const previousDirectory = path.join(workDirectory, 'previous');
  try {
    await writeMapFiles(nextDirectory, map);
    // rename() cannot replace a non-empty directory, so the previous map moves aside first.
    await rename(targetDirectory, previousDirectory);
    await rename(nextDirectory, targetDirectory);
  } finally {
    if (!existsSync(targetDirectory)) await rename(previousDirectory, targetDirectory);
    await rm(workDirectory, { recursive: true });
  }
}

async function writeMapFiles(directory, { credit, roads, places, areas }) {
  const writeJson = (fileName, value) =>
    writeFile(path.join(directory, fileName), JSON.stringify(value), { flush: true });

  await mkdir(directory);
  await writeJson(MAP_FILE_NAMES.manifest, { formatVersion: MAP_FORMAT_VERSION, credit });
  for (const [layer, features] of Object.entries({ roads, places, areas })) {
    await writeJson(MAP_FILE_NAMES[layer], { type: 'FeatureCollection', features });
  }
}
