import { listOpenOffers } from '../dispatch/tripOfferQueries.js';
import { createSinglePage } from '../http/pagination.js';
import { reportLocation, setAvailability } from './driverService.js';
import { getDriverStats } from './driverStats.js';

export function registerDriverRoutes(app, context) {
  const { database } = context;

  app.put('/drivers/me/location', async ({ caller, body }, response) => {
    response.json(createSinglePage(await reportLocation(context, caller.id, body)));
  });

  app.put('/drivers/me/availability', async ({ caller, body }, response) => {
    response.json(await setAvailability(context, caller, body));
  });

  app.get('/drivers/me/trip-offers', async ({ caller }, response) => {
    response.json(createSinglePage(await listOpenOffers(database, caller.id)));
  });

  app.get('/drivers/me/stats', async ({ caller }, response) => {
    response.json(await getDriverStats(database, caller.id, new Date()));
  });
}
