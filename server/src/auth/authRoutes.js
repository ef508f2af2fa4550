import { createRequestCounter } from '../http/requestLimits.js';
import { convertToE164 } from '../users/phoneNumbers.js';
import { logIn, logOut } from './loginService.js';
import { sendOtp } from './otpService.js';

// Generous, because a mobile network puts many subscribers behind one IP address.
export const HOURLY_OTP_REQUESTS_PER_ADDRESS = 300;
const HOUR_SEC = 60 * 60;

export function registerAuthRoutes(app, context) {
  const countOtpRequest = createRequestCounter(HOURLY_OTP_REQUESTS_PER_ADDRESS, HOUR_SEC);

  app.post('/auth/otp', async (request, response) => {
    await countOtpRequest(request.ip);
    response.json(await sendOtp(context, convertToE164(request.body.phone)));
  });

  app.post('/auth/login', async (request, response) => {
    const phone = convertToE164(request.body.phone);
    response.json(await logIn(context, { ...request.body, phone }));
  });

  app.post('/auth/logout', async (request, response) => {
    await logOut(context, request.caller);
    response.status(204).end();
  });
}
