import { listRecords } from '@/database/readRecords';
import { listDiaryMarkers } from '@/database/repositories/diaryRepository';
import { listHabitDayCounts, listHabits } from '@/database/repositories/habitRepository';
import { listRecordOccurrences } from '@/database/repositories/seriesRepository';
import { listTimeLogs } from '@/database/repositories/timerRepository';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import {
  createAllDaySchedule,
  createTaskItem,
  createTimedSchedule,
} from '@/domain/calendar/itemSchedule';
import { groupBy, indexById } from '@/domain/collections';
import type { Habit } from '@/domain/planner/habit';
import { createHabitDayReader, type HabitDay } from '@/domain/planner/habitSchedule';
import { isReminderDone } from '@/domain/planner/reminder';
import { calculateElapsedSec } from '@/domain/planner/timerSession';
import {
  addDays,
  combineDateTime,
  getDatePart,
  isInRange,
  listDates,
  MINUTES_PER_DAY,
  toDeviceDate,
  toLocalDateTime,
  type DateRange,
} from '@/domain/time/localTime';

import type { ItemSource } from './itemSource';
import { readStreak } from '../planner/habitQueries';

/** An item that starts on the previous day can cross midnight into the range. */
function includePreviousDay({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to };
}

export const listTaskItems: ItemSource<'task'> = async (db, range) => {
  const projectsById = indexById(await listRecords(db, 'project'));
  const occurrences = await listRecordOccurrences(db, 'task', includePreviousDay(range));
  return occurrences.map(({ record, startAt }) => {
    const project = record.projectId === null ? undefined : projectsById.get(record.projectId);
    return createTaskItem(record, startAt, project?.name ?? null);
  });
};

export const listReminderItems: ItemSource<'reminder'> = async (db, range) => {
  const occurrences = await listRecordOccurrences(db, 'reminder', range);
  return occurrences.map(({ record, startAt }) => ({
    type: 'reminder',
    key: `${record.id}/${startAt}`,
    title: record.title,
    ...createTimedSchedule(startAt),
    isDone: isReminderDone(record, startAt),
    record,
  }));
};

function createHabitItem(habit: Habit, day: HabitDay, streak: number): CalendarItem<'habit'> {
  const schedule =
    habit.reminderTime === null
      ? createAllDaySchedule(day.date)
      : createTimedSchedule(combineDateTime(day.date, habit.reminderTime));
  const key = `${habit.id}/${day.date}`;
  return {
    type: 'habit',
    key,
    title: habit.name,
    ...schedule,
    isDone: day.isDone,
    habit,
    day,
    streak,
  };
}

/** An archived habit keeps the days on which it was done. */
export const listHabitItems: ItemSource<'habit'> = async (db, range, now) => {
  const allHabits = [...(await listHabits(db)), ...(await listHabits(db, { archived: true }))];
  const habits = allHabits.filter(({ startDate }) => startDate < range.to);
  if (habits.length === 0) return [];
  const today = getDatePart(now);
  const dates = listDates(range);
  const checksByHabitId = groupBy(await listHabitDayCounts(db, range), ({ habitId }) => habitId);
  const itemLists = habits.map(async (habit) => {
    const showsStreak = !habit.archived && isInRange(today, range);
    const streak = showsStreak ? await readStreak(db, habit, today) : 0;
    return dates
      .map(createHabitDayReader(habit, checksByHabitId.get(habit.id) ?? []))
      .filter((day) => day.isScheduled && (day.isDone || !habit.archived))
      .map((day) => createHabitItem(habit, day, day.date === today ? streak : 0));
  });
  return (await Promise.all(itemLists)).flat();
};

export const listDiaryItems: ItemSource<'diary'> = async (db, range) =>
  (await listDiaryMarkers(db, range)).map(({ date, mood }) => ({
    type: 'diary',
    key: `diary/${date}`,
    title: 'Diary',
    ...createAllDaySchedule(date),
    isDone: false,
    mood,
  }));

export const listTimeLogItems: ItemSource<'timeLog'> = async (db, range, now) => {
  const sessions = await listTimeLogs(db, { range: includePreviousDay(range) });
  return sessions.map((session) => {
    const elapsedMin = Math.max(
      1,
      Math.round(calculateElapsedSec(session, toDeviceDate(now)) / 60),
    );
    return {
      type: 'timeLog',
      key: session.id,
      title: session.taskTitle ?? 'Focus',
      ...createTimedSchedule(
        toLocalDateTime(session.startedAt),
        Math.min(elapsedMin, MINUTES_PER_DAY),
      ),
      isDone: false,
      timerSessionId: session.id,
      elapsedMin,
    };
  });
};

export const listProjectItems: ItemSource<'project'> = async (db) =>
  (await listRecords(db, 'project')).flatMap(({ id, name, targetDate, status }) => {
    if (targetDate === null || status === 'archived') return [];
    const schedule = createAllDaySchedule(targetDate);
    return {
      type: 'project',
      key: id,
      title: name,
      ...schedule,
      isDone: status === 'done',
      projectId: id,
    };
  });
