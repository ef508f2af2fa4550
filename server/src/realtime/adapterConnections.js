import { EventEmitter } from 'node:events';
import { createPool } from '../db/database.js';

/**
 * Provides the two methods of a pg.Pool that Socket.IO's PostgreSQL adapter calls: it listens on
 * the client from `connect`, and publishes through `query`. `events` emits `listening` whenever the
 * adapter gets a client, which it asks for again after losing one.
 */
export function createAdapterConnections({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, logger, poolSize: 2, pipeline: true });
  const events = new EventEmitter();
  let publisherPromise;

  async function checkOutClient() {
    const client = await pool.connect();
    // A lost client that is not released keeps its slot in the pool.
    return client.once('end', () => client.release(true));
  }

  async function connect() {
    const listener = await checkOutClient();
    events.emit('listening');
    return listener;
  }

  function discardPublisher() {
    publisherPromise = undefined;
  }

  /** One pipelined client sends the events in order, without a round trip between them. */
  async function query(sql, values) {
    if (!publisherPromise) {
      publisherPromise = checkOutClient();
      publisherPromise.then((client) => client.once('end', discardPublisher), discardPublisher);
    }
    const publisher = await publisherPromise;
    return publisher.query(sql, values);
  }

  /** Resolves once the events that are in the pipeline have been published. */
  async function close() {
    const [{ value: publisher }] = await Promise.allSettled([publisherPromise]);
    await publisher?.end();
    await pool.end();
  }

  return { connect, query, events, close };
}
