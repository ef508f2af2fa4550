import { requireRole } from '../auth/authentication.js';
import { ApiError } from '../http/apiError.js';
import { createSinglePage } from '../http/pagination.js';
import { orderTrip } from './orderService.js';
import { getTripDetails } from './tripDetails.js';
import { listRecentDestinations, listTrips } from './tripQueries.js';
import {
  acceptTrip,
  cancelTripAsCustomer,
  cancelTripAsDriver,
  completeTrip,
  rejectTrip,
  startTrip,
} from './tripService.js';
import { findActiveTripId } from './tripStateQueries.js';
import { createOfferedDriverView, createPartyView } from './tripViews.js';

const requireCustomer = requireRole('customer');
const requireDriver = requireRole('driver');
const requireParty = requireRole('customer', 'driver');

function registerReadRoutes(app, context) {
  const { database } = context;

  app.get('/trips', requireParty, async ({ caller, query }, response) => {
    const filters = caller.role === 'driver' ? { driverId: caller.id } : { customerId: caller.id };
    const { items, nextCursor } = await listTrips(database, filters, query.cursor);
    response.json({ items: items.map((trip) => createPartyView(trip, caller.id)), nextCursor });
  });

  app.get('/trips/active', requireParty, async ({ caller }, response) => {
    const tripId = await findActiveTripId(database, caller.id);
    const trip = tripId && (await getTripDetails(context, database, tripId));
    response.json({ trip: trip ? createPartyView(trip, caller.id) : null });
  });

  app.get('/trips/recent-destinations', requireCustomer, async ({ caller }, response) => {
    response.json(createSinglePage(await listRecentDestinations(database, caller.id)));
  });

  app.get('/trips/:id', requireParty, async ({ caller, params }, response) => {
    const trip = await getTripDetails(context, database, params.id);
    if (![trip.customerId, trip.driverId].includes(caller.id)) throw new ApiError('not_found');
    response.json(createPartyView(trip, caller.id));
  });
}

function registerCommandRoutes(app, context) {
  app.post('/trips', requireCustomer, async ({ caller, body }, response) => {
    response.status(201).json(createPartyView(await orderTrip(context, caller, body), caller.id));
  });

  app.post('/trips/:id/cancel', requireParty, async ({ caller, params, body }, response) => {
    const trip =
      caller.role === 'driver'
        ? await cancelTripAsDriver(context, caller, params.id, body?.reason?.trim())
        : await cancelTripAsCustomer(context, caller, params.id);
    response.json(createPartyView(trip, caller.id));
  });

  app.post('/trips/:id/accept', requireDriver, async ({ caller, params }, response) => {
    response.json(createPartyView(await acceptTrip(context, caller, params.id), caller.id));
  });

  app.post('/trips/:id/reject', requireDriver, async ({ caller, params }, response) => {
    response.json(createOfferedDriverView(await rejectTrip(context, caller, params.id)));
  });

  app.post('/trips/:id/start', requireDriver, async ({ caller, params }, response) => {
    response.json(createPartyView(await startTrip(context, caller, params.id), caller.id));
  });

  app.post('/trips/:id/complete', requireDriver, async ({ caller, params }, response) => {
    response.json(createPartyView(await completeTrip(context, caller, params.id), caller.id));
  });
}

export function registerTripRoutes(app, context) {
  registerCommandRoutes(app, context);
  registerReadRoutes(app, context);
}
