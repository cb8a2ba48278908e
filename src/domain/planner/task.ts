import { z } from 'zod';

import { seriesFieldsShape } from './seriesFields';
import {
  getSchemaDefaults,
  instantSchema,
  localDateTimeSchema,
  longTextSchema,
  referenceSchema,
  titleSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';
import {
  addMinutes,
  combineDateTime,
  getDatePart,
  MINUTES_PER_DAY,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

export const DEFAULT_TASK_DURATION_MIN = 30;
export const ALL_DAY_REMINDER_TIME = '09:00';

export const prioritySchema = z.literal([0, 1, 2, 3]);
export type Priority = z.output<typeof prioritySchema>;

export const PRIORITY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1, label: 'Low' },
  { value: 2, label: 'Medium' },
  { value: 3, label: 'High' },
] as const;

export const taskFieldsSchema = z
  .object({
    title: titleSchema,
    notes: longTextSchema.default(''),
    dueAt: localDateTimeSchema.nullable().default(null),
    isAllDay: z.boolean().default(false),
    durationMin: z
      .int()
      .min(1, 'A task lasts at least a minute')
      .max(MINUTES_PER_DAY, 'A task lasts at most 24 hours')
      .default(DEFAULT_TASK_DURATION_MIN),
    priority: prioritySchema.default(0),
    projectId: referenceSchema,
    status: z.enum(['open', 'done', 'cancelled']).default('open'),
    /** When the task was completed or cancelled. */
    completedAt: instantSchema.nullable().default(null),
    reminderOffsetMin: z.int().min(0).nullable().default(null),
    ...seriesFieldsShape,
  })
  .refine((task) => task.repeatRule === null || task.dueAt !== null, {
    path: ['dueAt'],
    error: 'A repeating task needs a date',
  });

export type TaskInput = z.input<typeof taskFieldsSchema>;
export type TaskFields = z.output<typeof taskFieldsSchema>;
export type Task = RecordMetadata & TaskFields;

/** An all-day task stores 00:00, so it sorts before the timed tasks of its date. */
export function getAllDaySchedule(date: LocalDate): { dueAt: LocalDateTime; isAllDay: boolean } {
  return { dueAt: combineDateTime(date, '00:00'), isAllDay: true };
}

/** Returns the values of a new task's form, which is prefilled with an all-day "Today". */
export function createTaskDraft(today: LocalDate, overrides: Partial<TaskInput> = {}): TaskFields {
  const schedule = overrides.dueAt === undefined ? getAllDaySchedule(today) : {};
  return { ...getSchemaDefaults(taskFieldsSchema), title: '', ...schedule, ...overrides };
}

/** A timed task is overdue after its end, and an all-day task after its day. */
export function isTaskOverdue(task: TaskFields, now: LocalDateTime): boolean {
  if (task.status !== 'open' || task.dueAt === null) return false;
  if (task.isAllDay) return getDatePart(task.dueAt) < getDatePart(now);
  return addMinutes(task.dueAt, task.durationMin) <= now;
}

export function getTaskReminderTime({
  dueAt,
  isAllDay,
  reminderOffsetMin,
}: TaskFields): LocalDateTime | null {
  if (dueAt === null || reminderOffsetMin === null) return null;
  const baseTime = isAllDay ? combineDateTime(getDatePart(dueAt), ALL_DAY_REMINDER_TIME) : dueAt;
  return addMinutes(baseTime, -reminderOffsetMin);
}
