import type { z } from 'zod';

import { automationFieldsSchema } from '../automations/automation';
import { automationRunFieldsSchema } from '../automations/automationRun';
import { accountFieldsSchema } from '../finance/account';
import { budgetFieldsSchema } from '../finance/budget';
import { categoryFieldsSchema } from '../finance/category';
import { holdingFieldsSchema } from '../finance/holding';
import { transactionFieldsSchema } from '../finance/transaction';
import { diaryEntryFieldsSchema } from '../planner/diaryEntry';
import { habitCheckFieldsSchema, habitFieldsSchema } from '../planner/habit';
import { noteFieldsSchema } from '../planner/note';
import { projectFieldsSchema } from '../planner/project';
import { reminderFieldsSchema } from '../planner/reminder';
import { taskFieldsSchema } from '../planner/task';
import { timerSessionFieldsSchema } from '../planner/timerSession';
import { settingsFieldsSchema } from '../settings';
import { conflictFieldsSchema } from './conflict';
import type { RecordMetadata } from './fieldSchemas';

/** The schema of each synced record's own fields, keyed by its `type` in the sync protocol. */
export const RECORD_FIELD_SCHEMAS = {
  task: taskFieldsSchema,
  project: projectFieldsSchema,
  habit: habitFieldsSchema,
  habit_check: habitCheckFieldsSchema,
  reminder: reminderFieldsSchema,
  note: noteFieldsSchema,
  timer_session: timerSessionFieldsSchema,
  diary_entry: diaryEntryFieldsSchema,
  account: accountFieldsSchema,
  category: categoryFieldsSchema,
  transaction: transactionFieldsSchema,
  holding: holdingFieldsSchema,
  budget: budgetFieldsSchema,
  automation: automationFieldsSchema,
  automation_run: automationRunFieldsSchema,
  settings: settingsFieldsSchema,
  conflict: conflictFieldsSchema,
};

export type RecordType = keyof typeof RECORD_FIELD_SCHEMAS;
export type InputOf<Type extends RecordType> = z.input<(typeof RECORD_FIELD_SCHEMAS)[Type]>;
export type FieldsOf<Type extends RecordType> = z.output<(typeof RECORD_FIELD_SCHEMAS)[Type]>;
export type RecordOf<Type extends RecordType> = RecordMetadata & FieldsOf<Type>;
export type AnyRecord = RecordOf<RecordType>;

/** A union in which `type` narrows `record`. */
export type TypedRecord<Types extends RecordType> = {
  [Type in Types]: { type: Type; record: RecordOf<Type> };
}[Types];

export const RECORD_TYPES = Object.keys(RECORD_FIELD_SCHEMAS) as RecordType[];

export function isRecordType(type: string): type is RecordType {
  return (RECORD_TYPES as string[]).includes(type);
}
