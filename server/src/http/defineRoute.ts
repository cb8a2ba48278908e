import type { z } from 'zod';

import type { AppContext } from '../context.js';
import type { RateLimitPolicy } from '../middleware/rateLimit.js';

/** A response body that is JSON text already, and is sent as it is. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

type Access = 'public' | 'user';

export type Route<
  Body = unknown,
  Query = unknown,
  Result = unknown,
  RouteAccess extends Access = Access,
> = {
  method: 'get' | 'post' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  /** `user` requires a bearer access token. */
  access: RouteAccess;
  rateLimits: RateLimitPolicy[];
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `body` in openapi.json, for a route whose handler validates part of the body. */
  documentedBody?: z.ZodType;
  maxBodyBytes?: number;
  response: { status: number; description: string; schema?: z.ZodType<Result> };
  /** The handler's own errors by status. Those of the middleware are added in openapi.json. */
  errors?: Record<number, string>;
  handle(
    context: AppContext,
    input: { body: Body; query: Query; userId: RouteAccess extends 'user' ? string : undefined },
  ): Promise<NoInfer<Result> | SerializedJson>;
};

/** Declares a route, its validation and its OpenAPI entry, and types `handle` from the schemas. */
export function defineRoute<RouteAccess extends Access, Body, Query, Result = void>(
  route: Route<Body, Query, Result, RouteAccess>,
): Route {
  return route;
}
