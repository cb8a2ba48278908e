import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Mood } from '@/domain/planner/diaryEntry';
import type { Habit } from '@/domain/planner/habit';
import type { Project } from '@/domain/planner/project';
import type { Reminder } from '@/domain/planner/reminder';
import type { Task } from '@/domain/planner/task';
import type { TimerSession } from '@/domain/planner/timerSession';

import { createBooleanColumn, createJsonColumn, createRecordColumns } from './recordColumns';

function createSeriesColumns() {
  return { repeatRule: text(), seriesId: text(), originalDate: text(), snoozedUntil: text() };
}

const IS_SERIES = sql`repeat_rule is not null`;
const IS_DETACHED = sql`original_date is not null`;
const IS_SNOOZED = sql`snoozed_until is not null`;

export const tasks = sqliteTable(
  'tasks',
  {
    ...createRecordColumns(),
    ...createSeriesColumns(),
    title: text().notNull(),
    dueAt: text(),
    isAllDay: createBooleanColumn(),
    durationMin: integer().notNull(),
    priority: integer().$type<Task['priority']>().notNull(),
    projectId: text(),
    status: text().$type<Task['status']>().notNull(),
    completedAt: text(),
    reminderOffsetMin: integer(),
    notes: text().notNull(),
  },
  (table) => [
    index('tasks_due').on(table.deletedAt, table.dueAt),
    index('tasks_status_due').on(table.deletedAt, table.status, table.dueAt),
    index('tasks_completed').on(table.deletedAt, table.completedAt),
    index('tasks_project').on(table.projectId, table.deletedAt, table.status, table.dueAt),
    index('tasks_project_completed').on(table.projectId, table.deletedAt, table.completedAt),
    index('tasks_series').on(table.deletedAt, table.status, table.repeatRule).where(IS_SERIES),
    index('tasks_detached').on(table.seriesId, table.originalDate).where(IS_DETACHED),
    index('tasks_snoozed').on(table.deletedAt, table.snoozedUntil).where(IS_SNOOZED),
  ],
);

export const projects = sqliteTable('projects', {
  ...createRecordColumns(),
  name: text().notNull(),
  description: text().notNull(),
  targetDate: text(),
  status: text().$type<Project['status']>().notNull(),
  color: text().$type<Project['color']>().notNull(),
});

export const habits = sqliteTable('habits', {
  ...createRecordColumns(),
  name: text().notNull(),
  icon: text().notNull(),
  weekdays: createJsonColumn<number[]>(),
  targetPerDay: integer().notNull(),
  reminderTime: text(),
  archived: createBooleanColumn(),
  startDate: text().notNull(),
  scheduleHistory: createJsonColumn<Habit['scheduleHistory']>(),
});

export const habitChecks = sqliteTable(
  'habit_checks',
  {
    ...createRecordColumns(),
    habitId: text().notNull(),
    date: text().notNull(),
    count: integer().notNull(),
  },
  (table) => [index('habit_checks_habit').on(table.habitId, table.deletedAt, table.date)],
);

export const reminders = sqliteTable(
  'reminders',
  {
    ...createRecordColumns(),
    ...createSeriesColumns(),
    title: text().notNull(),
    fireAt: text().notNull(),
    linkedType: text().$type<Reminder['linkedType']>().notNull(),
    linkedId: text(),
    completedThrough: text(),
  },
  (table) => [
    index('reminders_fire').on(table.deletedAt, table.fireAt),
    index('reminders_series').on(table.deletedAt, table.repeatRule).where(IS_SERIES),
    index('reminders_detached').on(table.seriesId, table.originalDate).where(IS_DETACHED),
    index('reminders_snoozed').on(table.deletedAt, table.snoozedUntil).where(IS_SNOOZED),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    ...createRecordColumns(),
    title: text().notNull(),
    pinned: createBooleanColumn(),
    body: text().notNull(),
  },
  (table) => [index('notes_order').on(table.deletedAt, table.pinned, table.updatedAt)],
);

export const timerSessions = sqliteTable(
  'timer_sessions',
  {
    ...createRecordColumns(),
    mode: text().$type<TimerSession['mode']>().notNull(),
    durationSec: integer(),
    startedAt: text().notNull(),
    endedAt: text(),
    pausedAt: text(),
    pausedSec: integer().notNull(),
    taskId: text(),
  },
  (table) => [
    index('timer_sessions_started').on(table.deletedAt, table.startedAt),
    index('timer_sessions_ended').on(table.deletedAt, table.endedAt, table.startedAt),
    index('timer_sessions_task').on(table.deletedAt, table.taskId, table.startedAt),
  ],
);

export const diaryEntries = sqliteTable(
  'diary_entries',
  {
    ...createRecordColumns(),
    date: text().notNull(),
    mood: integer().$type<Mood>(),
    text: text().notNull(),
  },
  (table) => [index('diary_entries_date').on(table.deletedAt, table.date, table.mood)],
);
