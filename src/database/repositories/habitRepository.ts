import { and, asc, eq, gte, lt, sql } from 'drizzle-orm';

import type { Habit } from '@/domain/planner/habit';
import type { DayCount } from '@/domain/planner/habitSchedule';
import type { DateRange, LocalDate } from '@/domain/time/localTime';

import { isLive } from '../recordTables';
import { habitChecks, habits } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export function listHabits(db: DatabaseHandle, { archived = false } = {}): Promise<Habit[]> {
  return db
    .select()
    .from(habits)
    .where(and(isLive(habits), eq(habits.archived, archived)))
    .orderBy(asc(habits.createdAt));
}

/** Returns the summed check-ins per habit and date, for one habit or for all of them. */
export function listHabitDayCounts(
  db: DatabaseHandle,
  { from, to }: DateRange,
  habitId?: string,
): Promise<(DayCount & { habitId: string })[]> {
  return db
    .select({
      habitId: habitChecks.habitId,
      date: habitChecks.date,
      count: sql<number>`sum(${habitChecks.count})`,
    })
    .from(habitChecks)
    .where(
      and(
        isLive(habitChecks),
        habitId === undefined ? undefined : eq(habitChecks.habitId, habitId),
        gte(habitChecks.date, from),
        lt(habitChecks.date, to),
      ),
    )
    .groupBy(habitChecks.date, habitChecks.habitId);
}

export function listHabitChecks(db: DatabaseHandle, habitId: string, date: LocalDate) {
  return db
    .select()
    .from(habitChecks)
    .where(and(isLive(habitChecks), eq(habitChecks.habitId, habitId), eq(habitChecks.date, date)));
}
