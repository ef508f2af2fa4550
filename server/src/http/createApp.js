import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { registerAuditRoutes } from '../audit/auditRoutes.js';
import { createAuthenticator, requireRole } from '../auth/authentication.js';
import { registerAuthRoutes } from '../auth/authRoutes.js';
import { registerDriverRoutes } from '../drivers/driverRoutes.js';
import { registerMapRoutes } from '../map/mapRoutes.js';
import { registerOverviewRoutes } from '../overview/overviewRoutes.js';
import { registerPolicyRoutes } from '../policy/policyRoutes.js';
import { registerPromotionRoutes } from '../promotions/promotionRoutes.js';
import { registerSettingsRoutes } from '../settings/settingsRoutes.js';
import { registerAdminTripRoutes } from '../trips/adminTripRoutes.js';
import { registerTripRoutes } from '../trips/tripRoutes.js';
import { registerAdminUserRoutes } from '../users/adminUserRoutes.js';
import { registerUserRoutes } from '../users/userRoutes.js';
import { registerVerificationRoutes } from '../verification/verificationRoutes.js';
import { ApiError } from './apiError.js';
import { handleError } from './errorHandler.js';
import { registerHealthRoutes } from './healthRoutes.js';
import { createOpenApiValidator } from './openApiValidator.js';
import { createRequestLogger } from './requestLogger.js';

const MAX_JSON_BODY_SIZE = '16kb';

function setResponseHeaders(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Server-Time', Date.now());
  next();
}

/** @param {import('../startServer.js').Context} context */
export function createApp(context, { middleware, validateResponses }) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), ...middleware);
  app.use(helmet(), compression(), setResponseHeaders);
  app.use(createAuthenticator(context));
  app.use('/admin', requireRole('admin'));
  app.use('/drivers', requireRole('driver'));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createOpenApiValidator({ validateResponses }));

  registerDriverRoutes(app, context);
  registerTripRoutes(app, context);
  registerMapRoutes(app, context);
  registerAuthRoutes(app, context);
  registerUserRoutes(app, context);
  registerVerificationRoutes(app, context);
  registerPromotionRoutes(app, context);
  registerSettingsRoutes(app, context);
  registerPolicyRoutes(app, context);
  registerHealthRoutes(app, context);
  registerOverviewRoutes(app, context);
  registerAdminTripRoutes(app, context);
  registerAdminUserRoutes(app, context);
  registerAuditRoutes(app, context);

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(handleError);
  return app;
}
