import { requireRole } from '../auth/authentication.js';
import { requestDeletion } from './deletionService.js';
import { updateProfile } from './profileService.js';
import { findUser } from './userQueries.js';

export function registerUserRoutes(app, context) {
  app.get('/me', async (request, response) => {
    response.json(await findUser(context.database, request.caller.id));
  });

  app.patch('/me', async (request, response) => {
    response.json(await updateProfile(context, request.caller, request.body));
  });

  app.post('/me/deletion-request', requireRole('customer', 'driver'), async (request, response) => {
    await requestDeletion(context, request.caller);
    response.status(204).end();
  });

  app.put('/me/device-token', async (request, response) => {
    const { token, platform } = request.body;
    await context.pushGateway.registerToken(request.caller.id, token, platform);
    response.status(204).end();
  });
}
