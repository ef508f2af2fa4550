import { once } from 'node:events';
import { createSessionTokens } from './auth/sessionTokens.js';
import { createDatabase, createPool } from './db/database.js';
import { createApp } from './http/createApp.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createRequestLimits } from './http/requestLimits.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';

const DRAIN_INTERVAL_MS = 50;

/**
 * The dependencies that routes, services and jobs receive as their `context` argument.
 *
 * @typedef {object} Context
 * @property {ReturnType<import('./config.js').readConfig>} config
 * @property {import('pino').Logger} logger
 * @property {ReturnType<typeof createDatabase>} database
 * @property {Awaited<ReturnType<import('./map/loadMap.js').loadMap>>} cityMap
 * @property {Awaited<ReturnType<typeof createSessionTokens>>} sessionTokens
 * @property {ReturnType<typeof createRequestLimits>} requestLimits
 * @property {Awaited<ReturnType<typeof createRealtimeServer>>} realtime
 * @property {{ send: (phone: string, code: string) => Promise<void> }} otpSender
 * @property {import('./push/socketPushGateway.js').PushGateway} pushGateway
 */

/**
 * Starts the API and socket server. The production and dev entry points differ only in what they
 * pass here. `middleware` runs ahead of the API.
 */
export async function startServer({
  config,
  logger,
  cityMap,
  otpSender,
  createPushGateway,
  middleware = [],
  validateResponses = false,
}) {
  const database = createDatabase(
    createPool({ databaseUrl: config.databaseUrl, poolSize: config.databasePoolSize, logger }),
  );
  const sessionTokens = await createSessionTokens(config.sessionSecret);
  const requestLimits = createRequestLimits(config);
  const realtime = await createRealtimeServer({
    config,
    database,
    requestLimits,
    sessionTokens,
    logger,
  });
  const pushGateway = createPushGateway({ database, realtime, logger });
  /** @type {Context} */
  const context = {
    config,
    logger,
    database,
    cityMap,
    sessionTokens,
    requestLimits,
    realtime,
    otpSender,
    pushGateway,
  };

  const httpServer = createHttpServer(createApp(context, { middleware, validateResponses }));
  realtime.attach(httpServer);
  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');

  /** Stops accepting connections, and resolves once the requests in flight are answered. */
  async function stop() {
    // A closing server would keep a connection open after answering its last request.
    const drainTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
    await realtime.close();
    clearInterval(drainTimer);
    await database.close();
  }

  return { context, port: httpServer.address().port, stop };
}
