import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { dropDatabase } from '../../dev/localDatabase.js';
import { createSessionTokens } from '../../src/auth/sessionTokens.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';
import { findFreePort, spawnServerProcess } from './serverProcess.js';
import { createTestDatabase, TEST_SESSION_SECRET } from './throwawayServer.js';

/**
 * Lets one test file run production server processes on one throwaway database. The `context` of
 * each server holds what the fixtures need, on a connection of the test's own.
 */
export function setUpProductionServers() {
  const servers = [];
  let directory;
  let context;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'trosi-production-'));
    await cp(STARTER_MAP_DIRECTORY, join(directory, 'map'), { recursive: true });
    const databaseUrl = await createTestDatabase();
    const pool = createPool({ databaseUrl, poolSize: 3, logger: createLogger('error') });
    context = {
      config: { databaseUrl },
      database: createDatabase(pool),
      sessionTokens: await createSessionTokens(TEST_SESSION_SECRET),
    };
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.kill('SIGKILL')));
    await context.database.close();
    await dropDatabase(context.config.databaseUrl);
    await rm(directory, { recursive: true });
  });

  /** Spawns a process without waiting for it. `variables` replace those of its environment. */
  async function spawnServer(variables) {
    const environment = {
      DATABASE_URL: context.config.databaseUrl,
      DATABASE_POOL_SIZE: 4,
      SESSION_SECRET: TEST_SESSION_SECRET,
      PORT: await findFreePort(),
      MAP_DIRECTORY: join(directory, 'map'),
      UPLOAD_DIRECTORY: join(directory, 'uploads'),
      WHATSAPP_API_URL: `http://127.0.0.1:${await findFreePort()}`,
      ...variables,
    };
    const logPath = join(directory, `${randomUUID()}.log`);
    const server = { ...spawnServerProcess({ environment, logPath }), context };
    servers.push(server);
    return server;
  }

  async function startServer(variables) {
    const server = await spawnServer(variables);
    await server.waitUntilListening();
    return server;
  }

  return { spawnServer, startServer, getDatabaseUrl: () => context.config.databaseUrl };
}
