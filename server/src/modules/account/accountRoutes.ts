import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { defineUserRateLimit, type RateLimitPolicy } from '../../middleware/rateLimit.js';
import { passwordSchema } from '../auth/authSchemas.js';
import { datasetIdSchema } from '../sync/syncSchemas.js';
import { deleteAccount, deleteAccountData } from './accountService.js';

const ACCOUNT_LIMIT: RateLimitPolicy = {
  ...defineUserRateLimit('account'),
  getLimit: (config) => config.AUTH_RATE_LIMIT_PER_MINUTE,
};

export const accountRoutes = [
  defineRoute({
    method: 'delete',
    path: '/account/data',
    operationId: 'deleteAccountData',
    summary: 'Delete every record and rotate the dataset id',
    access: 'user',
    rateLimits: [ACCOUNT_LIMIT],
    query: z.object({ datasetId: datasetIdSchema.optional() }),
    response: { status: 202, description: 'That dataset, by default the current one, is deleted.' },
    handle: (context, { userId, query }) => deleteAccountData(context, userId, query.datasetId),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with its sessions and records',
    access: 'user',
    rateLimits: [ACCOUNT_LIMIT],
    body: z.object({ password: passwordSchema }),
    response: { status: 204, description: 'The account is deleted.' },
    errors: { 403: '`invalid_password`: the password is incorrect.' },
    handle: (context, { userId, body }) => deleteAccount(context, userId, body.password),
  }),
];
