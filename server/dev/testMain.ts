// The server for the app's tests and the benchmarks, on a database that exists only while it runs.
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { createTemporaryDatabase } from './databases.js';
import { createDevContext, TEST_ENVIRONMENT } from './devContext.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
try {
  const context = await createDevContext({ ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl });
  const server = await startServer(context);
  // A parent that forked this process with PORT=0 reads the address from this message.
  process.send?.({ apiUrl: `http://${TEST_ENVIRONMENT.HOST}:${server.port}`, databaseUrl });
  await waitForShutdownSignal();
  await server.stopServer();
} finally {
  await dropDatabase();
}
