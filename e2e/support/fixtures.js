import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startDispatchJob } from '../../server/src/dispatch/dispatchJob.js';
import { resetDatabase } from '../../server/test/support/resetDatabase.js';
import { startThrowawayServer } from '../../server/test/support/throwawayServer.js';
import { PICKUP } from '../../server/test/support/tripFixtures.js';

export { expect };

export const SUPPORT_NUMBER = '+201000000100';
const CONTRACTING_NUMBER = '+201000000200';

const PREVIEW_BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const SAFE_AREA_INSETS = { top: 32, bottom: 12 };
const DEFAULT_POSITION = { lat: PICKUP.lat, lng: PICKUP.lng };

async function createStoredSession({ token, api }) {
  const { body: user } = await api.get('/me').expect(200);
  return JSON.stringify({ state: { token, user }, version: 1 });
}

/** Runs in the page, before the app. */
function initializePage({ initialFakeStates, storedSession }) {
  globalThis.initialFakeStates = initialFakeStates;
  if (storedSession && sessionStorage.length === 0)
    sessionStorage.setItem('session', storedSession);
}

export const test = base.extend({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, provide) => {
      const server = await startThrowawayServer({ staticDirectory: PREVIEW_BUILD_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The real server on an empty database, with verification off and both support numbers set. */
  async server({ workerServer }, provide) {
    const { database } = workerServer.context;
    await resetDatabase(database);
    await database.queryRows(
      'UPDATE settings SET otp_enabled = false, support_number = $1, contracting_number = $2',
      [SUPPORT_NUMBER, CONTRACTING_NUMBER],
    );
    const dispatchJob = startDispatchJob(workerServer.context);
    await provide(workerServer);
    await dispatchJob.stop();
  },

  /**
   * `openApp({ user, fakeStates })` opens the app on a phone of its own and returns the page. It is
   * signed in as `user`, a result of the server's user fixtures, or else freshly installed.
   * `fakeStates` sets the first state of the fakes by name, such as `{ location: { position } }`.
   */
  async openApp({ browser, server }, provide) {
    const browserContexts = [];
    const pageErrors = [];

    await provide(async ({ user, fakeStates = {} } = {}) => {
      const browserContext = await browser.newContext();
      browserContexts.push(browserContext);
      const page = await browserContext.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      const devToolsSession = await browserContext.newCDPSession(page);
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS,
      });
      await page.addInitScript(initializePage, {
        initialFakeStates: {
          ...fakeStates,
          location: { position: DEFAULT_POSITION, ...fakeStates.location },
        },
        storedSession: user && (await createStoredSession(user)),
      });
      await page.goto(server.url);
      return page;
    });

    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
    expect(pageErrors).toEqual([]);
  },
});
