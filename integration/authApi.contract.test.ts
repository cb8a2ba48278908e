import { createFakeAuthApi } from '@dev/fakes/fakeAuthApi';

import { createCredentials, createRealApi } from './support/devices';

describe.each([
  ['the fake AuthApi', createFakeAuthApi],
  ['the real AuthApi', () => createRealApi().auth],
])('%s', (_name, createAuthApi) => {
  let auth, credentials, tokens;

  beforeEach(async () => {
    auth = createAuthApi();
    credentials = createCredentials();
    tokens = await auth.registerUser(credentials);
  });

  function expectError(request, status, code) {
    return expect(request).rejects.toMatchObject({ status, code });
  }

  it('logs in as the registered user', async () => {
    expect(await auth.logInUser(credentials)).toMatchObject({ userId: tokens.userId });
  });

  it('refuses a second registration', async () => {
    await expectError(auth.registerUser(credentials), 409, 'email_taken');
  });

  it('refuses an incorrect password', async () => {
    await expectError(
      auth.logInUser({ ...credentials, password: 'x' }),
      401,
      'invalid_credentials',
    );
  });

  it('accepts the previous refresh token and refuses an older one', async () => {
    await auth.refreshSession(tokens.refreshToken);
    const { refreshToken } = await auth.refreshSession(tokens.refreshToken);
    await auth.refreshSession(refreshToken);

    await expectError(auth.refreshSession(tokens.refreshToken), 401, 'invalid_token');
  });

  it('refuses a revoked session', async () => {
    await auth.revokeSession(tokens.refreshToken);

    await expectError(auth.refreshSession(tokens.refreshToken), 401, 'invalid_token');
  });

  it('refuses an incorrect reset code', async () => {
    await auth.requestPasswordReset(createCredentials().email);

    const confirmation = { ...credentials, code: '00000000' };

    await expectError(auth.confirmPasswordReset(confirmation), 400, 'invalid_reset_code');
  });

  it('deletes the account only with its password', async () => {
    await expectError(auth.deleteAccount(tokens.accessToken, 'x'), 403, 'invalid_password');

    await auth.deleteAccount(tokens.accessToken, credentials.password);

    await expectError(auth.logInUser(credentials), 401, 'invalid_credentials');
  });
});
