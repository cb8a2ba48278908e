import { z } from 'zod';

import { seriesFieldsShape } from './seriesFields';
import {
  localDateTimeSchema,
  referenceSchema,
  titleSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';
import type { LocalDateTime } from '../time/localTime';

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
