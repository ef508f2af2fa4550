import { lockCaller } from '../auth/authentication.js';
import { listOpenOffers } from '../dispatch/tripOfferQueries.js';
import { ApiError } from '../http/apiError.js';
import { createFieldError } from '../http/createFieldError.js';
import { getTripDetails } from '../trips/tripDetails.js';
import { assertInServiceArea } from '../trips/tripEstimate.js';
import { endAvailability } from '../trips/tripParticipation.js';
import { findUser } from '../users/userQueries.js';
import { markDriverAvailable, updateDriverPosition } from './driverQueries.js';

async function startAvailability({ cityMap }, transaction, driverId, position) {
  const missingField = ['lat', 'lng'].find((field) => position[field] === undefined);
  if (missingField) throw createFieldError(missingField, 'is required when available is true');
  const isApproved = await markDriverAvailable(transaction, driverId, position);
  if (!isApproved) throw new ApiError('not_approved');
  assertInServiceArea(cityMap, position);
}

/** Puts the caller on or off duty, and returns the API's `User`. */
export function setAvailability(context, caller, { available, lat, lng }) {
  return context.database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    if (available) {
      await startAvailability(context, transaction, caller.id, { lat, lng });
    } else {
      await endAvailability(context, transaction, caller.id);
    }
    return findUser(transaction, caller.id);
  });
}

async function relayDriverLocation(context, tripId) {
  const { customerId, driver } = await getTripDetails(context, context.database, tripId);
  // The location is null when the trip ended after the position was stored.
  if (driver.location) context.realtime.emitToUser(customerId, 'driver:location', driver.location);
}

/** Stores a position, relays it to the driver's customer, and returns the driver's open offers. */
export async function reportLocation(context, driverId, position) {
  const driverState = await updateDriverPosition(context.database, driverId, position);
  if (!driverState) throw new ApiError('not_available');
  if (driverState.assignedTripId) await relayDriverLocation(context, driverState.assignedTripId);
  return driverState.hasOpenOffers ? listOpenOffers(context.database, driverId) : [];
}
