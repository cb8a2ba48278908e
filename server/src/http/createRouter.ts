import { json, Router, type RequestHandler } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.js';
import { describeValidationError, HttpError } from '../errors.js';
import { createAuthenticator } from '../middleware/authenticate.js';
import { createRateLimiter } from '../middleware/rateLimit.js';
import { SerializedJson, type Route } from './defineRoute.js';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

function parseInput(schema: z.ZodType | undefined, input: unknown, name: string): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    throw new HttpError(400, 'invalid_request', describeValidationError(result.error, name));
  }
  return result?.data;
}

function createHandler(context: AppContext, route: Route): RequestHandler {
  return async (request, response) => {
    const result = await route.handle(context, {
      query: parseInput(route.query, request.query, 'query'),
      body: parseInput(route.body, request.body, 'JSON body'),
      userId: response.locals.userId,
    });
    response.status(route.response.status).set('Cache-Control', 'no-store');
    if (result instanceof SerializedJson) response.type('json').send(result.text);
    else if (route.response.schema) response.json(result);
    else response.send('');
  };
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      route.access === 'user' ? [createAuthenticator(context)] : [],
      route.body ? [json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })] : [],
      route.rateLimits.map((policy) => createRateLimiter(context, policy)),
      createHandler(context, route),
    );
  }
  return router;
}
