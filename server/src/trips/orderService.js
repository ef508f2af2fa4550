import { lockCaller } from '../auth/authentication.js';
import { offerTripToNearestDrivers } from '../dispatch/dispatchService.js';
import { ApiError } from '../http/apiError.js';
import { getSettings } from '../settings/settingsQueries.js';
import { estimateTrip } from './tripEstimate.js';
import { publishTrip } from './tripEvents.js';
import { assertNoActiveTrip } from './tripParticipation.js';
import { insertTrip } from './tripStateQueries.js';

export const MAX_CANCELLED_ORDERS = 10;
export const CANCELLED_ORDER_WINDOW_SEC = 30 * 60;

/** Caps order-and-cancel loops, which alert drivers and reveal their phone numbers. */
async function assertBelowCancellationLimit(transaction, customerId) {
  const limitingOrder = await transaction.queryRow(
    `SELECT ceil(extract(epoch FROM created_at - now())) + ${CANCELLED_ORDER_WINDOW_SEC}
       AS retry_after_sec
     FROM trips
     WHERE customer_id = $1 AND status = 'cancelled_by_customer'
       AND created_at > now() - interval '${CANCELLED_ORDER_WINDOW_SEC} seconds'
     ORDER BY created_at DESC OFFSET ${MAX_CANCELLED_ORDERS - 1} LIMIT 1`,
    [customerId],
  );
  if (limitingOrder) {
    throw new ApiError('rate_limited', { details: { retryAfterSec: limitingOrder.retryAfterSec } });
  }
}

/** Creates a trip from the API's `TripRequest`, and offers it to the nearest drivers. */
export async function orderTrip(context, caller, { pickup, dropoff, loadNote, expectedFareEgp }) {
  const { cityMap, database } = context;
  if (!caller.name) throw new ApiError('profile_incomplete');
  const settings = await getSettings(database);
  const route = estimateTrip({ cityMap, settings, pickup, dropoff });

  return database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    // First, so that repeating an order whose reply was lost always names its trip.
    await assertNoActiveTrip(transaction, caller.id);
    await assertBelowCancellationLimit(transaction, caller.id);
    if (route.fareEgp !== expectedFareEgp) {
      throw new ApiError('fare_changed', { details: { fareEgp: route.fareEgp } });
    }

    const trip = await insertTrip(transaction, {
      customerId: caller.id,
      pickup,
      dropoff,
      loadNote: loadNote?.trim() || null,
      route,
      settings,
    });
    await offerTripToNearestDrivers(context, transaction, trip, trip.maxDrivers);
    return publishTrip(context, transaction, trip.id);
  });
}
