import express, { type Express } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import type { Database } from './db/database.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createHealthRouter } from './modules/health/healthRoutes.js';

export function createApp({ database, logger }: { database: Database; logger: Logger }): Express {
  // The default serializers log every header, which includes the bearer token.
  const serializers = {
    req: ({ method, url }: { method: string; url: string }) => ({ method, url }),
    res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
  };
  return express()
    .use(pinoHttp({ logger, serializers }))
    .use(createHealthRouter(database))
    .use(handleUnknownRoute)
    .use(handleError);
}
