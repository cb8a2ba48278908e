import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { HttpError } from '../../errors.js';
import { verifyPassword } from '../auth/passwords.js';
import { deleteUser, findUserById } from '../auth/userQueries.js';
import { deleteDataset, lockSyncState } from '../sync/syncQueries.js';

/** A stale `datasetId` deletes nothing, so a retry cannot delete data that was uploaded since. */
export function deleteAccountData(
  { database }: AppContext,
  userId: string,
  datasetId: string | undefined,
): Promise<void> {
  return runTransaction(database, async (tx) => {
    const state = await lockSyncState(tx, userId);
    if (datasetId === undefined || datasetId === state?.datasetId) await deleteDataset(tx, userId);
  });
}

export async function deleteAccount({ database }: AppContext, userId: string, password: string) {
  const user = await findUserById(database, userId);
  if (!(await verifyPassword(user?.passwordHash, password))) {
    throw new HttpError(403, 'invalid_password', 'password is incorrect');
  }
  await runTransaction(database, async (tx) => {
    // A push locks sync_state and then the user's row; the same order here prevents a deadlock.
    await lockSyncState(tx, userId);
    await deleteUser(tx, userId);
  });
}
