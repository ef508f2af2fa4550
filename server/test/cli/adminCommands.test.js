import { describe, expect, it, vi } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { PHONE, postLogin, postOtp } from '../support/signInFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip } from '../support/tripFixtures.js';
import { createAdmin, createCustomer, readUser } from '../support/userFixtures.js';
import { runCliScript } from './runCliScript.js';

const server = setUpTestServer();

function runCommand(scriptName, phone = PHONE) {
  const { databaseUrl, sessionSecret } = server.context.config;
  const variables = { DATABASE_URL: databaseUrl, SESSION_SECRET: sessionSecret };
  return runCliScript(scriptName, variables, [phone]);
}

async function runGrantForCode() {
  const { stdout } = await runCommand('grantAdmin');
  return /Sign-in code: (\d{6})/.exec(stdout)[1];
}

function createExpectedFailure(message) {
  return { code: 1, stderr: expect.stringContaining(message) };
}

describe.each([
  ['grantAdmin', createCustomer, 'admin'],
  ['revokeAdmin', createAdmin, 'customer'],
])('%s', (scriptName, createUser, expectedRole) => {
  it(`changes the role to ${expectedRole}`, async () => {
    const user = await createUser(server, { localPhone: PHONE });

    await runCommand(scriptName);

    expect((await readUser(server, user)).role).toBe(expectedRole);
  });

  it('signs the user out of the running server', async () => {
    const user = await createUser(server, { localPhone: PHONE });
    const { socket } = await connectSocket(server, user.token);

    await runCommand(scriptName);

    expect(describeError(await user.api.get('/me'))).toBe('401 unauthorized');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('prints the usage for an invalid number', async () => {
    await expect(runCommand(scriptName, '0123')).rejects.toMatchObject(
      createExpectedFailure('01XXXXXXXXX'),
    );
  });
});

it('signs a new administrator in with the printed code after a failed send', async () => {
  const code = await runGrantForCode();
  vi.spyOn(server.context.otpSender, 'send').mockRejectedValueOnce(new Error('Not configured'));
  await postOtp(server).expect(502);

  expect((await postLogin(server, { code })).body.user.role).toBe('admin');
});

it('keeps the printed code valid after a successful send', async () => {
  const code = await runGrantForCode();
  await postOtp(server).expect(200);

  expect((await postLogin(server, { code })).status).toBe(200);
});

it('refuses to grant the role during a trip', async () => {
  const { driver } = await createTrip(server, 'accepted');

  await expect(runCommand('grantAdmin', driver.localPhone)).rejects.toMatchObject(
    createExpectedFailure('active trip'),
  );
});

it('refuses to revoke the role of a user who lacks it', async () => {
  await createCustomer(server, { localPhone: PHONE });

  await expect(runCommand('revokeAdmin')).rejects.toMatchObject(
    createExpectedFailure('not an administrator'),
  );
});
