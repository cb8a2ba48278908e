import {
  countUnscheduledTasks,
  listUnscheduledTasks,
} from '@/database/repositories/calendarRepository';
import { countOpenTasks, listOpenTasks } from '@/database/repositories/taskRepository';
import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { createTaskItem } from '@/domain/calendar/itemSchedule';
import type { LocalDateTime } from '@/domain/time/localTime';

const OVERDUE_FILTER = { type: 'overdue' } as const;

/** Returns the overdue tasks, oldest first, then the unscheduled ones. */
export async function listTrayItems(
  db: DatabaseHandle,
  now: LocalDateTime,
  limit: number,
): Promise<CalendarItem<'task'>[]> {
  const overdueTasks = await listOpenTasks(db, {
    filter: OVERDUE_FILTER,
    sort: 'dueDate',
    now,
    limit,
  });
  const unscheduledTasks = await listUnscheduledTasks(db, limit - overdueTasks.length);
  return [...overdueTasks, ...unscheduledTasks].map((task) => ({
    ...createTaskItem(task, task.dueAt ?? now, task.projectName),
    key: task.id,
  }));
}

export async function countTrayItems(db: DatabaseHandle, now: LocalDateTime): Promise<number> {
  const overdueCount = await countOpenTasks(db, { filter: OVERDUE_FILTER, now });
  return overdueCount + (await countUnscheduledTasks(db));
}
