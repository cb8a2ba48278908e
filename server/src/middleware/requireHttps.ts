import type { RequestHandler } from 'express';

import { HttpError } from '../errors.js';

/** `request.secure` reads X-Forwarded-Proto only from a proxy that TRUST_PROXY names. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new HttpError(403, 'https_required', 'Requests must use HTTPS');
  }
  next();
};
