import { settingsFieldsSchema } from '@/domain/settings';
import { toInstant } from '@/domain/time/localTime';
import { createTestContext } from '@dev/testing/testContext';

import { listCalendarItems } from './listCalendarItems';
import { createReminder } from '../planner/reminders';
import { createTask } from '../planner/tasks';

const NOW = '2027-03-17T10:20';
const MARCH = { from: '2027-03-01', to: '2027-04-01' };

let context;
beforeEach(async () => {
  context = await createTestContext({ now: NOW });
});

/** Returns the items in date order, each with the date under which it is listed. */
async function listItems(range = MARCH, filterChanges = {}) {
  const filters = settingsFieldsSchema.shape.calendarFilters.parse(filterChanges);
  const itemsByDate = await listCalendarItems(context.db, range, { filters, now: NOW });
  return [...itemsByDate.keys()]
    .sort()
    .flatMap((date) => itemsByDate.get(date).map((item) => ({ ...item, date })));
}

async function seedAccountId() {
  return (await context.seedRecord('account', { name: 'Bank', currency: 'EUR' })).id;
}

async function seedMonthlyAutomation(changes) {
  const action = { type: 'create_transaction', transactionType: 'expense', amountMinor: 2900 };
  return context.seedRecord('automation', {
    name: 'Gym',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 20, time: '09:00' },
    actions: [{ ...action, accountId: await seedAccountId() }],
    activeFrom: '2027-01-01T00:00',
    ...changes,
  });
}

describe('listCalendarItems', () => {
  it('projects a repeat at the same local time across both DST transitions', async () => {
    await context.execute(createTask, {
      title: 'Backup',
      dueAt: '2027-03-07T02:30',
      repeatRule: 'FREQ=WEEKLY',
    });

    const startTimes = (await listItems()).map(({ startAt }) => startAt);

    expect(startTimes).toEqual(['07', '14', '21', '28'].map((day) => `2027-03-${day}T02:30`));
  });

  it.each([
    ['crosses midnight on both dates', '2027-03-10T23:00', 120, ['2027-03-10', '2027-03-11']],
    ['ends at midnight on its start date', '2027-03-10T23:00', 60, ['2027-03-10']],
    ['starts before the range on its end date', '2027-02-28T23:00', 120, ['2027-03-01']],
  ])('lists a task that %s', async (_title, dueAt, durationMin, expectedDates) => {
    await context.execute(createTask, { title: 'Night train', dueAt, durationMin });

    expect((await listItems()).map(({ date }) => date)).toEqual(expectedDates);
  });

  it('omits cancelled and undated tasks', async () => {
    await context.seedRecord('task', { title: 'Cancelled', dueAt: NOW, status: 'cancelled' });
    await context.seedRecord('task', { title: 'Undated' });

    expect(await listItems()).toEqual([]);
  });

  it('marks the repeats of a reminder as done up to completedThrough', async () => {
    const fireAt = '2027-03-01T09:00';
    await context.execute(createReminder, {
      title: 'Pills',
      fireAt,
      completedThrough: fireAt,
      repeatRule: 'FREQ=DAILY;COUNT=2',
    });

    expect(await listItems()).toMatchObject([{ isDone: true }, { isDone: false }]);
  });

  it('lists a habit on its scheduled days, done once its checks reach the target', async () => {
    const { id: habitId } = await context.seedRecord('habit', {
      name: 'Stretch',
      weekdays: [1],
      targetPerDay: 2,
      startDate: '2027-03-05',
    });
    for (const date of ['2027-03-08', '2027-03-08', '2027-03-15']) {
      await context.seedRecord('habit_check', { habitId, date });
    }

    expect(await listItems({ from: '2027-03-01', to: '2027-03-18' })).toMatchObject([
      { date: '2027-03-08', isDone: true },
      { date: '2027-03-15', isDone: false },
    ]);
  });

  it('lists an archived habit only on the days when it was done', async () => {
    const { id: habitId } = await context.seedRecord('habit', {
      name: 'Stretch',
      startDate: '2027-03-05',
      archived: true,
    });
    await context.seedRecord('habit_check', { habitId, date: '2027-03-08' });

    expect(await listItems({ from: '2027-03-01', to: '2027-04-01' })).toMatchObject([
      { date: '2027-03-08', isDone: true },
    ]);
  });

  it.each(['2027-03-01T00:10', '2027-03-31T23:10'])(
    'lists a time log at its local time %s',
    async (startAt) => {
      const endedAt = toInstant(startAt.replace(':10', ':55'));
      await context.seedRecord('timer_session', {
        mode: 'stopwatch',
        startedAt: toInstant(startAt),
        endedAt,
      });

      expect(await listItems()).toMatchObject([{ type: 'timeLog', startAt, durationMin: 45 }]);
    },
  );

  it('lists project dates and diary moods before timed items', async () => {
    await context.seedRecord('task', { title: 'Call', dueAt: '2027-03-10T00:00' });
    await context.seedRecord('diary_entry', { date: '2027-03-10', mood: 4 });
    await context.seedRecord('project', { name: 'Launch', targetDate: '2027-03-10' });

    expect(await listItems()).toMatchObject([{ title: 'Launch' }, { mood: 4 }, { title: 'Call' }]);
  });

  it('lists only the transactions that are dated in the future', async () => {
    const expense = { type: 'expense', amountMinor: 1200, accountId: await seedAccountId() };
    await context.seedRecord('transaction', { ...expense, occurredAt: NOW });
    await context.seedRecord('transaction', { ...expense, occurredAt: '2027-03-19T00:00' });

    expect(await listItems()).toMatchObject([
      { date: '2027-03-19', title: 'Expense', currency: 'EUR' },
    ]);
  });

  it('lists the transaction that a scheduled automation will create', async () => {
    const { id } = await seedMonthlyAutomation();

    expect(await listItems()).toMatchObject([
      { startAt: '2027-03-20T09:00', amountMinor: 2900, source: { automationId: id } },
    ]);
  });

  it('omits a disabled automation', async () => {
    await seedMonthlyAutomation({ enabled: false });

    expect(await listItems()).toEqual([]);
  });

  it('omits a monthly automation that has run earlier in the month', async () => {
    const { id: automationId } = await seedMonthlyAutomation();
    await context.seedRecord('automation_run', {
      automationId,
      occurrenceKey: '2027-03-05',
      firedAt: toInstant(NOW),
      status: 'success',
    });

    expect(await listItems()).toEqual([]);
  });

  it('omits a type that its filter disables', async () => {
    await context.seedRecord('task', { title: 'Call', dueAt: NOW });
    await context.seedRecord('reminder', { title: 'Pills', fireAt: NOW });

    expect(await listItems(MARCH, { task: false })).toMatchObject([{ title: 'Pills' }]);
  });
});
