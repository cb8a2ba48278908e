import { and, desc, eq, gt, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { TimerSession } from '@/domain/planner/timerSession';
import { toInstant, type DateRange } from '@/domain/time/localTime';

import { isLive } from '../recordTables';
import { tasks, timerSessions } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export type TimerListItem = TimerSession & { taskTitle: string | null };
export type TimeLogFilter = { range?: DateRange; taskId?: string; projectId?: string };

const IS_LINKED_TASK = and(eq(tasks.id, timerSessions.taskId), isLive(tasks));

/** The SQL form of calculateElapsedSec, for ended sessions. */
const LOGGED_SEC = sql`unixepoch(${timerSessions.endedAt}) - unixepoch(${timerSessions.startedAt}) - ${timerSessions.pausedSec}`;

function matchesTimeLog({ range, taskId, projectId }: TimeLogFilter): SQL | undefined {
  return and(
    // The unary plus keeps SQLite from choosing the index on this column over a narrower one.
    sql`+${timerSessions.endedAt} is not null`,
    range && gte(timerSessions.startedAt, toInstant(range.from)),
    range && lt(timerSessions.startedAt, toInstant(range.to)),
    taskId === undefined ? undefined : eq(timerSessions.taskId, taskId),
    projectId === undefined
      ? undefined
      : and(gt(timerSessions.taskId, ''), eq(tasks.projectId, projectId)),
  );
}

async function listSessions(
  db: DatabaseHandle,
  where: SQL | undefined,
  limit: number,
): Promise<TimerListItem[]> {
  const rows = await db
    .select({ session: timerSessions, taskTitle: tasks.title })
    .from(timerSessions)
    .leftJoin(tasks, IS_LINKED_TASK)
    .where(and(isLive(timerSessions), where))
    .orderBy(desc(timerSessions.startedAt))
    .limit(limit);
  return rows.map(({ session, taskTitle }) => ({ ...session, taskTitle }));
}

/** Returns the running or paused timer. After a sync there can be several; the latest is first. */
export async function findActiveTimer(db: DatabaseHandle): Promise<TimerListItem | null> {
  const [session] = await listSessions(db, isNull(timerSessions.endedAt), 1);
  return session ?? null;
}

/** Returns ended sessions, latest first. `range` selects by the local date of their start. */
export function listTimeLogs(
  db: DatabaseHandle,
  { limit = -1, ...filter }: TimeLogFilter & { limit?: number },
): Promise<TimerListItem[]> {
  return listSessions(db, matchesTimeLog(filter), limit);
}

export async function sumLoggedSec(db: DatabaseHandle, filter: TimeLogFilter): Promise<number> {
  const [row] = await db
    .select({ loggedSec: sql<number>`total(${LOGGED_SEC})` })
    .from(timerSessions)
    .leftJoin(tasks, IS_LINKED_TASK)
    .where(and(isLive(timerSessions), matchesTimeLog(filter)));
  return row?.loggedSec ?? 0;
}
