import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Automation } from '@/domain/automations/automation';
import type { AutomationRun } from '@/domain/automations/automationRun';

import { createBooleanColumn, createJsonColumn, createRecordColumns } from './recordColumns';

export const automations = sqliteTable('automations', {
  ...createRecordColumns(),
  name: text().notNull(),
  enabled: createBooleanColumn(),
  trigger: createJsonColumn<Automation['trigger']>(),
  conditions: createJsonColumn<Automation['conditions']>(),
  actions: createJsonColumn<Automation['actions']>(),
  activeFrom: text().notNull(),
});

/** Runs are never deleted, so their indexes and queries omit `deletedAt`. */
export const automationRuns = sqliteTable(
  'automation_runs',
  {
    ...createRecordColumns(),
    automationId: text().notNull(),
    occurrenceKey: text().notNull(),
    firedAt: text().notNull(),
    status: text().$type<AutomationRun['status']>().notNull(),
    message: text().notNull(),
    outputs: createJsonColumn<AutomationRun['outputs']>(),
  },
  (table) => [
    index('automation_runs_occurrence').on(table.automationId, table.occurrenceKey, table.status),
    index('automation_runs_automation').on(table.automationId, table.firedAt),
    index('automation_runs_fired').on(table.firedAt),
  ],
);
