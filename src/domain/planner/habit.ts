import { z } from 'zod';

import {
  createNestedSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  weekdaysSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const MAX_TARGET_PER_DAY = 99;

const habitScheduleSchema = z.object({
  weekdays: weekdaysSchema.min(1, 'Choose at least one day').default(EVERY_WEEKDAY),
  targetPerDay: z.int().min(1).max(MAX_TARGET_PER_DAY).default(1),
});

export const habitFieldsSchema = habitScheduleSchema.extend({
  name: nameSchema,
  icon: z.string().default('flame'),
  reminderTime: localTimeSchema.nullable().default(null),
  archived: z.boolean().default(false),
  startDate: localDateSchema,
  /** Earlier schedules in ascending order. Each `endDate` is exclusive. */
  scheduleHistory: z
    .array(createNestedSchema({ ...habitScheduleSchema.shape, endDate: localDateSchema }))
    .default([]),
});

export const habitCheckFieldsSchema = z.object({
  habitId: z.string(),
  date: localDateSchema,
  count: z.int().min(1).default(1),
});

export type HabitSchedule = z.output<typeof habitScheduleSchema>;
export type HabitInput = Omit<z.input<typeof habitFieldsSchema>, 'startDate' | 'scheduleHistory'>;
export type HabitFields = z.output<typeof habitFieldsSchema>;
export type Habit = RecordMetadata & HabitFields;
