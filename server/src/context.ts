import type { Logger } from 'pino';

import type { AppConfig } from './config.js';
import type { Database } from './db/database.js';
import type { Mailer } from './mailer.js';

/** What an entry point provides to the routes and services. */
export type AppContext = {
  config: AppConfig;
  database: Database;
  logger: Logger;
  mailer: Mailer;
};
