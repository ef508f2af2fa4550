import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/localDatabase.js';
import { createLogger } from '../../src/logger.js';
import { createAdapterConnections } from '../../src/realtime/adapterConnections.js';

function createConnections() {
  const databaseUrl = getDatabaseUrl('postgres');
  return createAdapterConnections({ databaseUrl, logger: createLogger('error') });
}

it('keeps a connection for publishing when the adapter connects twice', async () => {
  const connections = createConnections();
  onTestFinished(connections.close);

  await Promise.race([connections.connect(), connections.connect()]);

  await expect(connections.query('SELECT 1')).resolves.toHaveProperty('rowCount', 1);
});

it('closes a listener that the adapter has not released', async () => {
  const connections = createConnections();
  const listener = await connections.connect();

  await connections.close();

  await expect(listener.query('SELECT 1')).rejects.toThrow();
});

it('gives the adapter no failure to retry after closing', async () => {
  const connections = createConnections();

  await connections.close();

  expect(await Promise.race([connections.connect(), setImmediate('pending')])).toBe('pending');
});
