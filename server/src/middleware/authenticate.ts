import type { RequestHandler } from 'express';

import type { AppContext } from '../context.js';
import { authenticateAccessToken } from '../modules/auth/sessionService.js';

/** Sets `response.locals.userId` from the bearer token. */
export function createAuthenticator(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    const [, accessToken = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    response.locals.userId = await authenticateAccessToken(context, accessToken);
    next();
  };
}
