import { expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { updateSettings } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function getPageHtml() {
  return (await createApiClient(server).get('/privacy').expect('Content-Type', /html/)).text;
}

it('gives the policy the current policyVersion', async () => {
  await updateSettings(server, { policy_version: 3 });

  expect((await createApiClient(server).get('/policy')).body.version).toBe(3);
});

it('shows every heading and paragraph of the policy on the web page', async () => {
  const { sections } = (await createApiClient(server).get('/policy')).body;
  const texts = sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]);

  const html = await getPageHtml();

  expect(texts).toContain('حذف حسابك وبياناتك');
  expect(texts.filter((text) => !html.includes(`>${text}<`))).toEqual([]);
});

it('marks the web page as Arabic and right-to-left', async () => {
  expect(await getPageHtml()).toContain('<html lang="ar" dir="rtl">');
});

it('links a deletion request to the support number', async () => {
  await updateSettings(server, { support_number: '+201098765432' });

  expect(await getPageHtml()).toContain('href="https://wa.me/201098765432?text=');
});

it('omits the WhatsApp link until a support number is set', async () => {
  expect(await getPageHtml()).not.toContain('wa.me');
});
