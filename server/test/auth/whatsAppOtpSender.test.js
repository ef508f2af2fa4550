import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createWhatsAppOtpSender } from '../../src/auth/whatsAppOtpSender.js';
import { serializeError } from '../../src/logger.js';

const PHONE = '+201012345678';
const CODE = '480913';

function createJsonResponder(status, body) {
  return (response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}

const acceptMessage = createJsonResponder(200, {
  messaging_product: 'whatsapp',
  contacts: [{ input: PHONE, wa_id: '201012345678' }],
  messages: [{ id: 'wamid.test' }],
});

/** Starts a fake Cloud API on loopback, and returns a sender for it with the requests received. */
async function setUpSender(respond, { accessToken = 'secret-token', timeoutMs } = {}) {
  const requests = [];
  const fakeApi = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, authorization: headers.authorization, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(fakeApi, 'listening');
  onTestFinished(() => fakeApi.close().closeAllConnections());

  const apiUrl = `http://127.0.0.1:${fakeApi.address().port}/v25.0`;
  const whatsApp = { apiUrl, phoneNumberId: '1055', accessToken, templateName: 'login_code' };
  const logger = { warn: vi.fn() };
  const sender = createWhatsAppOtpSender({ config: { whatsApp }, logger, timeoutMs });
  return { sender, requests, logger };
}

it('posts the authentication template with the code in its body and button', async () => {
  const { sender, requests } = await setUpSender(acceptMessage);

  await sender.send(PHONE, CODE);

  const parameters = [{ type: 'text', text: CODE }];
  const [{ body, ...requestLine }] = requests;
  expect(requestLine).toEqual({
    method: 'POST',
    url: '/v25.0/1055/messages',
    authorization: 'Bearer secret-token',
  });
  expect(body).toEqual({
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: '+201012345678',
    type: 'template',
    template: {
      name: 'login_code',
      language: { code: 'ar' },
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  });
});

it.each([
  [401, 190, 'WHATSAPP_ACCESS_TOKEN is expired'],
  [400, 4, 'application rate limit'],
  [400, 130429, 'throughput limit'],
  [400, 131056, 'rate limit for this recipient'],
  [400, 131026, 'message undeliverable'],
  [404, 132001, 'WHATSAPP_TEMPLATE_NAME'],
  [500, 131000, 'see the Cloud API error codes'],
])('explains HTTP %i with error %i', async (status, code, description) => {
  const { sender } = await setUpSender(createJsonResponder(status, { error: { code } }));

  await expect(sender.send(PHONE, CODE)).rejects.toThrow(
    `HTTP ${status}, error ${code}: ${description}`,
  );
});

it('keeps the phone, code and token out of the logged error', async () => {
  const apiError = { code: 100, message: `Invalid ${PHONE} ${CODE} secret-token` };
  const { sender } = await setUpSender(createJsonResponder(400, { error: apiError }));

  const loggedError = await sender.send(PHONE, CODE).catch(serializeError);

  expect(JSON.stringify(loggedError)).not.toMatch(/1012345678|480913|secret-token/);
});

it('reports the status of an error page that is not JSON', async () => {
  const { sender } = await setUpSender((response) => response.writeHead(502).end('<h1>Error</h1>'));

  await expect(sender.send(PHONE, CODE)).rejects.toThrow('HTTP 502');
});

it('times out when the API does not respond', async () => {
  const { sender } = await setUpSender(() => {}, { timeoutMs: 200 });

  await expect(sender.send(PHONE, CODE)).rejects.toThrow('timed out after 200 ms');
});

it('reports a dropped connection', async () => {
  const { sender } = await setUpSender((response) => response.destroy());

  await expect(sender.send(PHONE, CODE)).rejects.toThrow('WhatsApp request failed');
});

it('fails without a request when it is not configured', async () => {
  const { sender, requests } = await setUpSender(acceptMessage, { accessToken: '' });

  await expect(sender.send(PHONE, CODE)).rejects.toThrow('WHATSAPP_ACCESS_TOKEN');
  expect(requests).toEqual([]);
});

it('warns at start-up when it is not configured', async () => {
  const { logger } = await setUpSender(acceptMessage, { accessToken: '' });

  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('not configured'));
});
