import OpenApiValidator from 'express-openapi-validator';
import { ApiError } from '../http/apiError.js';
import { listPendingDrivers } from '../users/userQueries.js';
import { submitDocuments, viewDocument } from './documentService.js';
import { approveDriver, rejectDriver } from './reviewService.js';

/** The validator reports a malformed or interrupted multipart body as a server error. */
function convertMultipartError(error, _request, _response, next) {
  const isParseError = error instanceof OpenApiValidator.error.InternalServerError;
  next(isParseError ? new ApiError('invalid_request', { message: error.message }) : error);
}

export function registerVerificationRoutes(app, context) {
  app.use('/drivers/me/documents', convertMultipartError);
  app.post('/drivers/me/documents', async ({ caller, files }, response) => {
    const uploads = Object.fromEntries(files.map((file) => [file.fieldname, file.buffer]));
    response.json(await submitDocuments(context, caller, uploads));
  });

  app.get('/admin/drivers', async ({ query }, response) => {
    response.json(await listPendingDrivers(context.database, query.cursor));
  });

  app.post('/admin/drivers/:userId/approve', async ({ caller, params, body }, response) => {
    const approval = { adminId: caller.id, userId: params.userId, submittedAt: body?.submittedAt };
    response.json(await approveDriver(context, approval));
  });

  app.post('/admin/drivers/:userId/reject', async ({ caller, params, body }, response) => {
    const rejection = { adminId: caller.id, userId: params.userId, reason: body.reason.trim() };
    response.json(await rejectDriver(context, rejection));
  });

  app.get('/admin/drivers/:userId/documents/:kind', async ({ caller, params }, response) => {
    const image = await viewDocument(context, { adminId: caller.id, ...params });
    response.type('image/jpeg').send(image);
  });
}
