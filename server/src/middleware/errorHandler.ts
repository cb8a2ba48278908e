import type { ErrorRequestHandler, RequestHandler } from 'express';

import { HttpError } from '../errors.js';
import { serializeError } from '../logger.js';

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  if (error instanceof HttpError) {
    response.status(error.status).json({ error: { code: error.code, message: error.message } });
    return;
  }
  request.log.error({ error: serializeError(error) }, 'Unhandled error');
  response
    .status(500)
    .json({ error: { code: 'internal_error', message: 'Internal server error' } });
};
