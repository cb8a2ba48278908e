import 'dotenv/config';

import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createDatabase } from './db/database.js';
import { createLogger } from './logger.js';

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
createApp({ database, logger }).listen(config.PORT);
