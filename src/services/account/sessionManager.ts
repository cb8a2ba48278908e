import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/api/apiErrors';
import { DomainError } from '@/domain/errors';
import type { StoredSession } from '@/platform/types';

import type { CoreServices } from '../coreServices';
import { logError } from '../logError';
import { getSyncState, updateSyncState } from '../sync/syncState';

export class SignedOutError extends DomainError {
  constructor() {
    super('Sign in to continue');
  }
}

async function loadSession({ adapters: { tokenStore }, api, database }: CoreServices) {
  if (!api.hasServer) return null;
  const { lastUser } = await getSyncState(database.reader);
  // The iOS Keychain survives a reinstall, so a new database must not inherit its tokens.
  if (lastUser === null) await tokenStore.setSession(null);
  return tokenStore.getSession();
}

export async function createSessionManager(services: CoreServices) {
  const { adapters, api, database } = services;
  // The local data must open even when the token store cannot be read.
  const storedSession = await loadSession(services).catch((error) => {
    logError('Reading the session', error);
    return null;
  });
  const store = createStore(() => ({ session: storedSession }));
  let runningRefresh: Promise<void> | undefined;

  const getSession = () => store.getState().session;

  function requireSession(): StoredSession {
    const session = getSession();
    if (!session) throw new SignedOutError();
    return session;
  }

  async function setSession(session: StoredSession | null): Promise<void> {
    await adapters.tokenStore.setSession(session);
    store.setState({ session });
  }

  /** Only the server's own refusal ends the session. Any other failure keeps it. */
  async function refreshSession(session: StoredSession): Promise<void> {
    const tokens = await api.auth.refreshSession(session.refreshToken).catch((error) => {
      if (hasErrorCode(error, 'invalid_token')) return null;
      throw error;
    });
    // The user may have signed out during the request.
    if (getSession() !== session) return;
    if (!tokens)
      await database.runTransaction((tx) => updateSyncState(tx, { isSessionExpired: true }));
    await setSession(tokens && { ...session, ...tokens });
  }

  /**
   * Calls `sendRequest` with the access token, and again after a 401 and one refresh that
   * concurrent requests share. Throws SignedOutError when there is no valid session.
   */
  async function sendAuthenticated<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const session = requireSession();
    try {
      return await sendRequest(session.accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    }

    if (getSession() === session) {
      runningRefresh ??= refreshSession(session).finally(() => (runningRefresh = undefined));
      await runningRefresh;
    }
    const refreshedSession = getSession();
    if (refreshedSession?.userId !== session.userId) throw new SignedOutError();
    return sendRequest(refreshedSession.accessToken);
  }

  return { getSession, requireSession, setSession, sendAuthenticated, subscribe: store.subscribe };
}

export type SessionManager = Awaited<ReturnType<typeof createSessionManager>>;
