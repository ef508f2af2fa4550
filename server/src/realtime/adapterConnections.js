import { EventEmitter } from 'node:events';
import { createPool } from '../db/database.js';

/**
 * Provides the two methods of a pg.Pool that Socket.IO's PostgreSQL adapter calls: it listens on
 * the client from `connect`, and publishes through `query`. `events` emits `listening` whenever the
 * adapter gets a client, which it asks for again after losing one.
 */
export function createAdapterConnections({ databaseUrl, logger }) {
  const listenerPool = createPool({ databaseUrl, poolSize: 1, logger });
  // With one connection, events leave in the order of their emission.
  const publisherPool = createPool({ databaseUrl, poolSize: 1, logger });
  const events = new EventEmitter();
  let lastQuery;

  async function connect() {
    const client = await listenerPool.connect();
    // The adapter does not release a lost connection, which would exhaust the pool.
    client.once('end', () => client.release(true));
    events.emit('listening');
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

  return { connect, query, events, close };
}
