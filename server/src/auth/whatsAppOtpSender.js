const DEFAULT_TIMEOUT_MS = 8_000;
const UNCONFIGURED_MESSAGE =
  'WhatsApp is not configured: set WHATSAPP_PHONE_NUMBER_ID and WHATSAPP_ACCESS_TOKEN';

// The API's own error message is not used, because it can quote the recipient or the code.
const ERROR_DESCRIPTIONS = {
  4: 'application rate limit reached',
  190: 'WHATSAPP_ACCESS_TOKEN is expired or invalid',
  130429: 'throughput limit reached',
  131026: 'message undeliverable',
  131056: 'rate limit for this recipient reached',
  132001: 'WHATSAPP_TEMPLATE_NAME is not an approved Arabic template',
};

/** An authentication template takes the code twice: in its body and in its copy button. */
function createTemplateMessage({ templateName, phone, code }) {
  const parameters = [{ type: 'text', text: code }];
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    to: phone,
    type: 'template',
    template: {
      name: templateName,
      language: { code: 'ar' },
      components: [
        { type: 'body', parameters },
        { type: 'button', sub_type: 'url', index: '0', parameters },
      ],
    },
  };
}

async function postMessage({ apiUrl, phoneNumberId, accessToken }, message, timeoutMs) {
  try {
    const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { ok: response.ok, status: response.status, body: await response.text() };
  } catch (error) {
    const reason =
      error.name === 'TimeoutError'
        ? `timed out after ${timeoutMs} ms`
        : `failed: ${error.cause?.code ?? error.name}`;
    throw new Error(`WhatsApp request ${reason}`, { cause: error });
  }
}

function describeErrorBody(body) {
  try {
    const { code } = JSON.parse(body).error;
    return `error ${code}: ${ERROR_DESCRIPTIONS[code] ?? 'see the Cloud API error codes'}`;
  } catch {
    return 'with a body that is not a Cloud API error';
  }
}

/** An OtpSender for the WhatsApp Cloud API. Its errors hold no phone, code or token. */
export function createWhatsAppOtpSender({ config, logger, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const { phoneNumberId, accessToken, templateName } = config.whatsApp;
  const isConfigured = Boolean(phoneNumberId && accessToken);
  if (!isConfigured) logger.warn(UNCONFIGURED_MESSAGE);

  async function send(phone, code) {
    if (!isConfigured) throw new Error(UNCONFIGURED_MESSAGE);
    const message = createTemplateMessage({ templateName, phone, code });
    const { ok, status, body } = await postMessage(config.whatsApp, message, timeoutMs);
    if (!ok) throw new Error(`WhatsApp returned HTTP ${status}, ${describeErrorBody(body)}`);
  }

  return { send };
}
