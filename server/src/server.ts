import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app.js';
import type { AppContext } from './context.js';
import { deleteExpiredRows } from './db/deleteExpiredRows.js';
import { serializeError } from './logger.js';

const CLEANUP_INTERVAL_MS = 60 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function startServer(context: AppContext) {
  const { config, database, logger } = context;
  const server = createServer(createApp(context)).listen(config.PORT, config.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Listening');

  const cleanupInterval = setInterval(() => {
    deleteExpiredRows(database).catch((error) =>
      logger.warn({ error: serializeError(error) }, 'Deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  /** Refuses new connections, lets running requests finish, then closes the database pool. */
  async function stopServer(): Promise<void> {
    clearInterval(cleanupInterval);
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(timeout);
    await database.$client.end();
    logger.info('Stopped');
  }

  return { port, stopServer };
}

export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
