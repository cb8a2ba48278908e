import { isNull, type SQL } from 'drizzle-orm';

import type { RecordOf, RecordType } from '@/domain/records/recordTypes';

import { automationRuns, automations } from './schema/automationTables';
import { accounts, budgets, categories, holdings, transactions } from './schema/financeTables';
import {
  diaryEntries,
  habitChecks,
  habits,
  notes,
  projects,
  reminders,
  tasks,
  timerSessions,
} from './schema/plannerTables';
import { conflicts, settings } from './schema/systemTables';

export const RECORD_TABLES = {
  task: tasks,
  project: projects,
  habit: habits,
  habit_check: habitChecks,
  reminder: reminders,
  note: notes,
  timer_session: timerSessions,
  diary_entry: diaryEntries,
  account: accounts,
  category: categories,
  transaction: transactions,
  holding: holdings,
  budget: budgets,
  automation: automations,
  automation_run: automationRuns,
  settings,
  conflict: conflicts,
} satisfies { [Type in RecordType]: { $inferSelect: RecordOf<Type> } };

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

/** The condition that excludes tombstones. */
export function isLive(table: RecordTable): SQL {
  return isNull(table.deletedAt);
}
