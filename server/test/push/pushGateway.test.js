import { afterEach, describe, expect, it, vi } from 'vitest';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDriver, createNearbyDrivers, createTrip } from '../support/tripFixtures.js';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

async function orderWithConnectedDriver() {
  const driver = await createNearbyDriver(server);
  const client = await connectSocket(server, driver.token);
  return { ...(await createTrip(server, 'searching', { driver })), client };
}

describe('send', () => {
  it('is called for each offered driver', async () => {
    const { trip, driver } = await createTrip(server, 'searching');

    const payloads = server.context.pushGateway.getPayloads(driver.id);

    expect(payloads).toEqual([{ type: 'trip_offer', tripId: trip.id }]);
  });

  it("delivers over the driver's socket", async () => {
    const { trip, client } = await orderWithConnectedDriver();

    await expect
      .poll(() => client.getPayloads('push:message'))
      .toMatchObject([{ tripId: trip.id }]);
  });

  it.each([
    { behavior: 'fails', send: () => Promise.reject(new Error('The gateway is unreachable')) },
    { behavior: 'never answers', send: () => new Promise(() => {}) },
  ])('does not affect the order or its offer when it $behavior', async ({ send }) => {
    vi.spyOn(server.context.pushGateway, 'send').mockImplementation(send);

    const { trip, client } = await orderWithConnectedDriver();

    await expect.poll(() => client.getPayloads('trip:offer')).toMatchObject([{ tripId: trip.id }]);
  });
});

describe('registerToken', () => {
  function listDeviceTokens() {
    return server.context.database.queryRows('SELECT * FROM device_tokens');
  }

  it("replaces the user's earlier token", async () => {
    const { id: userId } = await createNearbyDriver(server);
    await server.context.pushGateway.registerToken(userId, 'old-token', 'android');

    await server.context.pushGateway.registerToken(userId, 'new-token', 'ios');

    expect(await listDeviceTokens()).toEqual([{ userId, token: 'new-token', platform: 'ios' }]);
  });

  it('moves a token to the user who signed in on the device last', async () => {
    const [firstDriver, lastDriver] = await createNearbyDrivers(server, 2);
    await server.context.pushGateway.registerToken(firstDriver.id, 'token', 'android');

    await server.context.pushGateway.registerToken(lastDriver.id, 'token', 'android');

    expect(await listDeviceTokens()).toMatchObject([{ userId: lastDriver.id }]);
  });
});
