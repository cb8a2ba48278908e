import { getRecord } from '@/database/readRecords';
import { listHabitDayCounts, listHabits } from '@/database/repositories/habitRepository';
import type { DatabaseHandle } from '@/database/types';
import { sumBy } from '@/domain/collections';
import type { Habit } from '@/domain/planner/habit';
import { createHabitDayReader, type HabitDay } from '@/domain/planner/habitSchedule';
import {
  calculateBestStreak,
  calculateCompletionRate,
  calculateStreak,
} from '@/domain/planner/streak';
import {
  addDays,
  getWeekRange,
  listDates,
  type LocalDate,
  type WeekStart,
} from '@/domain/time/localTime';

export const HABIT_GRID_WEEK_COUNT = 12;
const INITIAL_STREAK_WINDOW_DAYS = 16;

type CalendarContext = { today: LocalDate; weekStart: WeekStart };

export type HabitSummary = { habit: Habit; streak: number; day: HabitDay; weekDays: HabitDay[] };

/** Widens its window until the streak stops growing, so the habit's age does not add to the cost. */
export async function readStreak(
  db: DatabaseHandle,
  habit: Habit,
  today: LocalDate,
): Promise<number> {
  let previousStreak = 0;
  for (let windowDays = INITIAL_STREAK_WINDOW_DAYS; ; windowDays *= 4) {
    const range = { from: addDays(today, -windowDays), to: addDays(today, 1) };
    const streak = calculateStreak(habit, await listHabitDayCounts(db, range, habit.id), today);
    if (streak === previousStreak) return streak;
    previousStreak = streak;
  }
}

/** Returns each active habit with its streak, today's state and the current week. */
export async function listHabitSummaries(
  db: DatabaseHandle,
  { today, weekStart }: CalendarContext,
): Promise<HabitSummary[]> {
  const week = getWeekRange(today, weekStart);
  const weekCounts = await listHabitDayCounts(db, week);
  const summaries = (await listHabits(db)).map(async (habit) => {
    const checks = weekCounts.filter(({ habitId }) => habitId === habit.id);
    const readDay = createHabitDayReader(habit, checks);
    const streak = await readStreak(db, habit, today);
    return { habit, streak, day: readDay(today), weekDays: listDates(week).map(readDay) };
  });
  return Promise.all(summaries);
}

export async function getHabitDetail(
  db: DatabaseHandle,
  habitId: string,
  { today, weekStart }: CalendarContext,
) {
  const habit = await getRecord(db, 'habit', habitId);
  const { to } = getWeekRange(today, weekStart);
  const gridRange = { from: addDays(to, -7 * HABIT_GRID_WEEK_COUNT), to };
  const readDay = createHabitDayReader(habit, await listHabitDayCounts(db, gridRange, habitId));
  const gridDays = listDates(gridRange).map(readDay);
  return {
    habit,
    day: readDay(today),
    gridDays,
    streak: await readStreak(db, habit, today),
    completionRate: calculateCompletionRate(gridDays, today),
  };
}

export type HabitDetail = Awaited<ReturnType<typeof getHabitDetail>>;

/** Reads the habit's whole history, so a screen loads it after getHabitDetail. */
export async function getHabitLifetimeTotals(
  db: DatabaseHandle,
  habitId: string,
  today: LocalDate,
) {
  const habit = await getRecord(db, 'habit', habitId);
  const lifetime = { from: habit.startDate, to: addDays(today, 1) };
  const checks = await listHabitDayCounts(db, lifetime, habitId);
  return {
    bestStreak: calculateBestStreak(
      listDates(lifetime).map(createHabitDayReader(habit, checks)),
      today,
    ),
    checkInCount: sumBy(checks, ({ count }) => count),
  };
}
