import { describe, expect, it } from 'vitest';

import { deleteExpiredRows } from '../src/db/deleteExpiredRows.js';
import { sessions } from '../src/db/schema.js';
import {
  advanceClock,
  createEmail,
  dumpDatabase,
  PASSWORD,
  startTestServer,
} from './support/testServer.js';

const MINUTES_PER_DAY = 24 * 60;

async function startWithUser() {
  const server = await startTestServer();
  const refreshTokens = ({ refreshToken }) => server.postJson('/auth/refresh', { refreshToken });
  return { ...server, refreshTokens, user: await server.registerUser() };
}

describe('POST /auth/register', () => {
  it('returns 409 for an email that differs only in case and surrounding spaces', async () => {
    const { postJson, user } = await startWithUser();

    const email = ` ${user.email.toUpperCase()} `;
    const response = await postJson('/auth/register', { email, password: PASSWORD }).expect(409);

    expect(response.body.error.code).toBe('email_taken');
  });

  it.each([
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const { postJson } = await startTestServer();

    const credentials = { email: createEmail(), password: 'x'.repeat(length) };

    await postJson('/auth/register', credentials).expect(expectedStatus);
  });

  it('stores an argon2id hash, and no password or token', async () => {
    const { database, user } = await startWithUser();

    const dump = await dumpDatabase(database);

    expect(dump).toContain('$argon2id$');
    expect(dump).not.toContain(PASSWORD);
    expect(dump).not.toContain(user.accessToken.split('.').at(-1));
    expect(dump).not.toContain(user.refreshToken.split('.').at(-1));
  });
});

describe('POST /auth/login', () => {
  it('ignores the case and surrounding spaces of the email', async () => {
    const { postJson, user } = await startWithUser();

    const email = ` ${user.email.toUpperCase()} `;
    const response = await postJson('/auth/login', { email, password: PASSWORD }).expect(200);

    expect(response.body.userId).toBe(user.userId);
  });

  it('accepts a password whose accents are composed differently', async () => {
    const { postJson } = await startTestServer();
    const email = createEmail();
    await postJson('/auth/register', { email, password: 'crème brûlée'.normalize('NFC') });

    await postJson('/auth/login', { email, password: 'crème brûlée'.normalize('NFD') }).expect(200);
  });

  it('answers an unknown email and an incorrect password alike', async () => {
    const { postJson, user } = await startWithUser();

    const known = await postJson('/auth/login', {
      email: user.email,
      password: 'incorrect',
    }).expect(401);

    await postJson('/auth/login', { email: createEmail(), password: PASSWORD }).expect(
      401,
      known.body,
    );
  });
});

describe('access tokens', () => {
  it.each([
    [14, 200],
    [16, 401],
  ])('after %i minutes get %i', async (ageMin, expectedStatus) => {
    const { user } = await startWithUser();

    advanceClock(ageMin);

    await user.pullPage().expect(expectedStatus);
  });

  it('are refused when signed with another secret', async () => {
    const { user } = await startWithUser();
    const { client } = await startTestServer({
      JWT_SECRET: 'another-secret-of-more-than-32-characters',
    });

    await client.get('/sync/pull').auth(user.accessToken, { type: 'bearer' }).expect(401);
  });

  it('are not interchangeable with refresh tokens', async () => {
    const { client, refreshTokens, user } = await startWithUser();

    await client.get('/sync/pull').auth(user.refreshToken, { type: 'bearer' }).expect(401);
    await refreshTokens({ refreshToken: user.accessToken }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const { refreshTokens, user } = await startWithUser();

    const { body } = await refreshTokens(user).expect(200);

    expect(body.refreshToken).not.toBe(user.refreshToken);
  });

  it('accepts the previous token hours after repeatedly lost responses', async () => {
    const { refreshTokens, user } = await startWithUser();
    await refreshTokens(user);
    await refreshTokens(user);
    advanceClock(6 * 60);

    const retry = await refreshTokens(user).expect(200);

    await refreshTokens(retry.body).expect(200);
  });

  it('revokes the session when an older token is presented', async () => {
    const { refreshTokens, user } = await startWithUser();
    const previous = await refreshTokens(user);
    const current = await refreshTokens(previous.body);

    await refreshTokens(user).expect(401);

    await refreshTokens(current.body).expect(401);
  });

  it('refuses a session that was idle for more than 180 days', async () => {
    const { refreshTokens, user } = await startWithUser();

    advanceClock(181 * MINUTES_PER_DAY);

    await refreshTokens(user).expect(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens of that session only', async () => {
    const { postJson, refreshTokens, user } = await startWithUser();
    const otherSession = await postJson('/auth/login', user.credentials);

    await postJson('/auth/logout', { refreshToken: user.refreshToken }).expect(204);

    await user.pullPage().expect(401);
    await refreshTokens(user).expect(401);
    await refreshTokens(otherSession.body).expect(200);
  });
});

describe('deleteExpiredRows', () => {
  it('keeps only the unexpired session', async () => {
    const { database, registerUser } = await startWithUser();
    advanceClock(365 * MINUTES_PER_DAY);
    const { userId } = await registerUser();

    await deleteExpiredRows(database);

    expect(await database.select().from(sessions)).toMatchObject([{ userId }]);
  });
});
