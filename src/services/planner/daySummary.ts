import { listHabitDayCounts, listHabits } from '@/database/repositories/habitRepository';
import { getSettings } from '@/database/repositories/settingsRepository';
import { countTasksDoneOn } from '@/database/repositories/taskRepository';
import { listCurrencyTotals } from '@/database/repositories/totalsRepository';
import type { DatabaseHandle } from '@/database/types';
import { getHabitDay } from '@/domain/planner/habitSchedule';
import { getDayRange, type LocalDate } from '@/domain/time/localTime';

/** `spending` is in the default currency, unless only another one was spent that day. */
export async function getDaySummary(db: DatabaseHandle, date: LocalDate) {
  const range = getDayRange(date);
  const counts = await listHabitDayCounts(db, range);
  const habitDays = (await listHabits(db))
    .map((habit) =>
      getHabitDay(habit, date, counts.find(({ habitId }) => habitId === habit.id)?.count),
    )
    .filter(({ isScheduled }) => isScheduled);
  const { defaultCurrency } = await getSettings(db);
  const totals = (await listCurrencyTotals(db, { range })).filter(
    ({ spendingMinor }) => spendingMinor !== 0,
  );
  const spending = totals.find(({ currency }) => currency === defaultCurrency) ?? totals[0];
  return {
    doneTaskCount: await countTasksDoneOn(db, date),
    scheduledHabitCount: habitDays.length,
    doneHabitCount: habitDays.filter(({ isDone }) => isDone).length,
    spending: spending ?? { currency: defaultCurrency, spendingMinor: 0 },
  };
}
