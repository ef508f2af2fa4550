import { getTripDetails } from './tripDetails.js';
import { createPartyView } from './tripViews.js';

const EVENT_NAME_BY_STATUS = {
  searching: 'trip:status',
  accepted: 'trip:accepted',
  started: 'trip:status',
  completed: 'trip:status',
  expired: 'trip:status',
  cancelled_by_customer: 'trip:cancelled',
  cancelled_by_driver: 'trip:cancelled',
  cancelled_by_admin: 'trip:cancelled',
};

/**
 * Sends a trip that `transaction` changed to its customer and its driver, after the commit.
 * Returns the trip with nothing hidden.
 */
export async function publishTrip(context, transaction, tripId) {
  const trip = await getTripDetails(context, transaction, tripId);
  const eventName = EVENT_NAME_BY_STATUS[trip.status];
  transaction.afterCommit(() => {
    for (const userId of [trip.customerId, trip.driverId].filter(Boolean)) {
      context.realtime.emitToUser(userId, eventName, createPartyView(trip, userId));
    }
  });
  return trip;
}
