import { z } from 'zod';

import { seriesFieldsShape } from './seriesFields';
import {
  getSchemaDefaults,
  localDateTimeSchema,
  referenceSchema,
  titleSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';
import { getNextHour, type LocalDateTime } from '../time/localTime';

export const reminderFieldsSchema = z.object({
  title: titleSchema,
  fireAt: localDateTimeSchema,
  linkedType: z.enum(['task', 'habit', 'none']).default('none'),
  linkedId: referenceSchema,
  /** Every occurrence at or before this time is done. */
  completedThrough: localDateTimeSchema.nullable().default(null),
  ...seriesFieldsShape,
});

export type ReminderInput = z.input<typeof reminderFieldsSchema>;
export type ReminderFields = z.output<typeof reminderFieldsSchema>;
export type Reminder = RecordMetadata & ReminderFields;

export function isReminderDone(reminder: ReminderFields, occurrenceAt: LocalDateTime): boolean {
  return reminder.completedThrough !== null && occurrenceAt <= reminder.completedThrough;
}

/** Returns the values of a new reminder's form, set for the next whole hour. */
export function createReminderDraft(
  now: LocalDateTime,
  overrides: Partial<ReminderInput> = {},
): ReminderFields {
  return {
    ...getSchemaDefaults(reminderFieldsSchema),
    title: '',
    fireAt: getNextHour(now),
    ...overrides,
  };
}
