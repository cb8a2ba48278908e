import { and, asc, eq, gt, gte, lt } from 'drizzle-orm';

import type { Habit } from '@/domain/planner/habit';
import type { DayCount } from '@/domain/planner/habitSchedule';
import type { DateRange, LocalDate } from '@/domain/time/localTime';

import { isLive } from '../recordTables';
import { habitDayTotals } from '../schema/deviceTables';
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
    .select()
    .from(habitDayTotals)
    .where(
      and(
        habitId === undefined ? undefined : eq(habitDayTotals.habitId, habitId),
        gte(habitDayTotals.date, from),
        lt(habitDayTotals.date, to),
        gt(habitDayTotals.count, 0),
      ),
    );
}

export function listHabitChecks(db: DatabaseHandle, habitId: string, date: LocalDate) {
  return db
    .select()
    .from(habitChecks)
    .where(and(isLive(habitChecks), eq(habitChecks.habitId, habitId), eq(habitChecks.date, date)));
}
