import { and, asc, gte, lt, ne } from 'drizzle-orm';

import type { Task } from '@/domain/planner/task';
import { listOccurrences } from '@/domain/recurrence/occurrences';
import type { DateRange, LocalDateTime } from '@/domain/time/localTime';

import { tasks } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';
import { listOpenSeries } from './seriesRepository';
import { listTasks } from './taskRepository';

export type TaskOccurrence = { task: Task; startAt: LocalDateTime };

/** Returns the stored tasks that start in `range`, then the projected repeats. */
export async function listTaskOccurrences(
  db: DatabaseHandle,
  range: DateRange,
): Promise<TaskOccurrence[]> {
  const storedTasks = await listTasks(db, {
    where: and(
      gte(tasks.dueAt, range.from),
      lt(tasks.dueAt, range.to),
      ne(tasks.status, 'cancelled'),
    ),
    orderBy: [asc(tasks.dueAt)],
  });
  const openSeries = await listOpenSeries(db, 'task', range);
  return [
    ...storedTasks.flatMap((task) => (task.dueAt ? { task, startAt: task.dueAt } : [])),
    ...openSeries.flatMap(({ record, series }) =>
      listOccurrences(series, range)
        .filter((startAt) => startAt !== series.startAt)
        .map((startAt) => ({ task: record, startAt })),
    ),
  ];
}
