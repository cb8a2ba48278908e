import { listUnscheduledTasks } from '@/database/repositories/calendarRepository';
import { listOpenTasks } from '@/database/repositories/taskRepository';
import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { createTaskItem } from '@/domain/calendar/itemSchedule';
import type { LocalDateTime } from '@/domain/time/localTime';

/** Returns the overdue tasks, oldest first, then the unscheduled ones. */
export async function listTrayItems(
  db: DatabaseHandle,
  now: LocalDateTime,
  limit: number,
): Promise<CalendarItem<'task'>[]> {
  const overdueTasks = await listOpenTasks(db, {
    filter: { type: 'overdue' },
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
