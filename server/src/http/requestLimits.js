import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './apiError.js';

const WINDOW_SEC = 60;

export function createRequestCounter(maxRequestCount, windowSec = WINDOW_SEC) {
  const limiter = new RateLimiterMemory({ points: maxRequestCount, duration: windowSec });
  return (key) =>
    limiter.consume(key).catch(({ msBeforeNext }) => {
      const retryAfterSec = Math.ceil(msBeforeNext / 1000);
      throw new ApiError('rate_limited', { details: { retryAfterSec } });
    });
}

/**
 * Counters that reject with `rate_limited` above the configured limits. They protect one process,
 * so they live in its memory and cost no query.
 */
export function createRequestLimits(config) {
  return {
    countUserRequest: createRequestCounter(config.userRequestsPerMinute),
    countAddressRequest: createRequestCounter(config.addressRequestsPerMinute),
  };
}
