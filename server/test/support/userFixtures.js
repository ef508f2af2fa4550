import { randomUUID } from 'node:crypto';
import { normalizeArabic } from '../../src/text/normalizeArabic.js';
import { convertToE164 } from '../../src/users/phoneNumbers.js';
import { findUser } from '../../src/users/userQueries.js';
import { createApiClient } from './apiClient.js';

let userCount = 0;

/**
 * Inserts a signed-in user. `phone` is E.164, `localPhone` is the form that the API takes, and
 * `api` sends requests with the user's token.
 */
async function createUser(server, { role, name, localPhone }) {
  userCount += 1;
  localPhone ??= `012${String(userCount).padStart(8, '0')}`;
  const phone = convertToE164(localPhone);
  const sessionId = randomUUID();
  const { id } = await server.context.database.queryRow(
    `INSERT INTO users (phone, name, search_name, role, consent_version, session_id, session_otp_verified)
     VALUES ($1, $2, $3, $4, 1, $5, true) RETURNING id`,
    [phone, name, name && normalizeArabic(name), role, sessionId],
  );
  const token = await server.context.sessionTokens.signToken({ userId: id, sessionId });
  return { id, name, phone, localPhone, token, api: createApiClient(server, token) };
}

export function createCustomer(server, { name = 'منى السيد', localPhone } = {}) {
  return createUser(server, { role: 'customer', name, localPhone });
}

export function createAdmin(server, { name = 'هالة مصطفى', localPhone } = {}) {
  return createUser(server, { role: 'admin', name, localPhone });
}

/** Inserts a driver, who is available at `location` when one is given. */
export async function createDriver(
  server,
  {
    name = 'محمود عبد الله',
    plate = 'س ط ر 4821',
    verification = 'approved',
    location,
    localPhone,
  } = {},
) {
  const driver = await createUser(server, { role: 'driver', name, localPhone });
  await server.context.database.queryRows(
    `INSERT INTO driver_profiles
       (user_id, plate, verification, submitted_at, available, last_lat, last_lng, last_seen_at)
     VALUES ($1, $2, $3, CASE WHEN $3 <> 'none' THEN now() END, $4, $5, $6, CASE WHEN $4 THEN now() END)`,
    [driver.id, plate, verification, Boolean(location), location?.lat, location?.lng],
  );
  return driver;
}

/** Reads a user from the database, which also works once that user's token is revoked. */
export function readUser(server, { id }) {
  return findUser(server.context.database, id);
}
