import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { errorResponseSchema } from '../errors.js';
import type { Route } from './defineRoute.js';

function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function listErrors({ access, body, query, rateLimits, errors }: Route): [string, string][] {
  return Object.entries({
    ...((body ?? query) && { 400: '`invalid_request`: the message names the invalid field.' }),
    ...(access === 'user' && { 401: '`invalid_token`: the access token is not valid.' }),
    ...(body && {
      413: '`payload_too_large`: the body exceeds the limit of this route.',
      415: '`invalid_request`: the charset or content encoding is not supported.',
    }),
    ...(rateLimits.length > 0 && { 429: '`rate_limited`: wait for `Retry-After` seconds.' }),
    503: '`database_unavailable`: the database is unreachable.',
    ...errors,
  });
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, query, response } = route;
  const body = route.documentedBody ?? route.body;
  const errorResponses = listErrors(route).map(([status, description]) => [
    status,
    { description, ...describeJson(errorResponseSchema) },
  ]);
  return {
    method,
    path,
    operationId,
    summary,
    security: route.access === 'user' ? [{ accessToken: [] }] : [],
    request: { query, body: body && { required: true, ...describeJson(body) } },
    responses: {
      [response.status]: {
        description: response.description,
        ...(response.schema && describeJson(response.schema)),
      },
      ...Object.fromEntries(errorResponses),
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Tessera API',
      version: '1.0.0',
      description: 'In production, plain HTTP gets 403 `https_required`, except on /health.',
    },
  });
}
