import { createApiClient } from '../../server/test/support/apiClient.js';
import { updateSettings } from '../../server/test/support/dispatchFixtures.js';
import { createCustomer } from '../../server/test/support/userFixtures.js';
import { getButton, getFakeState, getVisibleText, setFakeState } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const getPanel = (page) => page.getByRole('complementary', { name: 'Dev panel' });
const getFakePosition = async (page) => (await getFakeState(page, 'location')).position;

test('the fake GPS starts at the centre of the service area', async ({ server, page }) => {
  await page.goto(server.url);

  await expect.poll(() => getFakePosition(page)).toEqual(server.context.cityMap.serviceArea.center);
});

test('a phone-sized window has no dev panel', async ({ server, openApp }) => {
  const page = await openApp({ user: await createCustomer(server) });
  await getButton(page, 'القائمة').waitFor();

  await expect(getPanel(page)).toHaveCount(0);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('the dev panel shows the latest sign-in code', async ({ server, openApp }) => {
    const page = await openApp();
    await updateSettings(server, { otp_enabled: true });

    await createApiClient(server).post('/auth/otp').send({ phone: '01012345678' }).expect(200);

    const code = server.context.otpSender.getLatestCode('+201012345678');
    await expect(getPanel(page)).toContainText(code);
  });

  test('the dev panel shows the last opened link, decoded', async ({ openApp }) => {
    const page = await openApp();
    const url = 'https://wa.me/201000000100?text=أهلا';

    await setFakeState(page, 'links', { openedUrls: ['tel:+201000000011', encodeURI(url)] });

    await expect(getPanel(page)).toContainText(url);
  });

  test('the dev panel takes the app offline', async ({ server, openApp }) => {
    const page = await openApp({ user: await createCustomer(server) });

    await getPanel(page).getByRole('switch', { name: 'Offline' }).check();

    await expect(getVisibleText(page, 'مفيش إنترنت. هنكمّل أول ما يرجع')).toBeVisible();
  });
});
