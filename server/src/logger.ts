import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** A DrizzleQueryError's message includes the bound parameters, so only its cause is logged. */
export function serializeError(error: unknown) {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? { type: cause.name, stack: cause.stack } : { type: typeof cause };
}

export function createLogger(level: string): Logger {
  return pino({ level });
}
