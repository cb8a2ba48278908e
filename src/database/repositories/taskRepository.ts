import {
  and,
  asc,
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
import { selectMatchingIds } from '../searchIndex';
import type { DatabaseHandle } from '../types';

export type TaskFilter =
  { type: 'all' | 'today' | 'overdue' } | { type: 'project'; projectId: string };
export type TaskSort = 'dueDate' | 'priority';
export type TaskListItem = Task & { projectName: string | null };

type TaskQuery = { filter: TaskFilter; now: LocalDateTime };

const DUE_ORDER = sql`${tasks.dueAt} asc nulls last`;

/** The SQL form of isTaskOverdue. */
function isOverdue(now: LocalDateTime): SQL | undefined {
  const endAt = sql`strftime('%Y-%m-%dT%H:%M', ${tasks.dueAt}, ${tasks.durationMin} || ' minutes')`;
  return and(
    lt(tasks.dueAt, now),
    sql`iif(${tasks.isAllDay}, ${tasks.dueAt} < ${getDatePart(now)}, ${endAt} <= ${now})`,
  );
}

/** listTasks adds isLive. With that term twice, SQLite 3.50 scans every past task by due date. */
function matchesOpenFilter({ filter, now }: TaskQuery): SQL | undefined {
  return and(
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
  const sortOrder =
    query.sort === 'priority'
      ? [desc(tasks.priority), DUE_ORDER]
      : [DUE_ORDER, desc(tasks.priority)];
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

export async function countTasksDoneOn(db: DatabaseHandle, date: LocalDate): Promise<number> {
  const [row] = await db
    // The status is not in the condition, so that SQLite chooses the index on `completedAt`.
    .select({ doneCount: sql<number>`total(${tasks.status} = 'done')` })
    .from(tasks)
    .where(
      and(
        isLive(tasks),
        gte(tasks.completedAt, toInstant(date)),
        lt(tasks.completedAt, toInstant(addDays(date, 1))),
      ),
    );
  return row?.doneCount ?? 0;
}

export function searchOpenTasks(
  db: DatabaseHandle,
  searchText: string,
  limit: number,
): Promise<TaskListItem[]> {
  const matchesText =
    searchText.trim() === ''
      ? undefined
      : inArray(tasks.id, selectMatchingIds(db, 'task', searchText));
  return listTasks(db, {
    where: and(eq(tasks.status, 'open'), matchesText),
    orderBy: [DUE_ORDER],
    limit,
  });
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

export async function listTasksDoneSince(
  db: DatabaseHandle,
  date: LocalDate,
): Promise<TaskListItem[]> {
  const where = gte(tasks.completedAt, toInstant(date));
  const closedTasks = await listTasks(db, { where, orderBy: [desc(tasks.completedAt)] });
  return closedTasks.filter(({ status }) => status === 'done');
}
