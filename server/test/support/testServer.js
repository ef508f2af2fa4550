import { afterAll, beforeAll, beforeEach } from 'vitest';
import { resetDatabase } from './resetDatabase.js';
import { startThrowawayServer } from './throwawayServer.js';

/**
 * Runs the real server for one test file, on the starter map, with fake senders and with response
 * validation. Each test starts from an empty database. Background jobs do not run: tests call them.
 *
 * @param {Record<string, string>} [variables] Environment variables that replace the defaults.
 * @returns {{ url: string, context: import('../../src/startServer.js').Context }}
 */
export function setUpTestServer(variables) {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await startThrowawayServer({ variables }));
  });
  beforeEach(() => resetDatabase(server.context.database));
  afterAll(() => server.stop());

  return server;
}
