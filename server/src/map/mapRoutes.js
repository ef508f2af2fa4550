import { createSinglePage } from '../http/pagination.js';
import { getSettings } from '../settings/settingsQueries.js';
import { assertInServiceArea, estimateTrip } from '../trips/tripEstimate.js';

function parsePoint(coordinatePair) {
  const [lat, lng] = coordinatePair.split(',').map(Number);
  return { lat, lng };
}

export function registerMapRoutes(app, { cityMap, database }) {
  app.get('/places', (request, response) => {
    const { q: query, near } = request.query;
    response.json(createSinglePage(cityMap.searchPlaces(query, near && parsePoint(near))));
  });

  app.get('/places/reverse', (request, response) => {
    const point = parsePoint(request.query.coordinates);
    assertInServiceArea(cityMap, point);
    response.json({ address: cityMap.findAddress(point) });
  });

  app.get('/route', async (request, response) => {
    const pickup = parsePoint(request.query.from);
    const dropoff = parsePoint(request.query.to);
    const settings = await getSettings(database);
    response.json(estimateTrip({ cityMap, settings, pickup, dropoff }));
  });
}
