import { connectClient } from '../../src/db/checkDatabase.js';
import { seedAccounts } from './seedAccounts.js';
import { PROMOTIONS, SETTINGS } from './seedData.js';
import { relocateTrips, seedTrips } from './seedTrips.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const PROMOTION_DURATION_DAYS = 30;

/**
 * Throws if the database has users but was never seeded. DATABASE_URL may name a production
 * database, where the seed would add an administrator and switch verification off.
 */
export async function assertDevDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  const hasRows = async (sql) => (await client.query(sql)).rowCount > 0;
  const hasTable = (name) => hasRows(`SELECT WHERE to_regclass('${name}') IS NOT NULL`);
  try {
    const hasUsers = (await hasTable('users')) && (await hasRows('SELECT FROM users LIMIT 1'));
    if (hasUsers && !(await hasTable('dev_seed'))) {
      throw new Error(
        `Database "${client.database}" has users and is not a dev database; change DATABASE_URL.`,
      );
    }
  } finally {
    await client.end();
  }
}

function formatDateFromToday(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

async function seedPromotions(admin) {
  for (const promotion of PROMOTIONS) {
    await admin.sendRequest('POST', '/admin/promotions', {
      ...promotion,
      validFrom: formatDateFromToday(-1),
      validTo: formatDateFromToday(PROMOTION_DURATION_DAYS),
    });
  }
}

async function createSeedData(server) {
  const { database } = server.context;
  const { admin, customer, driver } = await seedAccounts(server);
  await admin.sendRequest('PATCH', '/admin/settings', SETTINGS);
  await seedPromotions(admin);
  const tripIds = await seedTrips(server.context, { customer, driver });
  await driver.sendRequest('POST', '/auth/logout');
  await database.queryRows(`UPDATE users SET created_at = created_at - interval '8 days'`);
  await database.queryRows('INSERT INTO dev_seed (trip_ids) VALUES ($1)', [tripIds]);
}

/**
 * Seeds an empty database through the API. Later calls keep the developer's changes, and only move
 * the seeded trips to the loaded map. The `dev_seed` table marks a dev database, and its one row a
 * finished seed.
 *
 * @param {import('../apiSession.js').DevServer} server
 */
export async function seedDatabase(server) {
  const { config, database } = server.context;
  await assertDevDatabase(config.databaseUrl);
  await database.queryRows('CREATE TABLE IF NOT EXISTS dev_seed (trip_ids uuid[] NOT NULL)');

  const finishedSeed = await database.queryRow('SELECT trip_ids FROM dev_seed');
  if (finishedSeed) {
    await relocateTrips(server.context, finishedSeed.tripIds);
  } else {
    // An interrupted seed may have left rows.
    await database.queryRows('TRUNCATE users, promotions RESTART IDENTITY CASCADE');
    await createSeedData(server);
  }
}
