import { getRecord } from '@/database/readRecords';
import { listOpenTasks } from '@/database/repositories/taskRepository';
import type { WriteTransaction } from '@/database/types';
import { insertRecord, updateRecord } from '@/database/write/writeRecords';
import { parseInput } from '@/domain/errors';
import type { DomainEvent } from '@/domain/events';
import type { OccurrenceRef, RepeatScope } from '@/domain/planner/seriesFields';
import {
  getAllDaySchedule,
  taskFieldsSchema,
  type Task,
  type TaskFields,
  type TaskInput,
} from '@/domain/planner/task';
import { addDays, combineDateTime, getTimePart, type LocalDate } from '@/domain/time/localTime';

import { deleteOccurrence } from '../series/deleteOccurrence';
import { createSuccessor, detachOccurrence } from '../series/detachOccurrence';
import { findSeriesTarget } from '../series/seriesTarget';
import { startSeries } from '../series/startSeries';
import { updateOccurrence } from '../series/updateOccurrence';

export function createTask(tx: WriteTransaction, input: TaskInput): Promise<Task> {
  return insertRecord(tx, 'task', startSeries(tx, parseInput(taskFieldsSchema, input)));
}

export function updateTask(
  tx: WriteTransaction,
  ref: OccurrenceRef,
  changes: Partial<TaskFields>,
  scope: RepeatScope = 'this',
): Promise<Task> {
  return updateOccurrence(tx, 'task', ref, { changes, scope }) as Promise<Task>;
}

function deleteTask(
  tx: WriteTransaction,
  ref: OccurrenceRef,
  scope: RepeatScope = 'this',
): Promise<void> {
  return deleteOccurrence(tx, 'task', ref, scope);
}

async function closeTask(
  tx: WriteTransaction,
  ref: OccurrenceRef,
  status: 'done' | 'cancelled',
): Promise<Task> {
  const changes = { status, completedAt: tx.now, snoozedUntil: null };
  const target = await findSeriesTarget(tx, 'task', ref);
  if (target && target.occurrenceDate !== target.startDate) {
    return updateRecord(tx, 'task', (await detachOccurrence(tx, target)).id, changes);
  }
  if (target) {
    const nextDate = addDays(target.startDate, 1);
    await createSuccessor(tx, target, nextDate > tx.today ? nextDate : tx.today);
  }
  return updateRecord(tx, 'task', ref.id, changes);
}

/** Completing a task that is done already changes nothing and raises no event. */
export async function completeTask(
  tx: WriteTransaction,
  ref: OccurrenceRef,
): Promise<{ task: Task; events: DomainEvent[] }> {
  const stored = await getRecord(tx.db, 'task', ref.id);
  if (stored.status === 'done') return { task: stored, events: [] };
  const task = await closeTask(tx, ref, 'done');
  return { task, events: [{ type: 'task_completed', task }] };
}

export function cancelTask(tx: WriteTransaction, ref: OccurrenceRef): Promise<Task> {
  return closeTask(tx, ref, 'cancelled');
}

/** Clears `repeatRule`, because the successor that closing created continues the series. */
export async function reopenTask(tx: WriteTransaction, id: string): Promise<Task> {
  const task = await getRecord(tx.db, 'task', id);
  if (task.status === 'open') return task;
  return updateRecord(tx, 'task', id, { status: 'open', completedAt: null, repeatRule: null });
}

/** Saves an editor's `changes` to this occurrence only, then gives it `status`. */
export async function saveTaskWithStatus(
  tx: WriteTransaction,
  ref: OccurrenceRef,
  { changes, status }: { changes: Partial<TaskFields>; status: Task['status'] },
): Promise<{ task: Task; events: DomainEvent[] }> {
  const hasChanges = Object.keys(changes).length > 0;
  const savedRef = hasChanges ? { id: (await updateTask(tx, ref, changes)).id } : ref;
  if (status === 'done') return completeTask(tx, savedRef);
  const task = await (status === 'open' ? reopenTask(tx, savedRef.id) : cancelTask(tx, savedRef));
  return { task, events: [] };
}

export async function completeTasks(
  tx: WriteTransaction,
  ids: readonly string[],
): Promise<{ events: DomainEvent[] }> {
  const events: DomainEvent[] = [];
  for (const id of ids) events.push(...(await completeTask(tx, { id })).events);
  return { events };
}

export async function deleteTasks(
  tx: WriteTransaction,
  ids: readonly string[],
  scope: RepeatScope,
): Promise<void> {
  for (const id of ids) {
    // Deleting a whole series also deletes its detached rows, which may be later in `ids`.
    if (!tx.changes.get(id)?.after.deletedAt) await deleteTask(tx, { id }, scope);
  }
}

/** Keeps each task's time. An overdue series resumes after today, so it is not overdue again. */
export async function moveTasksToDate(
  tx: WriteTransaction,
  ids: readonly string[],
  date: LocalDate,
): Promise<void> {
  for (const id of ids) {
    const target = await findSeriesTarget(tx, 'task', { id });
    if (target && target.startDate < tx.today) {
      await createSuccessor(tx, target, addDays(tx.today, 1));
      await updateRecord(tx, 'task', id, { repeatRule: null });
    }
    const { dueAt } = await getRecord(tx.db, 'task', id);
    const schedule = dueAt
      ? { dueAt: combineDateTime(date, getTimePart(dueAt)) }
      : getAllDaySchedule(date);
    if (schedule.dueAt !== dueAt) await updateTask(tx, { id }, schedule);
  }
}

/** A task whose time has already passed today becomes all-day. Null `projectId` moves them all. */
export async function moveOverdueTasksToToday(
  tx: WriteTransaction,
  projectId: string | null,
): Promise<void> {
  async function listOverdueIds(): Promise<string[]> {
    const query = { filter: { type: 'overdue' }, sort: 'dueDate', now: tx.localNow } as const;
    const overdueTasks = await listOpenTasks(tx.db, query);
    return overdueTasks
      .filter((task) => projectId === null || task.projectId === projectId)
      .map(({ id }) => id);
  }

  await moveTasksToDate(tx, await listOverdueIds(), tx.today);
  for (const id of await listOverdueIds()) {
    await updateTask(tx, { id }, getAllDaySchedule(tx.today));
  }
}
