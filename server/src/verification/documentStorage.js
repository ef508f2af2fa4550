import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const OWNER_ONLY_FILE_MODE = 0o600;

// One directory per user, so that erasure also removes files that a crash left unreferenced.
function getUserDirectory({ uploadDirectory }, userId) {
  return join(uploadDirectory, userId);
}

/** Creates UPLOAD_DIRECTORY if absent, and throws unless the process can write to it. */
export async function prepareUploadDirectory({ uploadDirectory }) {
  try {
    await mkdir(uploadDirectory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
    await access(uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`UPLOAD_DIRECTORY is not writable: ${error.message}`, { cause: error });
  }
}

/** Writes a JPEG under a new random name, and returns that name. */
export async function saveDocument(config, userId, image) {
  const directory = getUserDirectory(config, userId);
  const fileName = `${randomUUID()}.jpg`;
  await mkdir(directory, { recursive: true, mode: OWNER_ONLY_DIRECTORY_MODE });
  await writeFile(join(directory, fileName), image, { mode: OWNER_ONLY_FILE_MODE, flush: true });
  return fileName;
}

export function readDocument(config, userId, fileName) {
  return readFile(join(getUserDirectory(config, userId), fileName));
}

export function listDocuments(config, userId) {
  return readdir(getUserDirectory(config, userId));
}

export async function deleteDocuments(config, userId, fileNames) {
  const directory = getUserDirectory(config, userId);
  await Promise.all(fileNames.map((fileName) => rm(join(directory, fileName), { force: true })));
}

export function deleteAllDocuments(config, userId) {
  return rm(getUserDirectory(config, userId), { recursive: true, force: true });
}
