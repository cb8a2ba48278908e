import { getRecord } from '@/database/readRecords';
import { listHabitDayCounts } from '@/database/repositories/habitRepository';
import { EVERY_WEEKDAY } from '@/domain/planner/habit';
import { getDayRange, listDates } from '@/domain/time/localTime';
import { insertInBulk } from '@dev/seed/history';
import { createTestContext } from '@dev/testing/testContext';

import { readStreak } from './habitQueries';
import { checkInHabit, createHabit, setHabitDayCount, updateHabit } from './habits';

async function createContextWithHabit({ checkedDates = [], now, ...fields } = {}) {
  const context = await createTestContext({ now });
  const { id } = await context.seedRecord('habit', {
    name: 'Read',
    startDate: '2027-03-01',
    ...fields,
  });
  await context.execute(
    insertInBulk,
    'habit_check',
    checkedDates.map((date) => ({ habitId: id, date })),
  );
  return {
    ...context,
    habitId: id,
    getStreak: async (today) =>
      readStreak(context.db, await getRecord(context.db, 'habit', id), today),
    getCount: async (date) =>
      (await listHabitDayCounts(context.db, getDayRange(date)))[0]?.count ?? 0,
  };
}

describe('createHabit', () => {
  it('rejects a schedule with no weekday', async () => {
    const { execute } = await createTestContext();

    await expect(execute(createHabit, { name: 'Read', weekdays: [] })).rejects.toThrow(
      'Choose at least one day',
    );
  });
});

describe('updateHabit', () => {
  it('applies a new schedule from today and keeps the earlier streak', async () => {
    const { execute, habitId, getStreak } = await createContextWithHabit({
      now: '2027-03-15T09:00',
      weekdays: [1, 3, 5],
      checkedDates: [
        '2027-03-01',
        '2027-03-03',
        '2027-03-05',
        '2027-03-08',
        '2027-03-10',
        '2027-03-12',
      ],
    });

    await execute(updateHabit, habitId, { weekdays: EVERY_WEEKDAY });
    const streakBeforeCheckIn = await getStreak('2027-03-15');
    await execute(checkInHabit, habitId);

    expect([streakBeforeCheckIn, await getStreak('2027-03-15')]).toEqual([6, 7]);
  });
});

describe('checkInHabit', () => {
  it('counts up to the target and no further', async () => {
    const { execute, habitId, getCount } = await createContextWithHabit({ targetPerDay: 2 });

    await Promise.all([1, 2, 3].map(() => execute(checkInHabit, habitId)));

    expect(await getCount('2027-03-17')).toBe(2);
  });

  it('rejects a future date', async () => {
    const { execute, habitId } = await createContextWithHabit();

    await expect(execute(checkInHabit, habitId, '2027-03-18')).rejects.toThrow(
      'once that day arrives',
    );
  });

  it('extends the streak with a date before the habit was created', async () => {
    const { execute, habitId, getStreak } = await createContextWithHabit({
      startDate: '2027-03-17',
    });

    await execute(checkInHabit, habitId, '2027-03-16');

    expect(await getStreak('2027-03-17')).toBe(1);
  });
});

describe('setHabitDayCount', () => {
  it('lowers a count that one row holds', async () => {
    const { execute, habitId, getCount } = await createContextWithHabit({ targetPerDay: 6 });
    await execute(setHabitDayCount, habitId, { date: '2027-03-16', count: 6 });

    await execute(setHabitDayCount, habitId, { date: '2027-03-16', count: 4 });

    expect(await getCount('2027-03-16')).toBe(4);
  });
});

describe('readStreak', () => {
  it('reads a streak that is longer than its first window', async () => {
    const checkedDates = listDates({ from: '2026-03-17', to: '2027-03-17' });
    const { getStreak } = await createContextWithHabit({ startDate: '2025-01-01', checkedDates });

    expect(await getStreak('2027-03-17')).toBe(365);
  });
});
