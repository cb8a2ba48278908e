import { describe, expect, it } from 'vitest';

import { startSmtpServer } from './support/smtpServer.js';
import { advanceClock, createEmail, dumpDatabase, startTestServer } from './support/testServer.js';

const NEW_PASSWORD = 'a new password';

async function startWithSmtp(smtpOptions) {
  const { url, messages } = await startSmtpServer(smtpOptions);
  const server = await startTestServer({ SMTP_URL: url });
  const user = await server.registerUser();
  const requestReset = (email = user.email) =>
    server.postJson('/auth/password-reset/request', { email });
  const confirmReset = (code, email = user.email) =>
    server.postJson('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });

  async function requestCode() {
    const expectedCount = messages.length + 1;
    await requestReset().expect(202);
    await expect.poll(() => messages.length).toBe(expectedCount);
    return /code is (\d{8})/.exec(messages.at(-1).source)[1];
  }

  return { ...server, user, messages, requestReset, requestCode, confirmReset };
}

describe('password reset', () => {
  it('replaces the password with the code that was sent by SMTP', async () => {
    const { requestCode, confirmReset, postJson, user } = await startWithSmtp();

    await confirmReset(await requestCode()).expect(200);

    await postJson('/auth/login', user.credentials).expect(401);
    await postJson('/auth/login', { email: user.email, password: NEW_PASSWORD }).expect(200);
  });

  it('revokes every earlier session', async () => {
    const { requestCode, confirmReset, postJson, user } = await startWithSmtp();

    await confirmReset(await requestCode());

    await user.pullPage().expect(401);
    await postJson('/auth/refresh', { refreshToken: user.refreshToken }).expect(401);
  });

  it('accepts a code typed with spaces', async () => {
    const { requestCode, confirmReset } = await startWithSmtp();
    const code = await requestCode();

    await confirmReset(` ${code.slice(0, 4)} ${code.slice(4)} `).expect(200);
  });

  it('accepts a code once', async () => {
    const { requestCode, confirmReset } = await startWithSmtp();
    const code = await requestCode();

    const responses = await Promise.all([confirmReset(code), confirmReset(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('invalidates a code when another is requested', async () => {
    const { requestCode, confirmReset } = await startWithSmtp();
    const firstCode = await requestCode();
    await requestCode();

    await confirmReset(firstCode).expect(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'answers the code after %i incorrect attempts with %i',
    async (attemptCount, expectedStatus) => {
      const { requestCode, confirmReset } = await startWithSmtp();
      const code = await requestCode();
      await Promise.all(Array.from({ length: attemptCount }, () => confirmReset('incorrect')));

      await confirmReset(code).expect(expectedStatus);
    },
  );

  it.each([
    [14, 200],
    [16, 400],
  ])('answers the code after %i minutes with %i', async (ageMin, expectedStatus) => {
    const { requestCode, confirmReset } = await startWithSmtp();
    const code = await requestCode();
    advanceClock(ageMin);

    await confirmReset(code).expect(expectedStatus);
  });

  it('does not store the code', async () => {
    const { requestCode, database } = await startWithSmtp();

    const code = await requestCode();

    expect(await dumpDatabase(database)).not.toContain(code);
  });

  it('answers alike for an unknown email, and mails only the known one', async () => {
    const { requestReset, requestCode, confirmReset, messages, user } = await startWithSmtp();
    const unknownEmail = createEmail();

    await requestReset(unknownEmail).expect(202, '');
    await requestCode();

    const known = await confirmReset('incorrect');
    await confirmReset('incorrect', unknownEmail).expect(known.status, known.body);
    expect(messages).toMatchObject([{ recipients: [user.email] }]);
  });

  it('returns 202 when SMTP refuses the mail, and logs that without the recipient', async () => {
    const { requestReset, logLines, user } = await startWithSmtp({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`Refused ${address}`)),
    });

    await requestReset().expect(202);

    await expect.poll(() => logLines.join()).toContain('Sending mail failed');
    expect(logLines.join()).not.toContain(user.email);
  });

  it('limits one email to five requests an hour', async () => {
    const { requestReset } = await startWithSmtp();
    const email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestReset(email).expect(202)));

    await requestReset(email.toUpperCase()).expect(429);
  });
});
