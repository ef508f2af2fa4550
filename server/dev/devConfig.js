import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { readConfig } from '../src/config.js';
import { DEFAULT_MAP_DIRECTORY, hasMap, STARTER_MAP_DIRECTORY } from '../src/map/mapDirectories.js';
import { DEV_DATABASE_URL } from './localDatabase.js';

const SESSION_SECRET_FILE = new URL('../data/dev-session-secret', import.meta.url);

/** The secret is random so that nobody can forge a token, and stored so that sign-ins last. */
function loadSessionSecret() {
  if (!existsSync(SESSION_SECRET_FILE)) {
    writeFileSync(SESSION_SECRET_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SESSION_SECRET_FILE, 'utf8');
}

/** Returns the directory of the imported map when there is one, else that of the starter map. */
export function findDevMapDirectory() {
  return hasMap(DEFAULT_MAP_DIRECTORY) ? DEFAULT_MAP_DIRECTORY : STARTER_MAP_DIRECTORY;
}

/** Reads the server's configuration from `environment`, with a default for every variable. */
export function readDevConfig(environment) {
  return readConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    SESSION_SECRET: loadSessionSecret(),
    LOG_LEVEL: 'warn',
    MAP_DIRECTORY: findDevMapDirectory(),
    ...environment,
  });
}
