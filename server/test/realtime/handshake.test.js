import fc from 'fast-check';
import { io } from 'socket.io-client';
import { expect, it, vi } from 'vitest';
import { createSessionTokens } from '../../src/auth/sessionTokens.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

/** Resolves to `connected`, the error code of a refusal, or `disconnected`. */
async function attemptHandshake(auth) {
  const socket = io(server.url, { transports: ['websocket'], auth, forceNew: true });
  const outcome = await new Promise((resolve) => {
    socket.once('connect', () => resolve('connected'));
    socket.once('connect_error', (error) => resolve(error.message));
    socket.once('disconnect', () => resolve('disconnected'));
  });
  socket.disconnect();
  return outcome;
}

it('refuses generated handshake payloads as unauthorized', async () => {
  const { token } = await createCustomer(server);
  const invalidToken = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.nat(token.length - 2).map((length) => token.slice(0, length)),
    fc.nat(token.length).map((index) => `${token.slice(0, index)}\0${token.slice(index)}`),
  );
  const invalidAuth = fc.oneof(
    fc.record({ token: invalidToken }),
    fc.dictionary(fc.string(), invalidToken, { maxKeys: 2 }),
  );

  await fc.assert(
    fc.asyncProperty(invalidAuth, async (auth) => {
      expect(await attemptHandshake(auth)).toBe('unauthorized');
    }),
    { seed: 1, numRuns: 150 },
  );
});

it.each([
  { description: 'an oversized token', auth: { token: 'x'.repeat(100_000) } },
  { description: 'an array', auth: ['token'] },
  { description: 'a string', auth: 'token' },
])('closes the connection when the payload is $description', async ({ auth }) => {
  expect(await attemptHandshake(auth)).toBe('disconnected');
});

it('refuses a token that was signed with another secret', async () => {
  const customer = await createCustomer(server);
  const session = await server.context.sessionTokens.verifyToken(customer.token);
  const otherSessionTokens = await createSessionTokens('another-secret-of-at-least-32-characters');

  const token = await otherSessionTokens.signToken(session);

  expect(await attemptHandshake({ token })).toBe('unauthorized');
});

it.each([
  { assignment: 'blocked = true', code: 'blocked' },
  { assignment: 'deletion_requested_at = now()', code: 'deletion_requested' },
  { assignment: 'session_id = NULL', code: 'unauthorized' },
])('refuses a user with $assignment as $code', async ({ assignment, code }) => {
  const { token } = await createCustomer(server);
  await server.context.database.queryRows(`UPDATE users SET ${assignment}`);

  expect(await attemptHandshake({ token })).toBe(code);
});

it('disconnects a socket whose session ended during its handshake', async () => {
  const customer = await createCustomer(server);
  const { database } = server.context;
  const { queryRowInBatch } = database;
  vi.spyOn(database, 'queryRowInBatch').mockImplementationOnce(async (sql, values) => {
    const callerRow = await queryRowInBatch(sql, values);
    await customer.api.post('/auth/logout').expect(204);
    return callerRow;
  });

  const { socket } = await connectSocket(server, customer.token);

  await expect.poll(() => socket.active).toBe(false);
});
