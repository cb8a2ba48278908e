import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Conflict } from '@/domain/records/conflict';
import type { Settings } from '@/domain/settings';

import { createJsonColumn, createRecordColumns } from './recordColumns';

export const settings = sqliteTable('settings', {
  ...createRecordColumns(),
  theme: text().$type<Settings['theme']>().notNull(),
  accent: text().$type<Settings['accent']>().notNull(),
  weekStart: integer().$type<Settings['weekStart']>().notNull(),
  defaultCurrency: text().notNull(),
  notify: createJsonColumn<Settings['notify']>(),
  defaultViews: createJsonColumn<Settings['defaultViews']>(),
  calendarFilters: createJsonColumn<Settings['calendarFilters']>(),
});

export const conflicts = sqliteTable('conflicts', {
  ...createRecordColumns(),
  recordType: text().notNull(),
  supersededRecord: createJsonColumn<Conflict['supersededRecord']>(),
});
