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
  let listenerPromise;
  let publisherPromise;

  async function checkOutClient() {
    const client = await pool.connect();
    // A lost client that is not released keeps its slot in the pool.
    return client.once('end', () => client.release(true));
  }

  function discardListener() {
    listenerPromise = undefined;
  }

  async function connect() {
    // The adapter makes two attempts after losing a connection during LISTEN, and retries a failed
    // attempt even after it is closed. A promise that never settles ends such an attempt.
    if (listenerPromise || pool.ending) return new Promise(() => {});

    listenerPromise = checkOutClient();
    listenerPromise.then((client) => client.once('end', discardListener), discardListener);
    const listener = await listenerPromise;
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
    const results = await Promise.allSettled([listenerPromise, publisherPromise]);
    await Promise.all([...results.map(({ value: client }) => client?.end()), pool.end()]);
  }

  return { connect, query, events, close };
}
