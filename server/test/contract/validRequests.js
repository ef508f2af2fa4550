import { DROPOFF, PICKUP } from '../support/tripFixtures.js';
import { createImage } from '../verification/documentFixtures.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const JPEG = await createImage().jpeg().toBuffer();
const REASON_REQUEST = { body: { reason: 'مخالفة' } };
const PROMOTION_REQUEST = {
  body: {
    audience: 'driver',
    title: 'حافز',
    body: 'نص',
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
  },
};

// Only the operations that require a query or a body.
const INPUTS_BY_OPERATION_ID = {
  sendOtp: { body: { phone: '01012345678' } },
  logIn: { body: { phone: '01012345678', role: 'customer', consentVersion: 1 } },
  updateCurrentUser: { body: { consentVersion: 1 } },
  registerDeviceToken: { body: { token: 'device-token', platform: 'android' } },
  searchPlaces: { query: { q: 'سموحة' } },
  getAddress: { query: { coordinates: '31.2156,29.9453' } },
  getRoute: { query: { from: '31.2156,29.9453', to: '31.2009,29.9187' } },
  createTrip: { body: { pickup: PICKUP, dropoff: DROPOFF, expectedFareEgp: 26 } },
  cancelTrip: REASON_REQUEST,
  uploadDocuments: { files: { selfie: JPEG, idImage: JPEG } },
  setAvailability: { body: { available: true, lat: PICKUP.lat, lng: PICKUP.lng } },
  reportLocation: { body: { lat: PICKUP.lat, lng: PICKUP.lng } },
  rejectDriver: REASON_REQUEST,
  blockUser: REASON_REQUEST,
  cancelTripAsAdmin: REASON_REQUEST,
  updateSettings: { body: { maxDrivers: 10 } },
  getExampleFare: { query: { baseFareEgp: 10, perKmEgp: 5 } },
  createPromotion: PROMOTION_REQUEST,
  updatePromotion: PROMOTION_REQUEST,
};

/** Returns `{ path, query, body, files }` that satisfy the operation's schema. */
export function createValidInput({ operationId }) {
  const path = { id: UNKNOWN_ID, userId: UNKNOWN_ID, kind: 'idImage' };
  return { path, query: {}, files: {}, ...INPUTS_BY_OPERATION_ID[operationId] };
}

/** Sends the operation's valid request, with `overrides` replacing whole parts of its input. */
export function sendOperation(api, operation, overrides) {
  const { path, query, body, files } = { ...createValidInput(operation), ...overrides };
  const url = operation.path.replace(/\{(\w+)\}/g, (_match, name) =>
    encodeURIComponent(path[name]),
  );
  const request = api[operation.method](url).query(query);
  Object.entries(files).forEach(([name, content]) => request.attach(name, content, 'photo.jpg'));
  return body === undefined ? request : request.type('json').send(body);
}
