import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { findFreePort } from './serverProcess.js';

/** Starts a TCP proxy in front of a database, so that a test can make it unreachable. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const port = await findFreePort();
  const connections = new Set();
  let isStalled = false;

  const server = createServer((connection) => {
    connections.add(connection);
    if (isStalled) connection.cork();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    // pipeline destroys both sockets when either one fails, which is all that a proxy has to do.
    pipeline(connection, upstream, connection, () => connections.delete(connection));
  });

  async function open() {
    isStalled = false;
    connections.forEach((connection) => connection.uncork());
    if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Keeps the connections open, but withholds the database's replies until `open`. */
  function stall() {
    isStalled = true;
    connections.forEach((connection) => connection.cork());
  }

  function cutConnections() {
    connections.forEach((connection) => connection.destroy());
  }

  /** Cuts the current connections and refuses new ones. */
  async function close() {
    const closing = once(server.close(), 'close');
    cutConnections();
    await closing;
  }

  await open();
  const url = Object.assign(new URL(databaseUrl), { hostname: '127.0.0.1', port }).href;
  return { url, open, stall, cutConnections, close };
}
