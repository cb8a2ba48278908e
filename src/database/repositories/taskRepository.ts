import {
  and,
  asc,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Task } from '@/domain/planner/task';
import {
  addDays,
  getDatePart,
  toInstant,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/time/localTime';

import { isLive } from '../recordTables';
import { projects, tasks } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export type TaskFilter =
  { type: 'all' | 'today' | 'overdue' } | { type: 'project'; projectId: string };
export type TaskSort = 'dueDate' | 'priority';
export type TaskListItem = Task & { projectName: string | null };

type TaskQuery = { filter: TaskFilter; now: LocalDateTime };

/** The SQL form of isTaskOverdue. */
function isOverdue(now: LocalDateTime): SQL | undefined {
  const endAt = sql`strftime('%Y-%m-%dT%H:%M', ${tasks.dueAt}, ${tasks.durationMin} || ' minutes')`;
  return and(
    lt(tasks.dueAt, now),
    sql`iif(${tasks.isAllDay}, ${tasks.dueAt} < ${getDatePart(now)}, ${endAt} <= ${now})`,
  );
}

function matchesOpenFilter({ filter, now }: TaskQuery): SQL | undefined {
  return and(
    isLive(tasks),
    eq(tasks.status, 'open'),
    filter.type === 'today' ? lt(tasks.dueAt, addDays(getDatePart(now), 1)) : undefined,
    filter.type === 'overdue' ? isOverdue(now) : undefined,
    filter.type === 'project' ? eq(tasks.projectId, filter.projectId) : undefined,
  );
}

function matchesClosedFilter({ filter, now }: TaskQuery): SQL | undefined {
  switch (filter.type) {
    case 'all':
      return isNotNull(tasks.completedAt);
    case 'today':
      return gte(tasks.completedAt, toInstant(getDatePart(now)));
    case 'overdue':
      return sql`false`;
    case 'project':
      return and(
        eq(tasks.projectId, filter.projectId),
        inArray(tasks.status, ['done', 'cancelled']),
      );
  }
}

/** Selects live tasks with their project's name. */
export async function listTasks(
  db: DatabaseHandle,
  { where, orderBy, limit = -1 }: { where: SQL | undefined; orderBy: SQL[]; limit?: number },
): Promise<TaskListItem[]> {
  const rows = await db
    .select({ task: tasks, projectName: projects.name })
    .from(tasks)
    .leftJoin(projects, and(eq(projects.id, tasks.projectId), isLive(projects)))
    .where(and(isLive(tasks), where))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ task, projectName }) => ({ ...task, projectName }));
}

/** The `today` filter includes overdue tasks. */
export function listOpenTasks(
  db: DatabaseHandle,
  query: TaskQuery & { sort: TaskSort; limit?: number },
): Promise<TaskListItem[]> {
  const dueOrder = sql`${tasks.dueAt} asc nulls last`;
  const sortOrder =
    query.sort === 'priority' ? [desc(tasks.priority), dueOrder] : [dueOrder, desc(tasks.priority)];
  return listTasks(db, {
    where: matchesOpenFilter(query),
    orderBy: [...sortOrder, asc(tasks.createdAt)],
    limit: query.limit,
  });
}

/** Returns completed and cancelled tasks, most recently closed first. */
export function listClosedTasks(
  db: DatabaseHandle,
  query: TaskQuery & { limit: number },
): Promise<TaskListItem[]> {
  return listTasks(db, {
    where: matchesClosedFilter(query),
    orderBy: [desc(tasks.completedAt)],
    limit: query.limit,
  });
}

export async function countOpenTasks(db: DatabaseHandle, query: TaskQuery): Promise<number> {
  const [row] = await db.select({ taskCount: count() }).from(tasks).where(matchesOpenFilter(query));
  return row?.taskCount ?? 0;
}

export function listOneOffTasksWithReminder(
  db: DatabaseHandle,
  fromDate: LocalDate,
): Promise<Task[]> {
  return listTasks(db, {
    where: and(
      eq(tasks.status, 'open'),
      gte(tasks.dueAt, fromDate),
      isNull(tasks.repeatRule),
      isNotNull(tasks.reminderOffsetMin),
    ),
    orderBy: [asc(tasks.dueAt)],
  });
}
