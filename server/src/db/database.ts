import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { Logger } from 'pino';

import { serializeError } from '../logger.js';
import { isDatabaseUnavailable } from './databaseErrors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** A `queryTimeoutMs` of 0 disables the timeout. */
export function createDatabase(
  connectionString: string,
  logger: Logger,
  queryTimeoutMs = QUERY_TIMEOUT_MS,
) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // Releases a user's lock when the network fails in the middle of a push.
    idle_in_transaction_session_timeout: queryTimeoutMs,
  });
  // Without both listeners, a lost connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) =>
      logger.warn({ error: serializeError(error) }, 'Database connection lost'),
    ),
  );
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export type Database = ReturnType<typeof createDatabase>;

/** The pool or a transaction. */
export type DatabaseHandle = PgDatabase<NodePgQueryResultHKT>;

/** Unlike `database.transaction`, this never returns a broken connection to the pool. */
export async function runTransaction<Result>(
  database: Database,
  operation: (tx: DatabaseHandle) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}

export function migrateDatabase(database: Database): Promise<void> {
  const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
  return migrate(database, { migrationsFolder });
}
