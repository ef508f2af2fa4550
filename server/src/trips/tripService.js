// The commands on an existing trip. Each returns the trip with nothing hidden, and changes nothing
// when it has already succeeded.
import { recordAdminAction } from '../audit/auditQueries.js';
import { lockCaller } from '../auth/authentication.js';
import { continueDispatch } from '../dispatch/dispatchService.js';
import { publishClosedOffers } from '../dispatch/tripOfferEvents.js';
import {
  closeOffersOnAcceptance,
  closeRejectedOffer,
  findOfferState,
} from '../dispatch/tripOfferQueries.js';
import { addOffersToTotals } from '../dispatch/tripOfferTotals.js';
import { ApiError } from '../http/apiError.js';
import { createFieldError } from '../http/createFieldError.js';
import { getTripDetails } from './tripDetails.js';
import { publishTrip } from './tripEvents.js';
import { assertNoActiveTrip, endActiveTrip } from './tripParticipation.js';
import {
  lockTrip,
  markTripAccepted,
  markTripCompleted,
  markTripStarted,
} from './tripStateQueries.js';
import { isTripActive } from './tripStatus.js';

/** Runs `command(transaction, trip)` with the caller and the trip locked. */
function runTripCommand({ database }, caller, tripId, command) {
  return database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    const trip = await lockTrip(transaction, tripId);
    if (!trip) throw new ApiError('not_found');
    return command(transaction, trip);
  });
}

function assertStatus(trip, expectedStatus) {
  if (trip.status !== expectedStatus) {
    const message = `The trip has status ${trip.status}, expected ${expectedStatus}`;
    throw new ApiError('invalid_status', { message });
  }
}

export function acceptTrip(context, caller, tripId) {
  return runTripCommand(context, caller, tripId, async (transaction, trip) => {
    if (trip.driverId === caller.id) return getTripDetails(context, transaction, tripId);
    const offer = await findOfferState(transaction, tripId, caller.id);
    if (!offer) throw new ApiError('not_found');
    if (trip.driverId) throw new ApiError('already_taken');
    await assertNoActiveTrip(transaction, caller.id);
    if (!offer.isOpen) throw new ApiError('offer_closed');

    await markTripAccepted(transaction, tripId, caller.id);
    const acceptedTrip = await publishTrip(context, transaction, tripId);
    const closedOffers = await closeOffersOnAcceptance(transaction, tripId, caller.id);
    publishClosedOffers(context, transaction, closedOffers);
    await addOffersToTotals(transaction, tripId);
    return acceptedTrip;
  });
}

export function rejectTrip(context, caller, tripId) {
  return runTripCommand(context, caller, tripId, async (transaction, trip) => {
    const offer = await findOfferState(transaction, tripId, caller.id);
    if (!offer) throw new ApiError('not_found');
    if (offer.response !== 'rejected') {
      if (!offer.isOpen) throw new ApiError('offer_closed');
      const closedOffers = await closeRejectedOffer(transaction, tripId, caller.id);
      publishClosedOffers(context, transaction, closedOffers);
      await continueDispatch(context, transaction, trip);
    }
    return getTripDetails(context, transaction, tripId);
  });
}

export function startTrip(context, caller, tripId) {
  return runTripCommand(context, caller, tripId, async (transaction, trip) => {
    if (trip.driverId !== caller.id) throw new ApiError('not_found');
    if (trip.startedAt) return getTripDetails(context, transaction, tripId);
    assertStatus(trip, 'accepted');
    await markTripStarted(transaction, tripId);
    return publishTrip(context, transaction, tripId);
  });
}

export function completeTrip(context, caller, tripId) {
  return runTripCommand(context, caller, tripId, async (transaction, trip) => {
    if (trip.driverId !== caller.id) throw new ApiError('not_found');
    if (trip.status === 'completed') return getTripDetails(context, transaction, tripId);
    assertStatus(trip, 'started');
    await markTripCompleted(transaction, tripId);
    return publishTrip(context, transaction, tripId);
  });
}

export function cancelTripAsCustomer(context, caller, tripId) {
  const status = 'cancelled_by_customer';
  return runTripCommand(context, caller, tripId, (transaction, trip) => {
    if (trip.customerId !== caller.id) throw new ApiError('not_found');
    if (trip.status === status) return getTripDetails(context, transaction, tripId);
    assertStatus(trip, 'searching');
    return endActiveTrip(context, transaction, trip, { status });
  });
}

export function cancelTripAsDriver(context, caller, tripId, reason) {
  const status = 'cancelled_by_driver';
  return runTripCommand(context, caller, tripId, (transaction, trip) => {
    if (trip.driverId !== caller.id) throw new ApiError('not_found');
    if (trip.status === status) return getTripDetails(context, transaction, tripId);
    assertStatus(trip, 'accepted');
    if (!reason) throw createFieldError('reason', 'is required when a driver cancels');
    return endActiveTrip(context, transaction, trip, { status, reason });
  });
}

export function cancelTripAsAdmin(context, caller, tripId, reason) {
  const status = 'cancelled_by_admin';
  return runTripCommand(context, caller, tripId, async (transaction, trip) => {
    if (trip.status === status) return getTripDetails(context, transaction, tripId);
    if (!isTripActive(trip)) throw new ApiError('invalid_status');
    await recordAdminAction(transaction, {
      adminId: caller.id,
      action: 'cancel_trip',
      targetId: tripId,
    });
    return endActiveTrip(context, transaction, trip, { status, reason });
  });
}
