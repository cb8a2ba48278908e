import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';

import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { HttpError } from '../errors.js';
import { serializeError } from '../logger.js';

const bodyParserErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // The parser's own message quotes the body.
  const { status, limit } = bodyParserErrorSchema.safeParse(error).data ?? {};
  if (status === 413) {
    return new HttpError(status, 'payload_too_large', `The body must be at most ${limit} bytes`);
  }
  if (status)
    return new HttpError(status, 'invalid_request', 'The body must be a UTF-8 JSON object');
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'database_unavailable', 'The database is unreachable')
    : new HttpError(500, 'internal_error', 'Internal server error');
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, code, message } = toHttpError(error);
  if (status >= 500) request.log.error({ error: serializeError(error) }, message);
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(status).json({ error: { code, message } });
};
