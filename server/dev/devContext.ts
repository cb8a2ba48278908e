import { appConfigSchema, mailConfigSchema, parseConfig } from '../src/config.js';
import type { AppContext } from '../src/context.js';
import { createDatabase, migrateDatabase } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer, type Mailer } from '../src/mailer.js';

const DEV_DEFAULTS = {
  NODE_ENV: 'development',
  JWT_SECRET: 'development-secret-that-protects-nothing',
  CORS_ORIGINS: 'http://localhost:8082,http://127.0.0.1:8082',
  AUTH_RATE_LIMIT_PER_MINUTE: '600',
};

const consoleMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`Mail to ${to}: ${subject}\n${text}`),
};

/** Migrates the database. `overrides` take precedence over the environment. */
export async function createDevContext(overrides: NodeJS.ProcessEnv): Promise<AppContext> {
  const environment: NodeJS.ProcessEnv = { ...DEV_DEFAULTS, ...process.env, ...overrides };
  const config = parseConfig(appConfigSchema, environment);
  const logger = createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const mailer = environment.SMTP_URL
    ? createSmtpMailer(parseConfig(mailConfigSchema, environment))
    : consoleMailer;
  return { config, logger, database, mailer };
}

/** For tests and benchmarks, whose requests all come from one address. */
export const TEST_ENVIRONMENT = {
  NODE_ENV: 'test',
  HOST: '127.0.0.1',
  LOG_LEVEL: 'error',
  SMTP_URL: '',
  RATE_LIMIT_PER_MINUTE: '1000000',
  AUTH_RATE_LIMIT_PER_MINUTE: '1000000',
};
