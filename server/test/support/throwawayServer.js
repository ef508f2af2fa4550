import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/localDatabase.js';
import { startDevServer } from '../../dev/startDevServer.js';
import { readConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createLogger } from '../../src/logger.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';

export const TEST_SESSION_SECRET = 'test-session-secret-of-32-characters';

export function createTestDatabaseUrl() {
  return getDatabaseUrl(`trosi_test_${randomUUID().replaceAll('-', '')}`);
}

/** Creates a migrated throwaway database and returns its address. */
export async function createTestDatabase() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

/**
 * Starts the dev server on a free port, with the starter map and a database and upload directory
 * that `stop` removes. It also serves the files of `staticDirectory`, when given. `variables` replace
 * the default environment variables.
 */
export async function startThrowawayServer({ staticDirectory, variables } = {}) {
  const config = readConfig({
    DATABASE_URL: await createTestDatabase(),
    DATABASE_POOL_SIZE: '6',
    SESSION_SECRET: TEST_SESSION_SECRET,
    USER_REQUESTS_PER_MINUTE: '100000',
    ADDRESS_REQUESTS_PER_MINUTE: '100000',
    UPLOAD_DIRECTORY: await mkdtemp(join(tmpdir(), 'trosi-uploads-')),
    MAP_DIRECTORY: STARTER_MAP_DIRECTORY,
    ...variables,
  });
  const server = await startDevServer({
    config: { ...config, port: 0 },
    logger: createLogger('error'),
    middleware: staticDirectory ? [express.static(staticDirectory)] : [],
  });
  const url = `http://127.0.0.1:${server.port}`;
  // Loading openapi.yaml blocks the event loop, which could time out a test's first connection.
  await fetch(`${url}/health`);

  async function stop() {
    await server.stop();
    await dropDatabase(config.databaseUrl);
    await rm(config.uploadDirectory, { recursive: true });
  }

  return { url, context: server.context, stop };
}
