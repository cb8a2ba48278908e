import { defineRoute } from '../../http/defineRoute.js';
import { defineUserRateLimit } from '../../middleware/rateLimit.js';
import {
  documentedPushRequestSchema,
  MAX_PAYLOAD_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './syncSchemas.js';
import { pullRecords, pushChanges } from './syncService.js';

const SYNC_LIMIT = defineUserRateLimit('sync');
const SYNC_ERRORS = { 409: '`stale_dataset`: the data was deleted, or the server was restored.' };

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushChanges',
    summary: 'Store a batch of changes',
    access: 'user',
    rateLimits: [SYNC_LIMIT],
    body: pushRequestSchema,
    documentedBody: documentedPushRequestSchema,
    maxBodyBytes: MAX_PAYLOAD_BYTES,
    response: {
      status: 200,
      description: 'One result per change, in order.',
      schema: pushResponseSchema,
    },
    errors: SYNC_ERRORS,
    handle: (context, { userId, body }) => pushChanges(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary: 'List the records stored after a cursor, in commit order',
    access: 'user',
    rateLimits: [SYNC_LIMIT],
    query: pullQuerySchema,
    response: { status: 200, description: 'One page of records.', schema: pullResponseSchema },
    errors: SYNC_ERRORS,
    handle: (context, { userId, query }) => pullRecords(context, userId, query),
  }),
];
