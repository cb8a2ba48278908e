import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records/recordTypes';

/** One entry per record that has changes which the server has not acknowledged. */
export const outbox = sqliteTable('outbox', {
  recordId: text().primaryKey(),
  recordType: text().$type<RecordType>().notNull(),
  changeId: text().notNull(),
  /** The record's `updatedAt` before its first unacknowledged change; null for a new record. */
  baseUpdatedAt: text(),
  /** The server's reason for rejecting the record. */
  error: text(),
});
