import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDatabase, migrateDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';

/** Migrates the database and builds the app. `overrides` take precedence over the environment. */
export async function createDevApp(overrides: Record<string, string>) {
  const config = parseConfig({ ...process.env, ...overrides });
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  return { app: createApp({ database, logger }), config, database };
}
