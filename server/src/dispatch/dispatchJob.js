import { isDatabaseUnavailableError } from '../db/connectionErrors.js';
import { endActiveTrip } from '../trips/tripParticipation.js';
import { SELECT_TRIP_STATES } from '../trips/tripStateQueries.js';
import { continueDispatch } from './dispatchService.js';
import { publishClosedOffers } from './tripOfferEvents.js';
import { closeOverdueOffers, IS_OFFER_OPEN } from './tripOfferQueries.js';

const CYCLE_INTERVAL_MS = 500;
export const DRIVER_UNREACHABLE_SEC = 30 * 60;

const IS_OVERDUE = `status = 'searching' AND expires_at <= now()`;

const NEEDS_MORE_OFFERS = `
  status = 'searching' AND expires_at > now()
  AND max_drivers > (SELECT count(*) FROM trip_offers WHERE trip_id = trips.id AND ${IS_OFFER_OPEN})`;

const HAS_UNREACHABLE_DRIVER = `
  status = 'accepted'
  AND (SELECT last_seen_at FROM driver_profiles WHERE user_id = trips.driver_id)
    < now() - interval '${DRIVER_UNREACHABLE_SEC} seconds'`;

function expireTrip(context, transaction, trip) {
  return endActiveTrip(context, transaction, trip, { status: 'expired' });
}

async function replaceOverdueOffers(context, transaction, trip) {
  publishClosedOffers(context, transaction, await closeOverdueOffers(transaction, trip.id));
  await continueDispatch(context, transaction, trip);
}

function cancelAbandonedTrip(context, transaction, trip) {
  const outcome = { status: 'cancelled_by_driver', reason: 'driver_unreachable' };
  return endActiveTrip(context, transaction, trip, outcome);
}

/**
 * Calls `processTrip` for each trip that matches the SQL `condition`, in a transaction of its own.
 * A trip that a request or another process has locked is left for the next cycle.
 */
async function processTrips(context, condition, processTrip) {
  const { database, logger } = context;
  const candidates = await database.queryRows(
    `SELECT id FROM trips WHERE ${condition} ORDER BY created_at`,
  );
  for (const { id } of candidates) {
    try {
      await database.runTransaction(async (transaction) => {
        const trip = await transaction.queryRow(
          `${SELECT_TRIP_STATES} WHERE id = $1 AND ${condition} FOR NO KEY UPDATE SKIP LOCKED`,
          [id],
        );
        if (trip) await processTrip(context, transaction, trip);
      });
    } catch (error) {
      if (isDatabaseUnavailableError(error)) throw error;
      // One failing trip must not block the trips after it.
      logger.error({ err: error, tripId: id }, 'Dispatch failed for a trip');
    }
  }
}

/** Applies every deadline that has passed, and continues dispatch for the searching trips. */
export async function runDispatchCycle(context) {
  await processTrips(context, IS_OVERDUE, expireTrip);
  await processTrips(context, HAS_UNREACHABLE_DRIVER, cancelAbandonedTrip);
  await processTrips(context, NEEDS_MORE_OFFERS, replaceOverdueOffers);
}

/**
 * Repeats the dispatch cycle. Every server process runs one.
 *
 * @returns {{ stop: () => Promise<void> }} `stop` resolves once the current cycle has ended.
 */
export function startDispatchJob(context) {
  let currentCycle;

  const timer = setInterval(() => {
    currentCycle ??= runDispatchCycle(context)
      .catch((error) => context.logger.error({ err: error }, 'Dispatch cycle failed'))
      .finally(() => {
        currentCycle = undefined;
      });
  }, CYCLE_INTERVAL_MS);

  async function stop() {
    clearInterval(timer);
    await currentCycle;
  }

  return { stop };
}
