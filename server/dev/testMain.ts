// The server for end-to-end tests, on a database that exists only while it runs.
import { createTemporaryDatabase } from './databases.js';
import { createDevApp } from './devApp.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const { app, config } = await createDevApp({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' });
app.listen(config.PORT, 'localhost');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => dropDatabase().finally(() => process.exit()));
}
