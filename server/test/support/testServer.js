import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createFakeOtpSender } from '../../dev/fakeOtpSender.js';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/localDatabase.js';
import { readConfig } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createLogger } from '../../src/logger.js';
import { loadMap } from '../../src/map/loadMap.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';
import { startServer } from '../../src/startServer.js';
import { resetDatabase } from './resetDatabase.js';

export const TEST_SESSION_SECRET = 'test-session-secret-of-32-characters';

/** Creates a migrated throwaway database and returns its address. */
export async function createTestDatabase() {
  const databaseUrl = getDatabaseUrl(`trosi_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfAbsent(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

/**
 * Runs the real server for one test file, on the starter map, with fake senders and with response
 * validation. Each test starts from an empty database. Background jobs do not run: tests call them.
 *
 * @returns {{ url: string, context: import('../../src/startServer.js').Context }}
 */
export function setUpTestServer() {
  const testServer = {};
  let server;

  beforeAll(async () => {
    const config = readConfig({
      DATABASE_URL: await createTestDatabase(),
      DATABASE_POOL_SIZE: '6',
      SESSION_SECRET: TEST_SESSION_SECRET,
      USER_REQUESTS_PER_MINUTE: '100000',
      ADDRESS_REQUESTS_PER_MINUTE: '100000',
      UPLOAD_DIRECTORY: await mkdtemp(join(tmpdir(), 'trosi-uploads-')),
    });
    const logger = createLogger('error');
    server = await startServer({
      config: { ...config, port: 0 },
      logger,
      cityMap: await loadMap(STARTER_MAP_DIRECTORY),
      otpSender: createFakeOtpSender(logger),
      createPushGateway: createFakePushGateway,
      validateResponses: true,
    });
    Object.assign(testServer, { url: `http://127.0.0.1:${server.port}`, context: server.context });
  });

  beforeEach(() => resetDatabase(server.context.database));

  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.context.config.databaseUrl);
    await rm(server.context.config.uploadDirectory, { recursive: true });
  });

  return testServer;
}
