import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records/recordTypes';

/** One entry per record that has changes which the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    recordId: text().primaryKey(),
    recordType: text().$type<RecordType>().notNull(),
    changeId: text().notNull(),
    /** The record's `updatedAt` before its first unacknowledged change; null for a new record. */
    baseUpdatedAt: text(),
    /** The server's reason for rejecting the record. */
    error: text(),
  },
  // Counting reads this narrow index instead of the table.
  (table) => [index('outbox_error').on(table.error)],
);

/** Pulled records of an unknown type or shape, kept for an app version that can read them. */
export const unreadableRecords = sqliteTable('unreadable_records', {
  id: text().primaryKey(),
  type: text().notNull(),
  record: text({ mode: 'json' })
    .$type<{ id: string; createdAt: string; updatedAt: string }>()
    .notNull(),
});
