import { getAllDaySchedule } from '@/domain/planner/task';
import { addMinutes, toLocalDateTime } from '@/domain/time/localTime';
import { createTestContext } from '@dev/testing/testContext';

import { completeNotificationTarget, snoozeNotificationTarget } from './notificationActions';
import { reconcileNotifications } from './scheduler';
import { checkInHabit, createHabit } from '../planner/habits';
import { createReminder } from '../planner/reminders';
import { completeTask, createTask, updateTask } from '../planner/tasks';
import { startTimer, toggleTimerPause } from '../planner/timers';
import { updateSettings } from '../settings';

async function listFireDates(context) {
  await reconcileNotifications(context, { canPrompt: true });
  return context.adapters.notifier.listPendingNotifications().map(({ fireAt }) => fireAt);
}

async function listFireTimes(context) {
  return (await listFireDates(context)).map(toLocalDateTime);
}

const TIMED_TASK = { title: 'Call', dueAt: '2027-03-18T10:00', reminderOffsetMin: 20 };
const REMINDER = { title: 'Call', fireAt: '2027-03-18T10:00' };

describe('reconcileNotifications', () => {
  it.each([
    ['07:45', ['2027-03-27T06:45', '2027-03-28T05:45', '2027-03-29T05:45']],
    ['02:30', ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30']],
  ])(
    'keeps a daily %s reminder through the spring transition in Europe/Berlin',
    async (time, expectedUtcTimes) => {
      const context = await createTestContext();
      await context.execute(createReminder, {
        title: 'Pills',
        fireAt: `2027-03-27T${time}`,
        repeatRule: 'FREQ=DAILY;COUNT=3',
      });

      const utcTimes = (await listFireDates(context)).map((date) =>
        date.toISOString().slice(0, 16),
      );

      expect(utcTimes).toEqual(expectedUtcTimes);
    },
  );

  it('keeps the soonest 64 of 70 reminders pending, and adds the rest later', async () => {
    const context = await createTestContext({ now: '2027-03-01T00:00' });
    for (let index = 0; index < 70; index += 1) {
      await context.execute(createReminder, {
        title: 'Hourly',
        fireAt: addMinutes('2027-03-01T08:00', index * 60),
      });
    }

    const firstTimes = await listFireTimes(context);
    context.adapters.clock.setLocalTime('2027-03-01T17:30');
    const secondTimes = await listFireTimes(context);

    expect([firstTimes.length, firstTimes.at(-1)]).toEqual([64, '2027-03-03T23:00']);
    expect([secondTimes.length, secondTimes.at(-1)]).toEqual([60, '2027-03-04T05:00']);
  });

  it('schedules a habit on weekdays 0 and 6 for Saturday and Sunday', async () => {
    const context = await createTestContext({ now: '2027-03-01T12:00' });
    await context.execute(createHabit, { name: 'Run', weekdays: [0, 6], reminderTime: '10:00' });

    expect((await listFireTimes(context)).slice(0, 2)).toEqual([
      '2027-03-06T10:00',
      '2027-03-07T10:00',
    ]);
  });

  it('drops today’s habit notification after the check-in', async () => {
    const context = await createTestContext();
    const habit = await context.execute(createHabit, { name: 'Read', reminderTime: '21:00' });
    await listFireTimes(context);

    await context.execute(checkInHabit, habit.id);

    expect((await listFireTimes(context))[0]).toBe('2027-03-18T21:00');
  });

  it('counts an all-day task’s offset from 09:00', async () => {
    const context = await createTestContext();
    await context.execute(createTask, { ...TIMED_TASK, ...getAllDaySchedule('2027-03-18') });

    expect(await listFireTimes(context)).toEqual(['2027-03-18T08:40']);
  });

  it('replaces the notification of a moved task', async () => {
    const context = await createTestContext();
    const task = await context.execute(createTask, TIMED_TASK);
    await listFireTimes(context);

    await context.execute(updateTask, task, { dueAt: '2027-03-19T16:15' });

    expect(await listFireTimes(context)).toEqual(['2027-03-19T15:55']);
  });

  it('cancels the notification of a completed task', async () => {
    const context = await createTestContext();
    const task = await context.execute(createTask, TIMED_TASK);
    await listFireTimes(context);

    await context.execute(completeTask, task);

    expect(await listFireTimes(context)).toEqual([]);
  });

  it('delays a countdown’s notification by its pause', async () => {
    const context = await createTestContext({ now: '2027-03-17T10:00' });
    const timer = await context.execute(startTimer, { mode: 'countdown', durationSec: 1500 });
    await context.execute(toggleTimerPause, timer.id);
    context.adapters.clock.setLocalTime('2027-03-17T10:05');

    await context.execute(toggleTimerPause, timer.id);

    expect(await listFireTimes(context)).toEqual(['2027-03-17T10:30']);
  });

  it('schedules nothing for a type that is switched off', async () => {
    const context = await createTestContext();
    await context.execute(createReminder, REMINDER);

    await context.execute(updateSettings, { notify: { reminders: false } });

    expect(await listFireTimes(context)).toEqual([]);
  });

  it('does not ask for permission while nothing needs it', async () => {
    const context = await createTestContext();

    await listFireTimes(context);

    expect(await context.adapters.notifier.getPermission()).toBe('undetermined');
  });

  it('asks once when the system would allow a second prompt', async () => {
    const context = await createTestContext();
    const requestPermission = jest
      .spyOn(context.adapters.notifier, 'requestPermission')
      .mockResolvedValue('undetermined');
    await context.execute(createReminder, REMINDER);

    await listFireTimes(context);
    await listFireTimes(context);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

async function createContextWithFiredSeries() {
  const context = await createTestContext({ now: '2027-03-17T08:01' });
  const input = { title: 'Pills', fireAt: '2027-03-17T08:00', repeatRule: 'FREQ=DAILY;COUNT=2' };
  const { id } = await context.execute(createReminder, input);
  return { ...context, target: { type: 'reminder', id, occurrenceAt: input.fireAt } };
}

describe('snoozeNotificationTarget', () => {
  it('adds one notification and does not move the series', async () => {
    const context = await createContextWithFiredSeries();

    await context.execute(snoozeNotificationTarget, context.target);

    expect(await listFireTimes(context)).toEqual(['2027-03-17T08:11', '2027-03-18T08:00']);
  });
});

describe('completeNotificationTarget', () => {
  it('cancels the snooze and keeps the next occurrence', async () => {
    const context = await createContextWithFiredSeries();
    await context.execute(snoozeNotificationTarget, context.target);

    await context.execute(completeNotificationTarget, context.target);

    expect(await listFireTimes(context)).toEqual(['2027-03-18T08:00']);
  });
});
