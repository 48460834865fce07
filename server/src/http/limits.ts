import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS, SECOND_MS } from '@pannier/domain';

import { registerAdmission } from './admission';
import { ApiError } from './errors';
import type { App } from './server';

const REQUESTS_PER_ACCOUNT_MINUTE = 600;
// Many phones share one carrier address.
const REQUESTS_PER_ADDRESS_MINUTE = 6000;

/** Rate limits and load shedding. A route with `rateLimit: false` is exempt from both. */
export async function registerLimits(app: App): Promise<void> {
  registerAdmission(app);
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: 50_000,
    keyGenerator: (request) => request.session?.accountId ?? request.ip,
    max: (request) => (request.session ? REQUESTS_PER_ACCOUNT_MINUTE : REQUESTS_PER_ADDRESS_MINUTE),
    // Riders pay for every byte of every reply.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) =>
      new ApiError(429, 'too_many_requests', 'Too many requests. Try again in a minute.', {
        retryAfterS: Math.ceil(ttl / SECOND_MS),
      }),
  });
}
