import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { findFreePort } from './serverProcess.js';

/** Returns the `net.connect` options of the TCP port or Unix socket that pg would use. */
function getDatabaseAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

function createProxyUrl(databaseUrl, port) {
  const url = new URL(databaseUrl);
  // These parameters take precedence over the host and port in the URL's authority.
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', port);
  return url.href;
}

/** Starts a TCP proxy in front of a database, so that a test can make it unreachable. */
export async function startDatabaseProxy(databaseUrl) {
  const databaseAddress = getDatabaseAddress(databaseUrl);
  const port = await findFreePort();
  const connections = new Set();
  let isStalled = false;

  const server = createServer((connection) => {
    connections.add(connection);
    if (isStalled) connection.cork();
    const upstream = connect(databaseAddress);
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
  return { url: createProxyUrl(databaseUrl, port), open, stall, cutConnections, close };
}
