import { createPool } from '../db/database.js';

/**
 * The two methods of a pg.Pool that Socket.IO's PostgreSQL adapter calls: it listens on the client
 * from `connect`, and publishes through `query`. `onListenerRestored` is called when the adapter
 * connects again after an interruption, during which it missed the events of other processes.
 */
export function createAdapterConnections({ databaseUrl, logger, onListenerRestored }) {
  const listenerPool = createPool({ databaseUrl, poolSize: 1, logger });
  // With one connection, events leave in the order of their emission.
  const publisherPool = createPool({ databaseUrl, poolSize: 1, logger });
  let wasInterrupted = false;
  let lastQuery;

  async function connect() {
    const client = await listenerPool.connect();
    client.once('end', () => {
      wasInterrupted = true;
      // The adapter does not release a lost connection, which would exhaust the pool.
      client.release(true);
    });
    if (wasInterrupted) onListenerRestored();
    return client;
  }

  function query(sql, values) {
    lastQuery = publisherPool.query(sql, values);
    return lastQuery;
  }

  async function close() {
    // An ending pool drops the queries that wait for its connection.
    await Promise.allSettled([lastQuery]);
    await Promise.all([listenerPool.end(), publisherPool.end()]);
  }

  return { connect, query, close };
}
