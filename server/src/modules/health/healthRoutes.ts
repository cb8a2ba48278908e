import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';

import type { Database } from '../../db/database.js';
import { errorResponseSchema, HttpError } from '../../errors.js';

export const healthOperation: RouteConfig = {
  method: 'get',
  path: '/health',
  responses: {
    200: {
      description: 'The database answers.',
      content: { 'application/json': { schema: z.object({ status: z.literal('ok') }) } },
    },
    503: {
      description: 'The database is unreachable.',
      content: { 'application/json': { schema: errorResponseSchema } },
    },
  },
};

export function createHealthRouter(database: Database): Router {
  return Router().get(healthOperation.path, async (_request, response) => {
    await database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, 'database_unavailable', 'The database is unreachable');
    });
    response.json({ status: 'ok' });
  });
}
