import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection exception, missing database, insufficient resources, operator intervention, and a
// write to a standby during a failover.
const UNAVAILABLE_SQL_STATE = /^(08|3D|53|57|25006)/;
// pg reports lost connections and timeouts as plain errors without a code.
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Cannot use a pool)|not queryable$/;

/** A DrizzleQueryError's message includes the bound parameters; its cause does not. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(cause.code ?? '');
  // Node reports one error per address of the host.
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  return (
    cause instanceof Error && ('syscall' in cause || CONNECTION_FAILURE_MESSAGE.test(cause.message))
  );
}
