import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import type { AppConfig } from '../config.js';
import type { AppContext } from '../context.js';
import { HttpError } from '../errors.js';
import { createKeyedHash } from '../keyedHash.js';
import { createRateLimitStore } from './rateLimitStore.js';

export type RateLimitPolicy = {
  /** Routes whose policies have the same name share one count. */
  name: string;
  /** Defaults to one minute. */
  windowMs?: number;
  getLimit(config: AppConfig): number;
  getKey(request: Request, response: Response): string;
};

export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Allows each user RATE_LIMIT_PER_MINUTE requests. The route's `access` must be `user`. */
export function defineUserRateLimit(name: string): RateLimitPolicy {
  return {
    name,
    getLimit: (config) => config.RATE_LIMIT_PER_MINUTE,
    getKey: (_request, response) => response.locals.userId,
  };
}

export function createRateLimiter(
  { config, database }: AppContext,
  { name, windowMs = 60_000, getLimit, getKey }: RateLimitPolicy,
): RequestHandler {
  const limit = getLimit(config);
  const message = `The limit is ${limit} requests per ${windowMs / 1000} seconds`;
  return rateLimit({
    windowMs,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    store: createRateLimitStore(database, windowMs),
    // Hashed, so that the table holds no email or IP address.
    keyGenerator: (request, response) =>
      createKeyedHash(config.JWT_SECRET, name, getKey(request, response)),
    handler: (_request, _response, next) => next(new HttpError(429, 'rate_limited', message)),
  });
}
