import cors from 'cors';
import { Router } from 'express';
import { loadMap } from '../src/map/loadMap.js';
import { startServer } from '../src/startServer.js';
import { createFakeOtpSender } from './fakeOtpSender.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { createPreviewMapRoutes } from './previewMapRoutes.js';

/** Starts the real server with fake senders, response validation and what the preview needs. */
export async function startDevServer({ config, logger, middleware = [] }) {
  return startServer({
    config,
    logger,
    cityMap: await loadMap(config.mapDirectory, { logger }),
    otpSender: createFakeOtpSender(logger),
    createPushGateway: createFakePushGateway,
    middleware: [
      cors({ exposedHeaders: 'X-Server-Time' }),
      Router().use('/dev/map', createPreviewMapRoutes(config.mapDirectory)),
      ...middleware,
    ],
    validateResponses: true,
  });
}
