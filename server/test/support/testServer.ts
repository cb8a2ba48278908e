import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases.js';
import { createDevContext, TEST_ENVIRONMENT } from '../../dev/devContext.js';
import { startServer } from '../../src/server.js';

export const PASSWORD = 'correct horse battery';

let temporaryDatabase;
beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
});
afterAll(() => temporaryDatabase.dropDatabase());

/** The database that the tests of one file share. */
export function getDatabaseUrl() {
  return temporaryDatabase.databaseUrl;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts a server on a free loopback port until the end of the test. */
export async function startTestServer(environment = {}) {
  const logLines = [];
  const context = await createDevContext({
    ...TEST_ENVIRONMENT,
    PORT: '0',
    LOG_LEVEL: 'silent',
    DATABASE_URL: getDatabaseUrl(),
    ...environment,
  });
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const { port, stopServer } = await startServer({ ...context, logger });
  onTestFinished(stopServer);

  const url = `http://127.0.0.1:${port}`;
  const client = supertest(url);
  const postJson = (path, body) => client.post(path).send(body);

  async function registerUser() {
    const credentials = { email: createEmail(), password: PASSWORD };
    const { body: tokens } = await postJson('/auth/register', credentials).expect(201);
    const userClient = supertest.agent(url).auth(tokens.accessToken, { type: 'bearer' });
    const pullPage = (query = {}) => userClient.get('/sync/pull').query(query);
    const { datasetId } = (await pullPage()).body;
    return {
      ...tokens,
      email: credentials.email,
      credentials,
      datasetId,
      client: userClient,
      pullPage,
      pushChanges: (...changes) => userClient.post('/sync/push').send({ datasetId, changes }),
      async listRecords(type = 'note') {
        const { records } = (await pullPage().expect(200)).body;
        return records.filter((entry) => entry.type === type).map((entry) => entry.record);
      },
    };
  }

  return { database: context.database, client, logLines, postJson, registerUser };
}

/** Moves the clock of this process, and so of its servers, until the end of the test. */
export function advanceClock(durationMin) {
  vi.setSystemTime(Date.now() + durationMin * 60_000);
  onTestFinished(() => void vi.useRealTimers());
}

/** Returns every row of every table as text. */
export async function dumpDatabase(database) {
  const { rows } = await database.execute(`select schema_to_xml('public', true, false, '') as xml`);
  return rows[0].xml;
}
