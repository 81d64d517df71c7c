import type {RequestHandler} from 'express';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {hashWithSecret} from '../auth/hashWithSecret';
import type {ServerContext} from '../context';
import {HttpError} from './HttpError';

export interface RateLimit {
  name: string;
  maxRequests: number;
  windowSec: number;
}

const RIDER_LIMIT: RateLimit = {name: 'rider', maxRequests: 20_000, windowSec: 600};

/**
 * Returns a function that counts one request for `key` and throws a 429 above `limit`. All
 * instances share the counters.
 */
export function createRateLimiter(
  context: ServerContext,
  limit: RateLimit,
): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.database.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxRequests,
    duration: limit.windowSec,
  });
  return async key => {
    try {
      // Hashing keeps addresses and user ids out of the table.
      await limiter.consume(hashWithSecret(context.settings, 'rate-limit', key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
      const message = `Too many tries. Wait ${Math.ceil(retryAfterSec / 60)} min and try again.`;
      throw new HttpError(429, 'rate_limited', message, {'Retry-After': String(retryAfterSec)});
    }
  };
}

export function limitRiderRequests(context: ServerContext): RequestHandler {
  const countRequest = createRateLimiter(context, RIDER_LIMIT);
  return async (_request, response, next) => {
    await countRequest(response.locals.userId);
    next();
  };
}
