import { AppError } from '@manita/rules/errors.js';
import { mapValues } from 'es-toolkit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Requests per minute and server process: `anonymous` by client address, the others by user. */
export const RATE_LIMITS = {
  // Many clients can share one address behind NAT, as at a sign-up event.
  anonymous: 3000,
  read: 1200,
  write: 240,
  socketFrame: 600,
  photoUpload: 30,
  csvExport: 10,
};

/** Creates `consumeRateLimit(limitName, key)`, which throws `rate_limited` past the limit. */
export function createRateLimiter(rateLimits) {
  const limiters = mapValues(
    rateLimits,
    (points) => new RateLimiterMemory({ points, duration: 60 }),
  );

  return function consumeRateLimit(limitName, key) {
    return limiters[limitName].consume(key).catch(({ msBeforeNext }) => {
      throw new AppError('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });
  };
}
