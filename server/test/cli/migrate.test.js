import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/localDatabase.js';
import { findFreePort } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/throwawayServer.js';
import { runCliScript } from './runCliScript.js';

it('applies nothing to a migrated database', async () => {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const { stdout } = await runCliScript('migrate', { DATABASE_URL: databaseUrl });

  expect(stdout).toBe('No pending migrations.\n');
});

it('names the address of an unreachable database in one line', async () => {
  const address = `trosi@127.0.0.1:${await findFreePort()}`;

  const command = runCliScript('migrate', { DATABASE_URL: `postgres://${address}/trosi` });

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^.*${address}.*DATABASE_URL.*\n$`)),
  });
});
