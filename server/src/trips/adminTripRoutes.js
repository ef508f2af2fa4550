import { getTripDetails } from './tripDetails.js';
import { listTrips } from './tripQueries.js';
import { cancelTripAsAdmin } from './tripService.js';
import { createAdminView } from './tripViews.js';

export function registerAdminTripRoutes(app, context) {
  const { database } = context;

  app.get('/admin/trips', async (request, response) => {
    const { status, userId, referenceNumber, cursor } = request.query;
    const filters = {
      customerId: userId,
      driverId: userId,
      isActive: status === 'active',
      referenceNumber,
    };
    const { items, nextCursor } = await listTrips(database, filters, cursor);
    response.json({ items: items.map(createAdminView), nextCursor });
  });

  app.get('/admin/trips/:id', async (request, response) => {
    response.json(createAdminView(await getTripDetails(context, database, request.params.id)));
  });

  app.post('/admin/trips/:id/cancel', async ({ caller, params, body }, response) => {
    const trip = await cancelTripAsAdmin(context, caller, params.id, body.reason.trim());
    response.json(createAdminView(trip));
  });
}
