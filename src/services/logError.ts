import { DrizzleQueryError } from 'drizzle-orm';

import { DomainError } from '@/domain/errors';

/** A DrizzleQueryError's message includes the bound parameters, so only its cause is logged. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error instanceof DrizzleQueryError ? error.cause : error);
}

/** Returns the user-facing message for `error`, and logs it unless it is a DomainError. */
export function reportError(operation: string, error: unknown): string {
  if (error instanceof DomainError) return error.message;
  logError(operation, error);
  return 'Something went wrong, so nothing was changed. Try again.';
}
