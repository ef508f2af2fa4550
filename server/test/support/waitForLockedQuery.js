import { vi } from 'vitest';

/** Resolves once a query on the test's database is waiting for a lock. */
export async function waitForLockedQuery(database) {
  const findLockedQuery = () =>
    database.queryRow(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  await vi.waitUntil(findLockedQuery, { timeout: 15_000 });
}
