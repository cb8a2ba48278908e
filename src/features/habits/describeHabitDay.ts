import type { HabitDay } from '@/domain/planner/habitSchedule';
import { formatDate } from '@/domain/time/formatTime';

function describeState({ count, target, isDone, isScheduled }: HabitDay): string {
  if (isDone) return 'done';
  if (count > 0) return `${count} of ${target}`;
  return isScheduled ? 'not done' : 'not scheduled';
}

/** Returns a day's accessibility label. */
export function describeHabitDay(day: HabitDay): string {
  return `${formatDate(day.date, 'dddd D MMMM')}, ${describeState(day)}`;
}
