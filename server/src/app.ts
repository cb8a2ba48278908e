import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context.js';
import { createRouter } from './http/createRouter.js';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { requireHttps } from './middleware/requireHttps.js';
import { ROUTES } from './routes.js';

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const isProduction = config.NODE_ENV === 'production';

  const app = express().set('trust proxy', config.TRUST_PROXY).disable('etag');
  app.use(createRequestLogger(logger));
  app.use(helmet({ strictTransportSecurity: isProduction }));
  if (isProduction) app.use(requireHttps);
  app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  app.use(compression());
  app.use(createRouter(context, ROUTES));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
