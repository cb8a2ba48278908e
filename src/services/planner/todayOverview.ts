import { hasRecords } from '@/database/readRecords';
import { listDailyAllowances } from '@/database/repositories/budgetRepository';
import { getDiaryFields } from '@/database/repositories/diaryRepository';
import { getSettings } from '@/database/repositories/settingsRepository';
import { countTasksDoneOn, listOpenTasks } from '@/database/repositories/taskRepository';
import type { DatabaseHandle } from '@/database/types';
import { isTaskOverdue } from '@/domain/planner/task';
import { getDatePart, type LocalDateTime } from '@/domain/time/localTime';

import { listHabitSummaries } from './habitQueries';
import { listReminderItems } from './reminderQueries';

const MIN_REMINDER_COUNT = 3;

/** Reads everything that the Today screen shows, apart from the running timer. */
export async function getTodayOverview(db: DatabaseHandle, now: LocalDateTime) {
  const today = getDatePart(now);
  const { weekStart, defaultCurrency } = await getSettings(db);
  const openTasks = await listOpenTasks(db, { filter: { type: 'today' }, sort: 'dueDate', now });
  const habits = await listHabitSummaries(db, { today, weekStart });
  const reminders = await listReminderItems(db, { now, pastLimit: 0 });
  const [allowance] = await listDailyAllowances(db, today);
  return {
    overdueTasks: openTasks.filter((task) => isTaskOverdue(task, now)),
    dueTasks: openTasks.filter((task) => !isTaskOverdue(task, now)),
    doneTaskCount: await countTasksDoneOn(db, today),
    scheduledHabits: habits.filter(({ day }) => day.isScheduled),
    reminders: reminders
      .filter(({ state }) => state !== 'past')
      .filter(({ alertAt }, index) => index < MIN_REMINDER_COUNT || getDatePart(alertAt) === today),
    allowance: allowance ?? {
      currency: defaultCurrency,
      allowanceMinor: null,
      spentMinor: 0,
      budgetedSpentMinor: 0,
    },
    diary: await getDiaryFields(db, today),
    hasRecords: {
      task: await hasRecords(db, 'task'),
      habit: await hasRecords(db, 'habit'),
      account: await hasRecords(db, 'account'),
    },
  };
}

export type TodayOverview = Awaited<ReturnType<typeof getTodayOverview>>;
