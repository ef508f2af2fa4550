import { randomUUID } from 'node:crypto';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { createSessionTokens } from '../../src/auth/sessionTokens.js';
import { createApiClient, describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, getTrip } from '../support/tripFixtures.js';
import { createAdmin } from '../support/userFixtures.js';
import { createUserWithRole, ROLES } from './createUserWithRole.js';
import { OPERATIONS } from './operations.js';
import { sendOperation } from './validRequests.js';

const PROTECTED_OPERATIONS = OPERATIONS.filter((operation) => !operation.isPublic);
const AUTHORIZATION_ERROR_PATTERN = /unauthorized|forbidden/;

const server = setUpTestServer();

it.each(OPERATIONS.filter((operation) => operation.isPublic))(
  '$operationId needs no token',
  async (operation) => {
    const response = await sendOperation(createApiClient(server), operation);

    expect(describeError(response)).not.toMatch(AUTHORIZATION_ERROR_PATTERN);
  },
);

describe.each(PROTECTED_OPERATIONS)('$operationId', (operation) => {
  const describeResponseTo = async (api) => describeError(await sendOperation(api, operation));

  it('refuses an anonymous caller', async () => {
    expect(await describeResponseTo(createApiClient(server))).toBe('401 unauthorized');
  });

  it.each([
    ['blocked', 'blocked = true', '403 blocked'],
    ['deletion-requested', 'deletion_requested_at = now()', '403 deletion_requested'],
    ['signed-out', 'session_id = NULL', '401 unauthorized'],
  ])('refuses a %s caller', async (_state, assignment, expectedError) => {
    const user = await createUserWithRole(server, operation.roles[0]);
    await server.context.database.queryRows(`UPDATE users SET ${assignment}`);

    expect(await describeResponseTo(user.api)).toBe(expectedError);
  });

  it(`admits only ${operation.roles.join(', ')}`, async () => {
    const admittedRoles = [];
    for (const role of ROLES) {
      const { api } = await createUserWithRole(server, role);
      if (!AUTHORIZATION_ERROR_PATTERN.test(await describeResponseTo(api)))
        admittedRoles.push(role);
    }

    expect(admittedRoles).toEqual(operation.roles);
  });
});

describe("another user's trip", () => {
  // Outside /admin, a path parameter is always a trip id.
  const cases = PROTECTED_OPERATIONS.filter(({ path }) => /^(?!\/admin).*\{/.test(path)).flatMap(
    (operation) => operation.roles.map((role) => [operation.operationId, role, operation]),
  );

  describe.each(['searching', 'accepted', 'started'])('while %s', (status) => {
    it.each(cases)('%s returns 404 to a %s and changes nothing', async (_id, role, operation) => {
      const { trip, customer } = await createTrip(server, status);
      const otherUser = await createUserWithRole(server, role);

      const response = await sendOperation(otherUser.api, operation, { path: { id: trip.id } });

      expect(describeError(response)).toBe('404 not_found');
      expect(await getTrip(customer, trip)).toEqual(trip);
    });
  });
});

it('refuses a token that was signed with another secret', async () => {
  const { sub: userId, sid: sessionId } = decodeJwt((await createAdmin(server)).token);
  const otherSigner = await createSessionTokens(randomUUID());
  const api = createApiClient(server, await otherSigner.signToken({ userId, sessionId }));

  expect(describeError(await api.get('/me'))).toBe('401 unauthorized');
});
