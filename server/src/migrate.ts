import 'dotenv/config';

import { parseConfig } from './config.js';
import { createDatabase, migrateDatabase } from './db/database.js';
import { createLogger } from './logger.js';

const config = parseConfig(process.env);
const database = createDatabase(config.DATABASE_URL, createLogger(config.LOG_LEVEL));
await migrateDatabase(database);
await database.$client.end();
