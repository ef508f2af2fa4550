import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../http/apiError.js';
import { convertToE164 } from '../users/phoneNumbers.js';
import { logIn, logOut } from './loginService.js';
import { sendOtp } from './otpService.js';

// Generous, because a mobile network puts many subscribers behind one IP address.
export const HOURLY_OTP_REQUESTS_PER_ADDRESS = 600;
const HOURLY_LOGINS_PER_ADDRESS = 12_000;

function limitByAddress(requestsPerHour) {
  const limiter = new RateLimiterMemory({ points: requestsPerHour, duration: 60 * 60 });
  return async (request, _response, next) => {
    await limiter.consume(request.ip).catch(({ msBeforeNext }) => {
      const retryAfterSec = Math.ceil(msBeforeNext / 1000);
      throw new ApiError('rate_limited', { details: { retryAfterSec } });
    });
    next();
  };
}

export function registerAuthRoutes(app, context) {
  const limitOtpRequests = limitByAddress(HOURLY_OTP_REQUESTS_PER_ADDRESS);
  const limitLogins = limitByAddress(HOURLY_LOGINS_PER_ADDRESS);

  app.post('/auth/otp', limitOtpRequests, async (request, response) => {
    response.json(await sendOtp(context, convertToE164(request.body.phone)));
  });

  app.post('/auth/login', limitLogins, async (request, response) => {
    const phone = convertToE164(request.body.phone);
    response.json(await logIn(context, { ...request.body, phone }));
  });

  app.post('/auth/logout', async (request, response) => {
    await logOut(context, request.caller);
    response.status(204).end();
  });
}
