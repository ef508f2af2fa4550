import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, PICKUP, sendTripCommand } from '../support/tripFixtures.js';
import { createAdmin, createDriver } from '../support/userFixtures.js';
import { createValidInput } from './validRequests.js';

// Lone surrogates, control characters, and characters with a meaning in SQL, JSON or HTML.
const UNUSUAL_CHARACTERS = ['\ud800', '\udfff', ...'\u0001\uffff🛺\'"\\%<$'];

const GENERATED_TEXTS = fc
  .sample(fc.shuffledSubarray(UNUSUAL_CHARACTERS, { minLength: 6 }), { seed: 20270109, numRuns: 4 })
  .map((characters) => `ن${characters.join('')}ص`);

const server = setUpTestServer();

async function postAsAdmin(path, body) {
  const { api } = await createAdmin(server);
  return (await api.post(path).send(body)).body;
}

/** Each function stores `text` through the API and returns what the API then shows for it. */
const ROUND_TRIPS = {
  async loadNote(text) {
    return (await createTrip(server, 'completed', { loadNote: text })).trip.loadNote;
  },
  async address(text) {
    const { trip } = await createTrip(server, 'completed', {
      pickup: { ...PICKUP, address: text },
    });
    return trip.pickup.address;
  },
  async cancelReason(text) {
    const { driver, trip } = await createTrip(server, 'accepted');
    return (await sendTripCommand(driver, trip, 'cancel', { reason: text })).body.cancelReason;
  },
  async blockedReason(text) {
    const { id } = await createDriver(server);
    return (await postAsAdmin(`/admin/users/${id}/block`, { reason: text })).blockedReason;
  },
  async rejectReason(text) {
    const { id } = await createDriver(server);
    const user = await postAsAdmin(`/admin/drivers/${id}/reject`, { reason: text });
    return user.driverProfile.rejectReason;
  },
  async title(text) {
    const { body } = createValidInput({ operationId: 'createPromotion' });
    return (await postAsAdmin('/admin/promotions', { ...body, title: text, body: text })).title;
  },
};

it.each(Object.entries(ROUND_TRIPS))(
  'keeps %s as text, with U+FFFD for a lone surrogate',
  async (_fieldName, storeText) => {
    for (const text of GENERATED_TEXTS) {
      expect(await storeText(text)).toBe(text.toWellFormed());
    }
  },
);

it('keeps name and plate as text, with a space for a control character', async () => {
  const { api } = await createDriver(server);

  for (const text of GENERATED_TEXTS) {
    const { body } = await api.patch('/me').send({ name: text, plate: text });

    const expectedText = text.toWellFormed().replace('\u0001', ' ');
    expect(body).toMatchObject({ name: expectedText, driverProfile: { plate: expectedText } });
  }
});
