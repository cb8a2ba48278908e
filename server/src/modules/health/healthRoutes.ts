import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Check that the server can reach its database',
    access: 'public',
    rateLimits: [],
    response: {
      status: 200,
      description: 'The database answers.',
      schema: z.object({ status: z.literal('ok') }),
    },
    async handle({ database }) {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
