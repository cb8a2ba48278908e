import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/records/recordTypes';

/** JSON values that belong to the device and are never synced. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** The case- and accent-folded text of each live, searchable record. */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    recordId: text().primaryKey(),
    recordType: text().$type<RecordType>().notNull(),
    sortKey: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index('search_entries_order').on(table.recordType, table.sortKey, table.text)],
);

/** The net effect of each account's live transactions. The write path keeps it exact. */
export const accountTotals = sqliteTable('account_totals', {
  accountId: text().primaryKey(),
  changeMinor: integer().notNull(),
});

/** The sum of each habit's live check-ins on a date. The write path keeps it exact. */
export const habitDayTotals = sqliteTable(
  'habit_day_totals',
  { habitId: text().notNull(), date: text().notNull(), count: integer().notNull() },
  ({ habitId, date, count }) => [
    primaryKey({ columns: [date, habitId] }),
    index('habit_day_totals_habit').on(habitId, date, count),
  ],
);
