import type { Credentials, ResetConfirmation, Tokens } from '@/api/authApi';

import { rethrowRequestError } from './requestErrors';
import type { AppServices } from '../appServices';
import { getSyncState, updateSyncState } from '../sync/syncState';

async function startSession(
  { database, session, sync }: AppServices,
  email: string,
  request: Promise<Tokens>,
): Promise<void> {
  const tokens = await request.catch(rethrowRequestError);
  const { userId } = tokens;
  // A sync that began for the previous user must end before the tokens change.
  await sync.runExclusive(async () => {
    await database.runTransaction(async (tx) => {
      const { isEnabled, lastUser, ownerUserId } = await getSyncState(tx.db);
      await updateSyncState(tx, {
        lastUser: { userId, email },
        isSessionExpired: false,
        isEnabled: isEnabled || lastUser?.userId !== userId,
        ownerUserId: ownerUserId ?? userId,
      });
    });
    await session.setSession({ ...tokens, email });
  });
  void sync.syncNow();
}

export function signIn(services: AppServices, credentials: Credentials): Promise<void> {
  return startSession(services, credentials.email, services.api.auth.logInUser(credentials));
}

export function registerUser(services: AppServices, credentials: Credentials): Promise<void> {
  return startSession(services, credentials.email, services.api.auth.registerUser(credentials));
}

export function requestResetCode({ api }: AppServices, email: string): Promise<void> {
  return api.auth.requestPasswordReset(email).catch(rethrowRequestError);
}

/** Sets the new password and signs in. */
export function resetPassword(services: AppServices, reset: ResetConfirmation): Promise<void> {
  return startSession(services, reset.email, services.api.auth.confirmPasswordReset(reset));
}

/** Removes only the tokens. A running sync stops before its next request. */
export async function signOut({ api, session }: AppServices): Promise<void> {
  const refreshToken = session.getSession()?.refreshToken;
  await session.setSession(null);
  // Signing out works offline. The server then expires the session by itself.
  if (refreshToken) api.auth.revokeSession(refreshToken).catch(() => undefined);
}

/** Deletes the user on the server and signs out. The data on this device stays. */
export async function deleteUserAccount({ api, database, session }: AppServices, password: string) {
  await session
    .sendAuthenticated((accessToken) => api.auth.deleteAccount(accessToken, password))
    .catch(rethrowRequestError);
  await session.setSession(null);
  await database.runTransaction((tx) =>
    updateSyncState(tx, { lastUser: null, pendingDeletion: null }),
  );
}
