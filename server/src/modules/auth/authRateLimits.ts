import type { Request } from 'express';

import { getAddressKey, type RateLimitPolicy } from '../../middleware/rateLimit.js';
import { emailSchema } from './authSchemas.js';

/** A request without a valid email is counted by its address, and then fails validation. */
function getEmailKey(request: Request): string {
  return emailSchema.safeParse(request.body?.email).data ?? getAddressKey(request);
}

export const AUTH_ADDRESS_LIMIT: RateLimitPolicy = {
  name: 'auth-address',
  getLimit: (config) => config.AUTH_RATE_LIMIT_PER_MINUTE,
  getKey: getAddressKey,
};

export const LOGIN_EMAIL_LIMIT: RateLimitPolicy = {
  ...AUTH_ADDRESS_LIMIT,
  name: 'login-email',
  getKey: getEmailKey,
};

/** Bounds the mail to one inbox, and the number of codes that can be guessed at. */
export const RESET_EMAIL_LIMIT: RateLimitPolicy = {
  name: 'reset-email',
  windowMs: 60 * 60_000,
  getLimit: () => 5,
  getKey: getEmailKey,
};

/** Higher than the limit for passwords, because many phones can share a carrier's address. */
export const SESSION_ADDRESS_LIMIT: RateLimitPolicy = {
  name: 'session-address',
  getLimit: (config) => 30 * config.AUTH_RATE_LIMIT_PER_MINUTE,
  getKey: getAddressKey,
};
