import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import type { Logger } from 'pino';

import { serializeError } from '../logger.js';

const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase(connectionString: string, logger: Logger) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without a listener, an idle connection's error would end the process.
  pool.on('error', (error) =>
    logger.warn({ error: serializeError(error) }, 'Idle connection lost'),
  );
  return drizzle(pool, { casing: 'snake_case' });
}

export type Database = ReturnType<typeof createDatabase>;

export function migrateDatabase(database: Database): Promise<void> {
  const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
  return migrate(database, { migrationsFolder });
}
