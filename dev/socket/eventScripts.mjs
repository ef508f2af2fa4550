import { randomUUID } from 'node:crypto';

const PICKUP = { lat: 31.2156, lng: 29.9453, address: 'ميدان فيكتور عمانويل، سموحة' };
const DROPOFF = { lat: 31.2126, lng: 29.9253, address: 'سوق شيديا، الإبراهيمية' };
const PICKUP_TO_DROPOFF_POLYLINE = 'oxo}DcuwuDvQ~{B';
const CUSTOMER = { id: randomUUID(), name: 'منى السيد', phone: null };
const DRIVER = {
  id: randomUUID(),
  name: 'سيد الشاذلي',
  phone: '+201000000011',
  plate: 'س ج و 3162',
  verified: true,
  completedTripCount: 120,
  location: null,
};
const METERS_PER_DEGREE = 111_195;

const getTimeFromNow = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

function buildAcceptedTrip() {
  return {
    id: randomUUID(),
    referenceNumber: '900001',
    version: 1,
    status: 'accepted',
    customerId: CUSTOMER.id,
    driverId: DRIVER.id,
    pickup: PICKUP,
    dropoff: DROPOFF,
    loadNote: 'ثلاجة وغسالة',
    distanceKm: 2.5,
    durationMinutes: 8,
    distanceSource: 'straight_line',
    polyline: PICKUP_TO_DROPOFF_POLYLINE,
    fareEgp: 23,
    baseFareEgp: 10,
    perKmEgp: 5,
    createdAt: getTimeFromNow(-10),
    expiresAt: getTimeFromNow(110),
    acceptedAt: getTimeFromNow(0),
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    cancelReason: null,
    customer: CUSTOMER,
    driver: DRIVER,
    notifiedDrivers: [],
  };
}

function buildDriverLocation(tripId, etaMinutes) {
  const distanceMeters = 300 * etaMinutes;
  const position = { lat: PICKUP.lat - distanceMeters / METERS_PER_DEGREE, lng: PICKUP.lng };
  return { tripId, ...position, heading: 0, seenAt: getTimeFromNow(0), etaMinutes, distanceMeters };
}

function updateTrip(trip, changes) {
  return { ...trip, ...changes, version: trip.version + 1 };
}

function* generateCompletedTripEvents() {
  const trip = buildAcceptedTrip();
  yield ['trip:accepted', trip];
  for (const etaMinutes of [3, 2, 1]) {
    yield ['driver:location', buildDriverLocation(trip.id, etaMinutes)];
  }
  const startedTrip = updateTrip(trip, { status: 'started', startedAt: getTimeFromNow(0) });
  yield ['trip:status', startedTrip];
  const completion = { status: 'completed', completedAt: getTimeFromNow(0) };
  yield ['trip:status', updateTrip(startedTrip, completion)];
}

function* generateCancelledTripEvents() {
  const trip = buildAcceptedTrip();
  yield ['trip:accepted', trip];
  const cancellation = {
    status: 'cancelled_by_driver',
    cancelledAt: getTimeFromNow(0),
    cancelReason: 'breakdown',
  };
  yield ['trip:cancelled', updateTrip(trip, cancellation)];
}

function* generateTakenOfferEvents() {
  const { id: tripId, pickup, dropoff, loadNote, distanceKm, fareEgp } = buildAcceptedTrip();
  const order = { tripId, pickup, dropoff, loadNote, distanceKm, fareEgp };
  const times = { sentAt: getTimeFromNow(0), expiresAt: getTimeFromNow(30) };
  yield ['trip:offer', { ...order, ...times, pickupDistanceMeters: 900 }];
  yield ['offer:closed', { tripId, reason: 'taken' }];
}

/** Each script yields `[eventName, payload]`, so a payload has the time at which it is emitted. */
export const EVENT_SCRIPTS = {
  'completed-trip': generateCompletedTripEvents,
  'cancelled-trip': generateCancelledTripEvents,
  'taken-offer': generateTakenOfferEvents,
};
