import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSessionTokens } from './auth/sessionTokens.js';
import { createDatabase, createPool } from './db/database.js';
import { createApp } from './http/createApp.js';
import { createRealtimeServer } from './realtime/realtimeServer.js';

/**
 * The dependencies that routes, services and jobs receive as their `context` argument.
 *
 * @typedef {object} Context
 * @property {ReturnType<import('./config.js').readConfig>} config
 * @property {import('pino').Logger} logger
 * @property {ReturnType<typeof createDatabase>} database
 * @property {Awaited<ReturnType<import('./map/loadMap.js').loadMap>>} cityMap
 * @property {Awaited<ReturnType<typeof createSessionTokens>>} sessionTokens
 * @property {ReturnType<typeof createRealtimeServer>} realtime
 * @property {{ send: (phone: string, code: string) => Promise<void> }} otpSender
 * @property {{ send: Function, registerToken: Function }} pushGateway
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
  const realtime = createRealtimeServer({ config, database, sessionTokens, logger });
  const pushGateway = createPushGateway({ database, realtime, logger });
  /** @type {Context} */
  const context = {
    config,
    logger,
    database,
    cityMap,
    sessionTokens,
    realtime,
    otpSender,
    pushGateway,
  };

  const httpServer = createServer(createApp(context, { middleware, validateResponses }));
  realtime.attach(httpServer);
  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');

  async function stop() {
    await realtime.close();
    await database.close();
  }

  return { context, port: httpServer.address().port, stop };
}
