import type { SyncApi } from '@/api/syncApi';
import type { Database } from '@/database/types';

import { getSyncBlocker, getSyncState, type SyncState } from './syncState';
import type { SessionManager } from '../account/sessionManager';

export type SyncProgress =
  | { direction: 'push'; recordCount: number; totalCount: number }
  | { direction: 'pull'; recordCount: number };

/** What the steps of one sync share. */
export type SyncRun = {
  userId: string;
  database: Database;
  syncApi: SyncApi;
  sendAuthenticated: SessionManager['sendAuthenticated'];
  reportProgress(progress: SyncProgress): void;
};

export class SyncBlockedError extends Error {}

/** Called before each request, so that turning sync off also stops a long sync. */
export async function getUnblockedState({ database, userId }: SyncRun): Promise<SyncState> {
  const state = await getSyncState(database.reader);
  const blocker = getSyncBlocker(state, userId);
  if (blocker) throw new SyncBlockedError(`Sync is blocked: ${blocker}`);
  return state;
}
