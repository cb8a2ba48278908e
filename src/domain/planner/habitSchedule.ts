import { EVERY_WEEKDAY, type HabitFields, type HabitSchedule } from './habit';
import { describeWeekdays } from '../recurrence/describeRecurrence';
import { getWeekday, type LocalDate } from '../time/localTime';

export type DayCount = { date: LocalDate; count: number };

export type HabitDay = DayCount & { target: number; isScheduled: boolean; isDone: boolean };

function getScheduleOn(habit: HabitFields, date: LocalDate): HabitSchedule {
  return habit.scheduleHistory.find(({ endDate }) => date < endDate) ?? habit;
}

/** Evaluates `count` check-ins against the schedule and target that applied on `date`. */
export function getHabitDay(habit: HabitFields, date: LocalDate, count = 0): HabitDay {
  const { weekdays, targetPerDay } = getScheduleOn(habit, date);
  return {
    date,
    count,
    target: targetPerDay,
    isScheduled: date >= habit.startDate && weekdays.includes(getWeekday(date)),
    isDone: count >= targetPerDay,
  };
}

/** Returns a function that evaluates any date. Several `checks` on one date are added together. */
export function createHabitDayReader(habit: HabitFields, checks: readonly DayCount[]) {
  const countByDate = new Map<LocalDate, number>();
  for (const { date, count } of checks) countByDate.set(date, (countByDate.get(date) ?? 0) + count);
  return (date: LocalDate): HabitDay => getHabitDay(habit, date, countByDate.get(date));
}

/** Returns the history with which a new schedule applies from `today`, and earlier days keep theirs. */
export function closeCurrentSchedule(
  { weekdays, targetPerDay, startDate, scheduleHistory }: HabitFields,
  today: LocalDate,
): HabitFields['scheduleHistory'] {
  const currentStartDate = scheduleHistory.at(-1)?.endDate ?? startDate;
  if (currentStartDate >= today) return scheduleHistory;
  return [...scheduleHistory, { weekdays, targetPerDay, endDate: today }];
}

/** Returns "Every day", "6 times a day" or "Mon, Wed and Fri". */
export function describeHabitSchedule({ weekdays, targetPerDay }: HabitSchedule): string {
  const targetLabel = `${targetPerDay} times a day`;
  if (weekdays.length === EVERY_WEEKDAY.length) return targetPerDay > 1 ? targetLabel : 'Every day';
  const daysLabel = describeWeekdays(weekdays).replace('weekdays', 'Weekdays');
  return targetPerDay > 1 ? `${daysLabel}, ${targetLabel}` : daysLabel;
}
