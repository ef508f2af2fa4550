import { createApiSession } from '../apiSession.js';
import { findNearbyRoute } from '../nearbyRoutes.js';
import { getRoutePosition } from './routePosition.js';

const ACCEPT_DELAY_SEC = 10;
// Most of a trip offer's 30 s, so that a person who was alerted too can accept first.
const ACCEPT_DELAY_WITH_HUMAN_DRIVER_SEC = 26;
const APPROACH_DURATION_SEC = 15;
const LOADING_DURATION_SEC = 3;
const TRIP_DURATION_SEC = 25;
const NEAREST_DRIVER_METERS = 400;
const DRIVER_SPACING_METERS = 250;

const getSecondsSince = (isoTime) => Math.max(0, Date.now() - Date.parse(isoTime)) / 1000;

/**
 * A driver who acts only through the public API. Progress is computed from the trip's timestamps,
 * so a restarted simulation continues the trip.
 *
 * @param {import('../apiSession.js').DevServer} server
 */
export function createSimulatedDriver(server, login, driverIndex) {
  const { cityMap } = server.context;
  let session;

  async function sendRequest(method, path, body) {
    session ??= await createApiSession(server, login);
    try {
      return await session.sendRequest(method, path, body);
    } catch (error) {
      if (error.status === 401) session = undefined;
      throw error;
    }
  }

  function findApproachRoute(pickup) {
    return findNearbyRoute(cityMap, pickup, {
      distanceMeters: NEAREST_DRIVER_METERS + driverIndex * DRIVER_SPACING_METERS,
      directionIndex: driverIndex,
    });
  }

  function startAvailabilityNear(point) {
    const [position] = findApproachRoute(point).coordinates;
    return sendRequest('PUT', '/drivers/me/availability', { available: true, ...position });
  }

  function reportPosition(route, progress) {
    return sendRequest('PUT', '/drivers/me/location', getRoutePosition(route, progress));
  }

  async function acceptOrderWhenDue({ tripId, hasHumanDriver }) {
    const { items: tripOffers } = await sendRequest('GET', '/drivers/me/trip-offers');
    const tripOffer = tripOffers.find((candidate) => candidate.tripId === tripId);
    const delaySec = hasHumanDriver ? ACCEPT_DELAY_WITH_HUMAN_DRIVER_SEC : ACCEPT_DELAY_SEC;
    if (tripOffer && getSecondsSince(tripOffer.sentAt) >= delaySec) {
      await sendRequest('POST', `/trips/${tripId}/accept`);
    }
  }

  async function driveToPickup({ id, pickup, acceptedAt }) {
    const elapsedSec = getSecondsSince(acceptedAt);
    await reportPosition(findApproachRoute(pickup), elapsedSec / APPROACH_DURATION_SEC);
    if (elapsedSec >= APPROACH_DURATION_SEC + LOADING_DURATION_SEC) {
      await sendRequest('POST', `/trips/${id}/start`);
    }
  }

  async function driveToDropoff({ id, pickup, dropoff, startedAt }) {
    const progress = getSecondsSince(startedAt) / TRIP_DURATION_SEC;
    await reportPosition(cityMap.findRoute(pickup, dropoff), progress);
    if (progress >= 1) await sendRequest('POST', `/trips/${id}/complete`);
  }

  /** Continues the driver's trip. Without one, moves the driver near `order` or the map's center. */
  async function runStep(order) {
    const { trip } = await sendRequest('GET', '/trips/active');
    if (trip?.status === 'accepted') {
      await driveToPickup(trip);
    } else if (trip?.status === 'started') {
      await driveToDropoff(trip);
    } else {
      await startAvailabilityNear(order?.pickup ?? cityMap.serviceArea.center);
      if (order) await acceptOrderWhenDue(order);
    }
  }

  return {
    phone: login.phone,
    runStep,
    signOut: () => sendRequest('POST', '/auth/logout'),
  };
}
