import { eq, sql } from 'drizzle-orm';

import type { DatabaseHandle } from '../../db/database.js';
import { records, syncState } from '../../db/schema.js';

const NEW_DATASET = { datasetId: sql`gen_random_uuid()` };

export async function insertSyncState(db: DatabaseHandle, userId: string) {
  await db.insert(syncState).values({ userId });
}

/** Serializes the user's writes until `tx` ends, which makes cursor order equal commit order. */
export async function lockSyncState(tx: DatabaseHandle, userId: string) {
  const [state] = await tx
    .select()
    .from(syncState)
    .where(eq(syncState.userId, userId))
    .for('update');
  return state;
}

export async function updateLastSyncedAt(
  tx: DatabaseHandle,
  userId: string,
  lastSyncedAtMs: number,
) {
  await tx.update(syncState).set({ lastSyncedAtMs }).where(eq(syncState.userId, userId));
}

export async function deleteDataset(tx: DatabaseHandle, userId: string) {
  await tx.delete(records).where(eq(records.userId, userId));
  await tx.update(syncState).set(NEW_DATASET).where(eq(syncState.userId, userId));
}

/** After a restore, this makes every device ask before it syncs, and offer to upload its data. */
export async function rotateAllDatasetIds(db: DatabaseHandle) {
  await db.update(syncState).set(NEW_DATASET);
}
