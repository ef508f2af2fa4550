import { beforeAll, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { reportLocation } from '../support/dispatchFixtures.js';
import { setUpProductionServers } from '../support/productionServers.js';
import { createTrip, createTripRequest, DROPOFF, PICKUP } from '../support/tripFixtures.js';
import { createAdmin, createCustomer } from '../support/userFixtures.js';

const { startServer } = setUpProductionServers();
const LOAD_NOTE = 'ثلاجة وغسالة';
const SEARCH_QUERY = 'مستشفى';
const OTP_CODE = '048291';
const POSITION = { lat: 31.2134567, lng: 29.9445678 };

let parties;
let failedResponse;
let log;

/** Returns the response to an order that fails with a database error that quotes its row. */
async function sendFailingOrder(server) {
  await server.context.database.queryRows('ALTER TABLE trips ADD CHECK (fare_egp < 0) NOT VALID');
  const customer = await createCustomer(server);
  const tripRequest = await createTripRequest(customer, { loadNote: LOAD_NOTE });
  return customer.api.post('/trips').send(tripRequest).expect(500);
}

beforeAll(async () => {
  const server = await startServer({ LOG_LEVEL: 'debug' });
  const { customer, driver } = await createTrip(server, 'started', { loadNote: LOAD_NOTE });
  const admin = await createAdmin(server);
  const phone = customer.localPhone;

  await reportLocation(driver, POSITION).expect(200);
  await customer.api.get('/places').query({ q: SEARCH_QUERY }).expect(200);
  await admin.api.get('/admin/users').query({ q: phone }).expect(200);
  await createApiClient(server).post('/auth/otp').send({ phone }).expect(502);
  await createApiClient(server)
    .post('/auth/otp')
    .type('json')
    .send(`{"phone":${phone}`)
    .expect(400);
  await createApiClient(server)
    .post('/auth/login')
    .send({ phone, role: 'customer', consentVersion: 1, code: OTP_CODE })
    .expect(401);
  failedResponse = await sendFailingOrder(server);

  await server.kill('SIGTERM');
  parties = [customer, driver];
  log = server.readLog();
});

it('holds no phone, name, code, token, position or typed text', () => {
  const personalValues = [
    ...parties.flatMap(({ localPhone, name, token }) => [localPhone, name, token]),
    ...[PICKUP, DROPOFF, POSITION].flatMap(Object.values).map(String),
    LOAD_NOTE,
    SEARCH_QUERY,
    encodeURIComponent(SEARCH_QUERY),
    `"${OTP_CODE}"`,
  ];

  expect(personalValues.filter((value) => log.includes(value))).toEqual([]);
});

it("links a response's X-Request-Id to its operation and its error", () => {
  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  const requestId = failedResponse.headers['x-request-id'];
  expect(entries.filter((entry) => entry.requestId === requestId)).toMatchObject([
    { err: { code: '23514' } },
    { response: { operationId: 'createTrip', status: 500 } },
  ]);
});
