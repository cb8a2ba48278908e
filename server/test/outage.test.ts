import { beforeEach, describe, expect, it } from 'vitest';

import { buildChange } from './support/changes.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { lockTable } from './support/tableLock.js';
import { getDatabaseUrl, startTestServer } from './support/testServer.js';

let proxy, server, user;
beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabaseUrl());
  server = await startTestServer({ DATABASE_URL: proxy.url });
  user = await server.registerUser();
});

describe('a database outage', () => {
  it('gives 503, not 401 or 500', async () => {
    proxy.stopProxy();

    await server.client.get('/health').expect(503);
    await server.postJson('/auth/login', user.credentials).expect(503);
    await server.postJson('/auth/refresh', { refreshToken: user.refreshToken }).expect(503);
    await user.pushChanges(buildChange()).expect(503);
    await user.pullPage().expect(503);
  });

  it('ends without a restart of the server', async () => {
    proxy.stopProxy();
    await server.client.get('/health').expect(503);

    await proxy.restartProxy();

    await server.client.get('/health').expect(200, { status: 'ok' });
    await user.pushChanges(buildChange()).expect(200);
  });

  it('during a transaction gives 503 and stores nothing', async () => {
    const lock = await lockTable(getDatabaseUrl(), 'records');
    const status = user.pushChanges(buildChange()).then((response) => response.status);
    await lock.waitForBlockedQuery();

    proxy.stopProxy();

    expect(await status).toBe(503);
    await lock.releaseLock();
    await proxy.restartProxy();
    expect(await user.listRecords()).toEqual([]);
  });
});
