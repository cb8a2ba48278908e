import 'dotenv/config';

import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';
import { createLogger } from '../logger.js';

/** Runs `command` on DATABASE_URL, with no query timeout. */
export async function runDatabaseCommand(command: (database: Database) => Promise<void>) {
  const config = parseConfig(databaseConfigSchema, process.env);
  const database = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL), 0);
  await command(database).finally(() => database.$client.end());
}
