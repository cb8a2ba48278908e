import type { TaskSort } from '@/database/repositories/taskRepository';
import { groupBy } from '@/domain/collections';
import { isTaskOverdue, PRIORITY_OPTIONS, type Task } from '@/domain/planner/task';
import { countDaysBetween, getDatePart, type LocalDateTime } from '@/domain/time/localTime';

export const OVERDUE_GROUP = 'Overdue';
const SINGLE_DAY_GROUPS = ['Today', 'Tomorrow'];

function getDueGroup(task: Task, now: LocalDateTime): string {
  if (task.dueAt === null) return 'No date';
  if (isTaskOverdue(task, now)) return OVERDUE_GROUP;
  const dayOffset = countDaysBetween(getDatePart(now), getDatePart(task.dueAt));
  return SINGLE_DAY_GROUPS[dayOffset] ?? (dayOffset <= 7 ? 'Next 7 days' : 'Later');
}

function getPriorityGroup({ priority }: Task): string {
  return priority === 0 ? 'No priority' : `${PRIORITY_OPTIONS[priority].label} priority`;
}

/** Groups sorted, open `tasks` under their titles, with the overdue group first. */
export function groupOpenTasks<Item extends Task>(
  tasks: readonly Item[],
  sort: TaskSort,
  now: LocalDateTime,
): [title: string, tasks: Item[]][] {
  const getGroup = sort === 'priority' ? getPriorityGroup : getDueGroup;
  return [...groupBy(tasks, (task) => getGroup(task, now))].sort(
    ([first], [second]) => Number(second === OVERDUE_GROUP) - Number(first === OVERDUE_GROUP),
  );
}

export function isDateInGroupTitle(task: Task, sort: TaskSort, now: LocalDateTime): boolean {
  if (sort !== 'dueDate' || task.status !== 'open') return false;
  return SINGLE_DAY_GROUPS.includes(getDueGroup(task, now));
}
