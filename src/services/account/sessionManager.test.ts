import { ApiError, NetworkError } from '@/api/apiErrors';
import { createNodeSqlExecutor } from '@dev/testing/nodeSqlExecutor';
import { createTestContext, restartTestContext } from '@dev/testing/testContext';

import { signOut } from './accountActions';
import { SignedOutError } from './sessionManager';

let context, session, initialSession, refreshSession;

beforeEach(async () => {
  context = await createTestContext({ isSignedIn: true });
  session = context.session;
  initialSession = session.getSession();
  refreshSession = jest.spyOn(context.api.auth, 'refreshSession');
});

function sendWithExpiredToken() {
  return session.sendAuthenticated(async (accessToken) => {
    if (accessToken === initialSession.accessToken) throw new ApiError({ status: 401 });
    return 'response';
  });
}

describe('sendAuthenticated', () => {
  it('shares one refresh between concurrent requests', async () => {
    const responses = await Promise.all([sendWithExpiredToken(), sendWithExpiredToken()]);

    expect(responses).toEqual(['response', 'response']);
    expect(refreshSession).toHaveBeenCalledTimes(1);
  });

  it('removes the tokens when the server refuses the refresh', async () => {
    await context.api.auth.revokeSession(initialSession.refreshToken);

    await expect(sendWithExpiredToken()).rejects.toThrow(SignedOutError);

    expect(await context.adapters.tokenStore.getSession()).toBeNull();
  });

  it.each([
    ['a network failure', new NetworkError()],
    ['a 503', new ApiError({ status: 503 })],
    ['a 401 from a proxy', new ApiError({ status: 401 })],
  ])('keeps the session when the refresh gets %s', async (_name, error) => {
    refreshSession.mockRejectedValue(error);

    await expect(sendWithExpiredToken()).rejects.toBe(error);

    expect(session.getSession()).toBe(initialSession);
  });

  it('discards refreshed tokens that arrive after a sign-out', async () => {
    refreshSession.mockImplementation(() => signOut(context).then(() => initialSession));

    await expect(sendWithExpiredToken()).rejects.toThrow(SignedOutError);

    expect(session.getSession()).toBeNull();
  });
});

describe('createSessionManager', () => {
  it('restores the session after a restart', async () => {
    const restarted = await restartTestContext(context);

    expect(restarted.session.getSession()).toEqual(initialSession);
  });

  it('clears tokens that outlived their database', async () => {
    const adapters = { ...context.adapters, sqlExecutor: createNodeSqlExecutor() };

    await createTestContext({ adapters });

    expect(await adapters.tokenStore.getSession()).toBeNull();
  });
});
