import type { TriggerType } from './automation';
import type { Transaction } from '../finance/transaction';
import type { Habit } from '../planner/habit';
import type { Task } from '../planner/task';
import { formatDate } from '../time/formatTime';
import {
  addDays,
  combineDateTime,
  getDatePart,
  getDayOfMonth,
  getMonth,
  getWeekday,
  toLocalDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

/** One occurrence of a trigger. */
export type TriggerEvent = {
  type: TriggerType;
  occurrenceKey: string;
  /** The time that the run and its outputs are dated with. */
  dueAt: LocalDateTime;
  /** What conditions compare. */
  facts: Record<string, string | number | null>;
  /** What action text can insert as `{name}`. */
  variables: Record<string, string>;
};

export const VARIABLES_BY_TRIGGER: Record<TriggerType, string[]> = {
  schedule: ['date', 'weekday', 'month'],
  transaction_created: ['amount', 'note', 'category', 'account', 'date'],
  task_completed: ['task', 'project', 'date'],
  habit_missed: ['habit', 'weekday', 'date'],
};

function getDateVariables(date: LocalDate) {
  return {
    date: formatDate(date, 'D MMMM YYYY'),
    weekday: formatDate(date, 'dddd'),
    month: formatDate(date, 'MMMM'),
  };
}

export function createScheduleEvent(dueAt: LocalDateTime): TriggerEvent {
  const date = getDatePart(dueAt);
  return {
    type: 'schedule',
    occurrenceKey: date,
    dueAt,
    facts: { weekday: getWeekday(date), dayOfMonth: getDayOfMonth(date), month: getMonth(date) },
    variables: getDateVariables(date),
  };
}

export function createTransactionEvent(
  { id, createdAt, occurredAt, type, amountMinor, accountId, categoryId, note }: Transaction,
  { currency, ...labels }: Record<'currency' | 'amount' | 'account' | 'category', string>,
): TriggerEvent {
  return {
    type: 'transaction_created',
    occurrenceKey: id,
    dueAt: toLocalDateTime(createdAt),
    facts: { type, amountMinor, currency, accountId, categoryId, note },
    variables: { ...getDateVariables(getDatePart(occurredAt)), ...labels, note },
  };
}

export function createTaskEvent(task: Task, projectName: string | null): TriggerEvent {
  const { id, title, projectId, priority } = task;
  const dueAt = toLocalDateTime(task.completedAt ?? task.updatedAt);
  return {
    type: 'task_completed',
    occurrenceKey: id,
    dueAt,
    facts: { title, projectId, priority },
    variables: {
      ...getDateVariables(getDatePart(dueAt)),
      task: title,
      project: projectName ?? 'No project',
    },
  };
}

/** It is due at the midnight that ends `missedDate`. */
export function createHabitMissedEvent(habit: Habit, missedDate: LocalDate): TriggerEvent {
  return {
    type: 'habit_missed',
    occurrenceKey: `${habit.id}/${missedDate}`,
    dueAt: combineDateTime(addDays(missedDate, 1), '00:00'),
    facts: { habitId: habit.id, weekday: getWeekday(missedDate) },
    variables: { ...getDateVariables(missedDate), habit: habit.name },
  };
}
