import { isTripAssigned } from './tripStatus.js';

function hidePhone(party) {
  return party && { ...party, phone: null };
}

/** Returns what the trip's customer or driver, identified by `userId`, may see of it. */
export function createPartyView(trip, userId) {
  const isCustomer = userId === trip.customerId;
  const isAssigned = isTripAssigned(trip);
  return {
    ...trip,
    customer: isAssigned && !isCustomer ? trip.customer : hidePhone(trip.customer),
    driver: isAssigned && isCustomer ? trip.driver : hidePhone(trip.driver),
    notifiedDrivers: isCustomer ? trip.notifiedDrivers : [],
  };
}

/** Returns what a driver who only received an offer may see: nothing about any person. */
export function createOfferedDriverView(trip) {
  return {
    ...trip,
    customer: { id: trip.customerId, name: null, phone: null },
    driverId: null,
    driver: null,
    cancelReason: null,
    notifiedDrivers: [],
  };
}

export function createAdminView(trip) {
  return { ...trip, notifiedDrivers: [] };
}
