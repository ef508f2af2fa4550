import { describe, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

const queryRows = (sql) => server.context.database.queryRows(sql);

describe('seedDatabase', () => {
  it('refuses a database that has users and was never seeded', async () => {
    await queryRows('DROP TABLE IF EXISTS dev_seed');
    await createCustomer(server);

    await expect(seedDatabase(server)).rejects.toThrow('is not a dev database');
  });

  it('starts over after an interrupted seed', async () => {
    function findAddress() {
      throw new Error('Interrupted before the first trip');
    }
    const context = { ...server.context, cityMap: { ...server.context.cityMap, findAddress } };
    await expect(seedDatabase({ url: server.url, context })).rejects.toThrow('Interrupted');

    await seedDatabase(server);

    expect(await queryRows('SELECT id FROM promotions')).toHaveLength(4);
  });
});
