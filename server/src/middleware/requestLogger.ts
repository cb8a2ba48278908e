import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

export function createRequestLogger(logger: Logger): RequestHandler {
  // The default serializers log the query and every header, which includes the bearer token.
  const serializers = {
    req: ({ method, url }: { method: string; url: string }) => ({
      method,
      path: url.split('?')[0],
    }),
    res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
  };
  return pinoHttp({ logger, serializers });
}
