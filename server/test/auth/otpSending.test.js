import { afterEach, describe, expect, it, vi } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { advanceOtpClock, postLogin, postOtp, requestCode } from '../support/signInFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

async function sendCodes({ sendCount, intervalSec }) {
  for (let index = 0; index < sendCount; index += 1) {
    await requestCode(server);
    await advanceOtpClock(server, intervalSec);
  }
}

function postFailingOtp() {
  vi.spyOn(server.context.otpSender, 'send').mockRejectedValueOnce(new Error('Undeliverable'));
  return postOtp(server);
}

describe('resending', () => {
  it('announces a 60 s resend interval', async () => {
    expect((await postOtp(server)).body).toEqual({ resendAfterSec: 60 });
  });

  it('returns 429 otp_resend_too_soon with the remaining time', async () => {
    await sendCodes({ sendCount: 1, intervalSec: 20 });

    const response = await postOtp(server);

    expect(describeError(response)).toBe('429 otp_resend_too_soon');
    expect(response.body.error.details.retryAfterSec).toBeCloseTo(40, -1);
  });

  it('accepts a resend from a countdown that ends one second early', async () => {
    await sendCodes({ sendCount: 1, intervalSec: 59 });

    expect((await postOtp(server)).status).toBe(200);
  });

  it('replaces the earlier code', async () => {
    const earlierCode = await requestCode(server);
    await advanceOtpClock(server, MINUTE_SEC);
    await requestCode(server);

    expect(describeError(await postLogin(server, { code: earlierCode }))).toBe('401 otp_invalid');
  });

  it('sends one message for parallel requests', async () => {
    const send = vi.spyOn(server.context.otpSender, 'send');

    await Promise.all(Array.from({ length: 5 }, () => postOtp(server)));

    expect(send).toHaveBeenCalledOnce();
  });
});

describe('send limits', () => {
  it('refuses the sixth send within an hour until the first is an hour old', async () => {
    await sendCodes({ sendCount: 5, intervalSec: MINUTE_SEC });

    const response = await postOtp(server);

    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.body.error.details.retryAfterSec).toBeCloseTo(55 * MINUTE_SEC, -2);
  });

  it('refuses the eleventh send within a day until the first is a day old', async () => {
    await sendCodes({ sendCount: 10, intervalSec: HOUR_SEC });

    const response = await postOtp(server);

    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.body.error.details.retryAfterSec).toBeCloseTo(14 * HOUR_SEC, -2);
  });

  it('does not limit another number on the same address', async () => {
    await sendCodes({ sendCount: 5, intervalSec: MINUTE_SEC });

    expect((await postOtp(server, '01112345678')).status).toBe(200);
  });

  it('deletes the sends and codes of a number after a day', async () => {
    await sendCodes({ sendCount: 1, intervalSec: 25 * HOUR_SEC });

    await requestCode(server, '01112345678');

    const rows = await server.context.database.queryRows(
      'SELECT phone FROM otp_sends UNION SELECT phone FROM otp_codes',
    );
    expect(rows).toEqual([{ phone: '+201112345678' }]);
  });
});

describe('a failed send', () => {
  it('returns 502 otp_send_failed with the resend interval', async () => {
    const response = await postFailingOtp();

    expect(describeError(response)).toBe('502 otp_send_failed');
    expect(response.body.error.details).toEqual({ retryAfterSec: 60 });
  });

  it('starts the resend interval', async () => {
    await postFailingOtp();

    expect(describeError(await postOtp(server))).toBe('429 otp_resend_too_soon');
  });

  it('leaves the earlier code valid', async () => {
    const code = await requestCode(server);
    await advanceOtpClock(server, MINUTE_SEC);

    await postFailingOtp().expect(502);

    expect((await postLogin(server, { code })).status).toBe(200);
  });

  it('does not count towards the hourly limit', async () => {
    await sendCodes({ sendCount: 4, intervalSec: MINUTE_SEC });
    await postFailingOtp().expect(502);
    await advanceOtpClock(server, MINUTE_SEC);

    expect((await postOtp(server)).status).toBe(200);
  });
});
