import { describe, expect, it } from 'vitest';

import { ROUTES } from '../src/routes.js';
import { buildChange } from './support/changes.js';
import { advanceClock, createEmail, PASSWORD, startTestServer } from './support/testServer.js';

describe('malformed requests', () => {
  it.each(ROUTES.filter(({ body }) => body))(
    'get 400 from $method $path',
    async ({ method, path }) => {
      const { client } = await (await startTestServer()).registerUser();

      for (const text of ['{"email":', 'null', '[]', '{"email":"a\\u0000@example.com"}', '']) {
        const { body } = await client[method](path).type('json').send(text).expect(400);
        expect(body).toEqual({ error: { code: 'invalid_request', message: expect.any(String) } });
      }
    },
  );

  it.each([
    ['Content-Type', 'text/plain', 400],
    ['Content-Type', 'application/json; charset=latin1', 415],
    ['Content-Encoding', 'gzip', 400],
  ])('with %s: %s get %i', async (header, value, expectedStatus) => {
    const { client } = await startTestServer();

    await client
      .post('/auth/login')
      .type('json')
      .set(header, value)
      .send('{}')
      .expect(expectedStatus);
  });

  it.each(ROUTES.filter(({ path }) => !/^\/(auth|health)/.test(path)))(
    'without a token get 401 from $method $path',
    async ({ method, path }) => {
      const { client } = await startTestServer();

      await client[method](path).expect(401);
    },
  );

  it('get a JSON 404 for an unknown path', async () => {
    const { client } = await startTestServer();

    const { body } = await client.get('/%E0%A4%A').expect(404);

    expect(body.error.code).toBe('not_found');
  });
});

describe('CORS', () => {
  it.each([
    ['https://app.example.com', 'https://app.example.com'],
    ['https://other.example.com', undefined],
  ])('answers the origin %s with %s', async (origin, expectedOrigin) => {
    const { client } = await startTestServer({ CORS_ORIGINS: 'https://app.example.com' });

    const { headers } = await client.options('/sync/push').set('Origin', origin);

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('rate limits', () => {
  it('share one count between servers', async () => {
    const environment = { RATE_LIMIT_PER_MINUTE: '6' };
    const servers = [await startTestServer(environment), await startTestServer(environment)];
    // Registration uses the first of the six requests.
    const { accessToken } = await servers[0].registerUser();

    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        servers[index % 2].client.get('/sync/pull').auth(accessToken, { type: 'bearer' }),
      ),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(5);
  });

  it('return 429 with Retry-After until the window ends', async () => {
    const user = await (await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' })).registerUser();

    await user.pullPage().expect(429).expect('Retry-After', /^\d+$/);
    advanceClock(1);

    await user.pullPage().expect(200);
  });

  it('count each user separately', async () => {
    const { registerUser } = await startTestServer({ RATE_LIMIT_PER_MINUTE: '2' });
    await (await registerUser()).pullPage();

    await (await registerUser()).pullPage().expect(200);
  });

  it.each([
    ['one email from many addresses', (index) => ['limited@example.com', `192.0.2.${index}`]],
    ['many emails from one address', () => [createEmail(), '192.0.2.200']],
  ])('limit logins for %s', async (_name, getSource) => {
    const { postJson } = await startTestServer({ AUTH_RATE_LIMIT_PER_MINUTE: '2' });

    for (const [index, expectedStatus] of [401, 401, 429].entries()) {
      const [email, address] = getSource(index);
      await postJson('/auth/login', { email, password: PASSWORD })
        .set('X-Forwarded-For', address)
        .expect(expectedStatus);
    }
  });
});

describe('the log', () => {
  it('holds no credential or record content, even when a query fails', async () => {
    const { database, logLines, registerUser } = await startTestServer();
    const user = await registerUser();
    await database.execute(`alter table records add check (body not like '%Dear diary%')`);

    await user.pushChanges(buildChange({ body: 'Dear diary' })).expect(500);

    expect(logLines.join()).toContain('violates check constraint');
    for (const secret of [
      'Dear diary',
      PASSWORD,
      user.email,
      user.accessToken,
      user.refreshToken,
    ]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });
});
