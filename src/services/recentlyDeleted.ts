import { findRecord, findStoredRecord } from '@/database/readRecords';
import { listTombstonesSince } from '@/database/repositories/tombstoneRepository';
import type { DatabaseHandle, WriteTransaction } from '@/database/types';
import { updateRecord, writeUserEdit } from '@/database/write/writeRecords';
import { getRecordTitle } from '@/domain/records/describeRecord';
import type { TypedRecord } from '@/domain/records/recordTypes';
import { addDays, toInstant, type Instant, type LocalDate } from '@/domain/time/localTime';

import { stopTimer } from './planner/timers';

export const RETENTION_DAY_COUNT = 30;

/** Categories have their own "Recent changes", and check-ins are edited in their habit's grid. */
export const RESTORABLE_TYPES = [
  'task',
  'project',
  'habit',
  'reminder',
  'note',
  'timer_session',
  'diary_entry',
  'account',
  'transaction',
  'holding',
  'budget',
  'automation',
] as const;

type RestorableType = (typeof RESTORABLE_TYPES)[number];
type RestorableRecord = TypedRecord<RestorableType>;

export type DeletedItem = RestorableRecord & { title: string; deletedAt: Instant };

/** Returns null for a budget that went with its category, which only that change's undo restores. */
async function findTitle(db: DatabaseHandle, { type, record }: RestorableRecord) {
  if (type !== 'budget') return getRecordTitle(type, record);
  const category = await findRecord(db, 'category', record.categoryId);
  return category && `${category.name} budget`;
}

/** Returns the most recently deleted records first. */
export async function listRecentlyDeleted(
  db: DatabaseHandle,
  { today, limit }: { today: LocalDate; limit: number },
): Promise<DeletedItem[]> {
  const since = toInstant(addDays(today, -RETENTION_DAY_COUNT));
  const items: DeletedItem[] = [];
  for (const type of RESTORABLE_TYPES) {
    for (const record of await listTombstonesSince(db, type, { since, limit })) {
      const typedRecord = { type, record } as RestorableRecord;
      const title = await findTitle(db, typedRecord);
      if (title && record.deletedAt)
        items.push({ ...typedRecord, title, deletedAt: record.deletedAt });
    }
  }
  return items
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt))
    .slice(0, limit);
}

async function clearTombstone(tx: WriteTransaction, type: RestorableType, id: string | null) {
  const before = id === null ? null : await findStoredRecord(tx.db, type, id);
  if (before?.deletedAt)
    await writeUserEdit(tx, type, { before, after: { ...before, deletedAt: null } });
}

export async function restoreDeletedItem(
  tx: WriteTransaction,
  { type, record, deletedAt }: DeletedItem,
): Promise<void> {
  await clearTombstone(tx, type, record.id);
  if ('accountId' in record) await clearTombstone(tx, 'account', record.accountId);
  if (type === 'transaction') await clearTombstone(tx, 'account', record.toAccountId);
  // A discarded timer returns as the time that it had counted.
  if (type === 'timer_session' && !record.endedAt) await stopTimer(tx, record.id, deletedAt);
  // An automation does not catch up on the time during which it was deleted.
  if (type === 'automation') await updateRecord(tx, type, record.id, { activeFrom: tx.localNow });
}
