import 'dotenv/config';

import { appConfigSchema, mailConfigSchema, parseConfig } from './config.js';
import { createDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mailer.js';
import { startServer, waitForShutdownSignal } from './server.js';

const config = parseConfig(appConfigSchema.extend(mailConfigSchema.shape), process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
const server = await startServer({ config, logger, database, mailer: createSmtpMailer(config) });

await waitForShutdownSignal();
await server.stopServer();
