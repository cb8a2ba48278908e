import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { devNull } from 'node:os';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startSmtpServer } from './support/smtpServer.js';
import { lockTable } from './support/tableLock.js';
import { getDatabaseUrl, startTestServer } from './support/testServer.js';

async function spawnMain(overrides = {}) {
  const env = {
    DOTENV_CONFIG_PATH: devNull,
    DATABASE_URL: getDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: randomBytes(48).toString('base64'),
    SMTP_URL: (await startSmtpServer()).url,
    ...overrides,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], { env });
  onTestFinished(() => void child.kill());
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

describe('the production entry point', () => {
  it.each([
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'secret'.repeat(8)],
    ['SMTP_URL', undefined],
  ])('refuses to start when %s is %s', async (name, value) => {
    const { child, exitCode } = await spawnMain({ [name]: value });

    expect(await text(child.stderr)).toContain(name);
    expect(await exitCode).toBe(1);
  });

  it('finishes a running request after SIGTERM, then exits with 0', async () => {
    const { credentials } = await (await startTestServer()).registerUser();
    const { child, exitCode } = await spawnMain();
    const { port } = JSON.parse(await once(child.stdout, 'data'));
    const lock = await lockTable(getDatabaseUrl(), 'users');
    const status = supertest(`http://127.0.0.1:${port}`)
      .post('/auth/login')
      .set('X-Forwarded-Proto', 'https')
      .send(credentials)
      .then((response) => response.status);
    await lock.waitForBlockedQuery();

    child.kill('SIGTERM');
    await lock.releaseLock();

    expect(await status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('in production', () => {
  it('plain HTTP is refused except on /health', async () => {
    const { client } = await startTestServer({ NODE_ENV: 'production' });

    await client.get('/sync/pull').expect(403, /https_required/);
    await client.get('/health').expect(200);
  });

  it('HTTPS through the trusted proxy is accepted and answered with HSTS', async () => {
    const { client } = await startTestServer({ NODE_ENV: 'production' });

    const response = await client.get('/sync/pull').set('X-Forwarded-Proto', 'https').expect(401);

    expect(response.headers['strict-transport-security']).toContain('max-age=');
  });

  it('X-Forwarded-Proto from another address is ignored', async () => {
    const { client } = await startTestServer({ NODE_ENV: 'production', TRUST_PROXY: '192.0.2.1' });

    await client.get('/sync/pull').set('X-Forwarded-Proto', 'https').expect(403);
  });
});
