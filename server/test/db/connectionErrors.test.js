import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { expect, it } from 'vitest';
import { isDatabaseUnavailableError } from '../../src/db/connectionErrors.js';

it('classifies a missing Unix socket as an unavailable database', async () => {
  const client = new pg.Client({ host: import.meta.dirname });

  await expect(client.connect()).rejects.toSatisfy(isDatabaseUnavailableError);
});

it('does not classify a missing file as an unavailable database', async () => {
  const content = readFile(path.join(import.meta.dirname, 'missing.jpg'));

  await expect(content).rejects.not.toSatisfy(isDatabaseUnavailableError);
});
