import { listAdminActions } from './auditQueries.js';

export function registerAuditRoutes(app, { database }) {
  app.get('/admin/actions', async (request, response) => {
    response.json(await listAdminActions(database, request.query.cursor));
  });
}
