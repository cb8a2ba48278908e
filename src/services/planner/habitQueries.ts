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
  findCurrentStreak,
} from '@/domain/planner/streak';
import {
  addDays,
  getWeekRange,
  listDates,
  type LocalDate,
  type WeekStart,
} from '@/domain/time/localTime';

export const HABIT_GRID_WEEK_COUNT = 12;
const INITIAL_STREAK_WINDOW_DAYS = 64;

type CalendarContext = { today: LocalDate; weekStart: WeekStart };

export type HabitSummary = { habit: Habit; streak: number; day: HabitDay; weekDays: HabitDay[] };

/** Reads back in growing windows, so the cost follows the streak's length, not the habit's age. */
export async function readStreak(
  db: DatabaseHandle,
  habit: Habit,
  today: LocalDate,
): Promise<number> {
  for (let windowDays = INITIAL_STREAK_WINDOW_DAYS; ; windowDays *= 4) {
    const range = { from: addDays(today, -windowDays), to: addDays(today, 1) };
    const checks = await listHabitDayCounts(db, range, habit.id);
    const { dayCount, missedDate } = findCurrentStreak(habit, checks, today);
    if (missedDate === null || missedDate >= range.from) return dayCount;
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
  const lifetime = { from: habit.startDate, to: addDays(today, 1) };
  const checks = await listHabitDayCounts(db, lifetime, habitId);
  const readDay = createHabitDayReader(habit, checks);
  const { to } = getWeekRange(today, weekStart);
  const gridDays = listDates({ from: addDays(to, -7 * HABIT_GRID_WEEK_COUNT), to }).map(readDay);
  return {
    habit,
    day: readDay(today),
    gridDays,
    streak: calculateStreak(habit, checks, today),
    bestStreak: calculateBestStreak(listDates(lifetime).map(readDay), today),
    completionRate: calculateCompletionRate(gridDays, today),
    checkInCount: sumBy(checks, ({ count }) => count),
  };
}

export type HabitDetail = Awaited<ReturnType<typeof getHabitDetail>>;
