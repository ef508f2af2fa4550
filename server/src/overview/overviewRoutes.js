import { getOverview } from './overviewQueries.js';

export function registerOverviewRoutes(app, { database }) {
  app.get('/admin/overview', async (_request, response) => {
    response.json(await getOverview(database));
  });
}
