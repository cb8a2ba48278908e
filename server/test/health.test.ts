import request from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../dev/databases.js';
import { createDevApp } from '../dev/devApp.js';

async function createTestApp() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const { app, database } = await createDevApp({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' });
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase();
  });
  return { app, dropDatabase };
}

describe('GET /health', () => {
  it('returns 200 when the database answers', async () => {
    const { app } = await createTestApp();

    const response = await request(app).get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('returns 503 when the database is gone', async () => {
    const { app, dropDatabase } = await createTestApp();
    await dropDatabase();

    const response = await request(app).get('/health');

    expect(response).toMatchObject({
      status: 503,
      body: { error: { code: 'database_unavailable' } },
    });
  });
});
