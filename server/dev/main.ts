import { DEV_DATABASE_URL, ensureDevDatabase } from './databases.js';
import { createDevApp } from './devApp.js';

await ensureDevDatabase().catch((error: NodeJS.ErrnoException) => {
  const reason = error.message || error.code;
  console.error(`Cannot use PostgreSQL at DATABASE_URL (${reason}); the server is not running.`);
  process.exit(1);
});

const { app, config } = await createDevApp({ DATABASE_URL: DEV_DATABASE_URL });
app.listen(config.PORT, () => console.log(`Listening on http://localhost:${config.PORT}`));
