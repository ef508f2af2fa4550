import { ApiError } from '../http/apiError.js';
import { blockUser, unblockUser } from './blockService.js';
import { dismissDeletionRequest, recordDeletionRequest } from './deletionService.js';
import { eraseUser } from './eraseUser.js';
import { findUser, listDeletionRequests, searchUsers } from './userQueries.js';

function getActionIds(request) {
  return { adminId: request.caller.id, userId: request.params.id };
}

export function registerAdminUserRoutes(app, context) {
  app.get('/admin/users', async (request, response) => {
    const { q: query = '', cursor } = request.query;
    response.json(await searchUsers(context.database, { query, cursor }));
  });

  app.get('/admin/users/:id', async (request, response) => {
    const user = await findUser(context.database, request.params.id);
    if (!user) throw new ApiError('not_found');
    response.json(user);
  });

  app.delete('/admin/users/:id', async (request, response) => {
    await eraseUser(context, getActionIds(request));
    response.status(204).end();
  });

  app.post('/admin/users/:id/block', async (request, response) => {
    const reason = request.body.reason.trim();
    response.json(await blockUser(context, { ...getActionIds(request), reason }));
  });

  app.post('/admin/users/:id/unblock', async (request, response) => {
    response.json(await unblockUser(context, getActionIds(request)));
  });

  app.post('/admin/users/:id/deletion-request', async (request, response) => {
    response.json(await recordDeletionRequest(context, getActionIds(request)));
  });

  app.delete('/admin/users/:id/deletion-request', async (request, response) => {
    response.json(await dismissDeletionRequest(context, getActionIds(request)));
  });

  app.get('/admin/deletion-requests', async (request, response) => {
    response.json(await listDeletionRequests(context.database, request.query.cursor));
  });
}
