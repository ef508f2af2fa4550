import cors from 'cors';
import { Router } from 'express';
import { loadMap } from '../src/map/loadMap.js';
import { startServer } from '../src/startServer.js';
import { createFakeOtpSender } from './fakeOtpSender.js';
import { createFakePushGateway } from './fakePushGateway.js';
import { LOCAL_ORIGIN_PATTERN, requireLocalRequest } from './localRequests.js';
import { createPreviewMapRoutes } from './previewMapRoutes.js';

function createDevRoutes({ config, otpSender }) {
  return Router()
    .use('/dev/map', createPreviewMapRoutes(config.mapDirectory))
    .get('/dev/latest-otp', requireLocalRequest, (_request, response) => {
      response.json(otpSender.getLatestMessage() ?? null);
    });
}

/** Starts the real server with fake senders, response validation and what the preview needs. */
export async function startDevServer({
  config,
  logger,
  otpSender = createFakeOtpSender(logger),
  middleware = [],
}) {
  return startServer({
    config,
    logger,
    cityMap: await loadMap(config.mapDirectory, { logger }),
    otpSender,
    createPushGateway: createFakePushGateway,
    middleware: [
      cors({ origin: LOCAL_ORIGIN_PATTERN, exposedHeaders: 'X-Server-Time' }),
      createDevRoutes({ config, otpSender }),
      ...middleware,
    ],
    validateResponses: true,
  });
}
