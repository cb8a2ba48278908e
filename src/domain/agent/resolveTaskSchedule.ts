import { getAllDaySchedule, type Task } from '../planner/task';
import {
  combineDateTime,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../time/localTime';

/** A null `date` or `time` keeps that part of the task's schedule. */
export function resolveTaskSchedule(
  { dueAt, isAllDay }: Pick<Task, 'dueAt' | 'isAllDay'>,
  { date, time }: { date: LocalDate | null; time: LocalTime | null },
  today: LocalDate,
): { dueAt: LocalDateTime; isAllDay: boolean } {
  const dueDate = date ?? getDatePart(dueAt ?? today);
  const dueTime = time ?? (dueAt === null || isAllDay ? null : getTimePart(dueAt));
  if (dueTime === null) return getAllDaySchedule(dueDate);
  return { dueAt: combineDateTime(dueDate, dueTime), isAllDay: false };
}
