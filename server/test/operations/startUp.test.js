import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/localDatabase.js';
import { STARTER_MAP_DIRECTORY } from '../../src/map/mapDirectories.js';
import { setUpProductionServers } from '../support/productionServers.js';
import { findFreePort } from '../support/serverProcess.js';
import { createTestDatabaseUrl } from '../support/throwawayServer.js';

const { spawnServer } = setUpProductionServers();

/** Returns the one line that a server prints when it cannot start with `variables`. */
async function readStartUpError(variables) {
  const server = await spawnServer(variables);
  expect(await server.exitCode).toBe(1);
  const lines = server.readLog().trim().split('\n');
  expect(lines).toHaveLength(1);
  return lines[0];
}

it.each([
  { description: 'holds no map', directory: import.meta.dirname },
  { description: 'is the starter map', directory: STARTER_MAP_DIRECTORY },
])('names map:import when MAP_DIRECTORY $description', async ({ directory }) => {
  expect(await readStartUpError({ MAP_DIRECTORY: directory })).toContain('npm run map:import');
});

it('names the address but not the password of an unreachable database', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  const line = await readStartUpError({ DATABASE_URL: `postgres://trosi:s3cret@${address}/trosi` });

  expect(line).toMatch(new RegExp(`${address}.*DATABASE_URL`));
  expect(line).not.toContain('s3cret');
});

it('names the migrate command when migrations are pending', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  expect(await readStartUpError({ DATABASE_URL: databaseUrl })).toContain('npm run migrate');
});

it('names an UPLOAD_DIRECTORY that cannot be created', async () => {
  const line = await readStartUpError({ UPLOAD_DIRECTORY: `${import.meta.filename}/uploads` });

  expect(line).toContain('UPLOAD_DIRECTORY is not writable');
});

it('names a port that is in use', async () => {
  const otherServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => otherServer.close());
  await once(otherServer, 'listening');
  const { port } = otherServer.address();

  const line = await readStartUpError({ PORT: port, LOG_LEVEL: 'error' });

  expect(line).toContain(`address already in use 127.0.0.1:${port}`);
});
