import { and, asc, desc, eq, gt, gte, isNull, lt } from 'drizzle-orm';

import type { Transaction } from '@/domain/finance/transaction';
import type { DateRange, LocalDate, LocalDateTime } from '@/domain/time/localTime';

import { selectRecords } from '../readRecords';
import { isLive } from '../recordTables';
import { automationRuns } from '../schema/automationTables';
import { transactions } from '../schema/financeTables';
import { tasks } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';
import { listTasks, type TaskListItem } from './taskRepository';

export function listUnscheduledTasks(db: DatabaseHandle, limit: number): Promise<TaskListItem[]> {
  return listTasks(db, {
    where: and(eq(tasks.status, 'open'), isNull(tasks.dueAt)),
    orderBy: [desc(tasks.priority), asc(tasks.createdAt)],
    limit,
  });
}

export function listFutureTransactions(
  db: DatabaseHandle,
  { from, to }: DateRange,
  now: LocalDateTime,
): Promise<Transaction[]> {
  const lowerBound = now > from ? now : from;
  return selectRecords(db, 'transaction', (table) =>
    and(isLive(table), gt(transactions.occurredAt, lowerBound), lt(transactions.occurredAt, to)),
  );
}

/** Returns the dates on or after `from` for which a scheduled automation has a successful run. */
export async function listSuccessfulRunDates(
  db: DatabaseHandle,
  automationId: string,
  from: LocalDate,
): Promise<LocalDate[]> {
  const runs = await db
    .select({ date: automationRuns.occurrenceKey })
    .from(automationRuns)
    .where(
      and(
        eq(automationRuns.automationId, automationId),
        gte(automationRuns.occurrenceKey, from),
        eq(automationRuns.status, 'success'),
      ),
    );
  return runs.map(({ date }) => date);
}
