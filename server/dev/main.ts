import { registerUser } from '../src/modules/auth/authService.js';
import { findUserByEmail } from '../src/modules/auth/userQueries.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { DEV_DATABASE_URL, ensureDevDatabase } from './databases.js';
import { createDevContext } from './devContext.js';

const TEST_LOGIN = { email: 'demo@example.com', password: 'tessera-demo' };

await ensureDevDatabase().catch((error: NodeJS.ErrnoException) => {
  const reason = error.message || error.code;
  console.error(`Cannot use PostgreSQL at DATABASE_URL (${reason}); the server is not running.`);
  process.exit(1);
});

const context = await createDevContext({ DATABASE_URL: DEV_DATABASE_URL });
if (!(await findUserByEmail(context.database, TEST_LOGIN.email))) {
  await registerUser(context, TEST_LOGIN);
}
const server = await startServer(context);
console.log(`Test login: ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`);

await waitForShutdownSignal();
await server.stopServer();
