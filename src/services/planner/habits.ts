import { getRecord } from '@/database/readRecords';
import { listHabitChecks } from '@/database/repositories/habitRepository';
import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { getChangedFields, sumBy } from '@/domain/collections';
import { DomainError } from '@/domain/errors';
import type { Habit, HabitFields, HabitInput } from '@/domain/planner/habit';
import { closeCurrentSchedule, getHabitDay } from '@/domain/planner/habitSchedule';
import type { LocalDate } from '@/domain/time/localTime';

export function createHabit(tx: WriteTransaction, input: HabitInput): Promise<Habit> {
  return insertRecord(tx, 'habit', { ...input, startDate: tx.today });
}

/** A change of schedule or target applies from today. */
export async function updateHabit(
  tx: WriteTransaction,
  id: string,
  changes: Partial<HabitFields>,
): Promise<Habit> {
  const habit = await getRecord(tx.db, 'habit', id);
  const { weekdays, targetPerDay } = getChangedFields(habit, changes);
  const scheduleHistory =
    weekdays || targetPerDay ? closeCurrentSchedule(habit, tx.today) : habit.scheduleHistory;
  return updateRecord(tx, 'habit', id, { ...changes, scheduleHistory });
}

/** Its check-ins are kept, so restoring the habit restores its streak. */
export function deleteHabit(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRecord(tx, 'habit', id);
}

/** Adds or removes check-ins so that those on `date` add up to `count`. */
export async function setHabitDayCount(
  tx: WriteTransaction,
  habitId: string,
  { date, count }: { date: LocalDate; count: number },
): Promise<void> {
  if (date > tx.today) throw new DomainError('You can check in once that day arrives');
  const habit = await getRecord(tx.db, 'habit', habitId);
  const checks = await listHabitChecks(tx.db, habitId, date);

  let storedCount = sumBy(checks, (check) => check.count);
  for (const check of checks) {
    if (storedCount <= count) break;
    await deleteRecord(tx, 'habit_check', check.id);
    storedCount -= check.count;
  }
  if (storedCount < count) {
    await insertRecord(tx, 'habit_check', { habitId, date, count: count - storedCount });
    if (date < habit.startDate) await updateRecord(tx, 'habit', habitId, { startDate: date });
  }
}

/** Adds one check-in, unless the day has reached its target. */
export async function checkInHabit(
  tx: WriteTransaction,
  habitId: string,
  date: LocalDate = tx.today,
): Promise<void> {
  const habit = await getRecord(tx.db, 'habit', habitId);
  const count = sumBy(await listHabitChecks(tx.db, habitId, date), (check) => check.count);
  if (getHabitDay(habit, date, count).isDone) return;
  await setHabitDayCount(tx, habitId, { date, count: count + 1 });
}
