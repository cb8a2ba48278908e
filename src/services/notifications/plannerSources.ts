import { listHabitDayCounts, listHabits } from '@/database/repositories/habitRepository';
import {
  listOneOffRemindersFrom,
  listSnoozedRecords,
} from '@/database/repositories/reminderRepository';
import { listOpenSeries } from '@/database/repositories/seriesRepository';
import { listOneOffTasksWithReminder } from '@/database/repositories/taskRepository';
import { findActiveTimer } from '@/database/repositories/timerRepository';
import { MAX_PENDING_NOTIFICATIONS } from '@/domain/notifications/plannedNotification';
import { createHabitDayReader } from '@/domain/planner/habitSchedule';
import { isReminderDone, type Reminder } from '@/domain/planner/reminder';
import { findLatestOccurrence } from '@/domain/planner/reminderOccurrences';
import { getTaskReminderTime, type Task } from '@/domain/planner/task';
import { getCountdownEnd } from '@/domain/planner/timerSession';
import { listNextOccurrences } from '@/domain/recurrence/occurrences';
import { formatRelativeDate, formatTime } from '@/domain/time/formatTime';
import {
  addDays,
  combineDateTime,
  getDatePart,
  getTimePart,
  toDeviceDate,
  toLocalDateTime,
  type LocalDateTime,
} from '@/domain/time/localTime';

import type { NotificationCandidate, NotificationSource } from './notificationSource';

// Today's occurrence may have passed, and a reminder offset moves up to seven more into the past.
const OCCURRENCES_PER_SERIES = MAX_PENDING_NOTIFICATIONS + 8;

export const listReminderNotifications: NotificationSource = async ({ db, now, today }) => {
  const buildCandidate = (
    reminder: Reminder,
    occurrenceAt: LocalDateTime,
    fireAt = occurrenceAt,
  ) =>
    isReminderDone(reminder, occurrenceAt)
      ? []
      : {
          title: reminder.title,
          body: 'Reminder',
          target: { type: 'reminder' as const, id: reminder.id, occurrenceAt },
          fireAt: toDeviceDate(fireAt),
        };

  const oneOffReminders = await listOneOffRemindersFrom(db, today);
  const openSeries = await listOpenSeries(db, 'reminder', { from: today });
  const snoozedReminders = await listSnoozedRecords(db, 'reminder', now);
  return [
    ...oneOffReminders
      .filter(({ snoozedUntil }) => snoozedUntil === null)
      .flatMap((reminder) => buildCandidate(reminder, reminder.fireAt)),
    ...openSeries.flatMap(({ record, series }) =>
      listNextOccurrences(series, today, OCCURRENCES_PER_SERIES).flatMap((occurrenceAt) =>
        buildCandidate(record, occurrenceAt),
      ),
    ),
    ...snoozedReminders.flatMap((reminder) =>
      buildCandidate(reminder, findLatestOccurrence(reminder, now), reminder.snoozedUntil ?? now),
    ),
  ];
};

export const listTaskNotifications: NotificationSource = async (context) => {
  const { db, now, today, uses24HourClock } = context;

  function buildCandidate(task: Task, fireAt = getTaskReminderTime(task)) {
    if (task.dueAt === null || fireAt === null) return [];
    const day = formatRelativeDate(getDatePart(task.dueAt), getDatePart(fireAt));
    return {
      title: task.title,
      body: task.isAllDay
        ? day
        : `${day} at ${formatTime(getTimePart(task.dueAt), uses24HourClock)}`,
      target: { type: 'task' as const, id: task.id, occurrenceAt: task.dueAt },
      fireAt: toDeviceDate(fireAt),
    };
  }

  const oneOffTasks = await listOneOffTasksWithReminder(db, today);
  const openSeries = await listOpenSeries(db, 'task', { from: today });
  const snoozedTasks = await listSnoozedRecords(db, 'task', now);
  return [
    ...oneOffTasks.flatMap((task) => buildCandidate(task)),
    ...openSeries
      .filter(({ record }) => record.reminderOffsetMin !== null)
      .flatMap(({ record, series }) =>
        listNextOccurrences(series, today, OCCURRENCES_PER_SERIES).flatMap((dueAt) =>
          buildCandidate({ ...record, dueAt }),
        ),
      ),
    ...snoozedTasks.flatMap((task) => buildCandidate(task, task.snoozedUntil)),
  ];
};

export const listHabitNotifications: NotificationSource = async ({ db, today }) => {
  const todayCounts = await listHabitDayCounts(db, { from: today, to: addDays(today, 1) });
  return (await listHabits(db)).flatMap((habit) => {
    if (habit.reminderTime === null) return [];
    const checks = todayCounts.filter(({ habitId }) => habitId === habit.id);
    const readDay = createHabitDayReader(habit, checks);
    const candidates: NotificationCandidate[] = [];
    for (let date = today; candidates.length < OCCURRENCES_PER_SERIES; date = addDays(date, 1)) {
      const { isScheduled, isDone } = readDay(date);
      if (!isScheduled || isDone) continue;
      const occurrenceAt = combineDateTime(date, habit.reminderTime);
      candidates.push({
        title: habit.name,
        body: 'Time to check in',
        target: { type: 'habit', id: habit.id, occurrenceAt },
        fireAt: toDeviceDate(occurrenceAt),
      });
    }
    return candidates;
  });
};

export const listTimerNotifications: NotificationSource = async ({ db }) => {
  const timer = await findActiveTimer(db);
  const fireAt = timer?.pausedAt === null ? getCountdownEnd(timer) : null;
  if (timer === null || fireAt === null) return [];
  return [
    {
      title: 'Time’s up',
      body: timer.taskTitle ?? 'Your countdown has finished',
      target: { type: 'timer_session', id: timer.id, occurrenceAt: toLocalDateTime(fireAt) },
      fireAt,
    },
  ];
};
