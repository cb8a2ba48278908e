import { pino, type Logger } from 'pino';

import { unwrapQueryError } from './db/databaseErrors.js';

/** Omits an error's other properties, which can hold query parameters or a request body. */
export function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  return cause instanceof Error ? { type: cause.name, stack: cause.stack } : { type: typeof cause };
}

export function createLogger(level: string): Logger {
  return pino({ level });
}
