import type { HabitFields } from './habit';
import { createHabitDayReader, type DayCount, type HabitDay } from './habitSchedule';
import { addDays, type LocalDate } from '../time/localTime';

/** Unscheduled days, future days and an unfinished today neither extend nor break a streak. */
function isDecided(day: HabitDay, today: LocalDate): boolean {
  return day.isScheduled && (day.date < today || (day.date === today && day.isDone));
}

export function calculateStreak(
  habit: HabitFields,
  checks: readonly DayCount[],
  today: LocalDate,
): number {
  const readDay = createHabitDayReader(habit, checks);
  let streak = 0;
  for (let date = today; date >= habit.startDate; date = addDays(date, -1)) {
    const day = readDay(date);
    if (!isDecided(day, today)) continue;
    if (!day.isDone) break;
    streak += 1;
  }
  return streak;
}

/** `days` must be consecutive and in ascending order. */
export function calculateBestStreak(days: readonly HabitDay[], today: LocalDate): number {
  let bestStreak = 0;
  let streak = 0;
  for (const day of days) {
    if (isDecided(day, today)) streak = day.isDone ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/** Returns the fraction of decided days that were done, or null when there is none. */
export function calculateCompletionRate(
  days: readonly HabitDay[],
  today: LocalDate,
): number | null {
  const decidedDays = days.filter((day) => isDecided(day, today));
  if (decidedDays.length === 0) return null;
  return decidedDays.filter(({ isDone }) => isDone).length / decidedDays.length;
}
