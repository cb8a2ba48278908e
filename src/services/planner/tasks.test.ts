import { listRecords } from '@/database/readRecords';
import { getAllDaySchedule } from '@/domain/planner/task';
import { createTestContext } from '@dev/testing/testContext';

import { cancelTask, completeTask, createTask, moveOverdueTasksToToday, reopenTask } from './tasks';

async function createContextWithTask(date, repeatRule = null) {
  const context = await createTestContext({ now: `${date}T08:00` });
  const input = { title: 'Pay rent', ...getAllDaySchedule(date), repeatRule };
  return { ...context, task: await context.execute(createTask, input) };
}

async function listOpenTasks({ db }) {
  return (await listRecords(db, 'task')).filter(({ status }) => status === 'open');
}

async function listOpenDueDates(context) {
  return (await listOpenTasks(context)).map(({ dueAt }) => dueAt.slice(0, 10)).sort();
}

/** Completes the open task on its due date `count` times, and returns each following due date. */
async function completeOnDueDates(context, count) {
  const nextDueDates = [];
  for (let index = 0; index < count; index += 1) {
    const [task] = await listOpenTasks(context);
    context.adapters.clock.setLocalTime(task.dueAt);
    await context.execute(completeTask, task);
    nextDueDates.push(...(await listOpenDueDates(context)));
  }
  return nextDueDates;
}

describe('createTask', () => {
  it('moves dueAt to the first occurrence of the rule', async () => {
    const { task } = await createContextWithTask('2027-03-17', 'FREQ=WEEKLY;BYDAY=FR');

    expect(task.dueAt).toBe('2027-03-19T00:00');
  });

  it('rejects a rule that ends before its first occurrence', async () => {
    const creation = createContextWithTask('2027-03-17', 'FREQ=DAILY;UNTIL=20270301T235959Z');

    await expect(creation).rejects.toThrow('This repeat ends before its first date');
  });
});

describe('completeTask', () => {
  it('clamps a day-30 series in February and returns to day 30', async () => {
    const context = await createContextWithTask('2027-01-30', 'FREQ=MONTHLY');

    expect(await completeOnDueDates(context, 3)).toEqual([
      '2027-02-28',
      '2027-03-30',
      '2027-04-30',
    ]);
  });

  it('ends a series after COUNT occurrences', async () => {
    const context = await createContextWithTask('2027-03-02', 'FREQ=WEEKLY;COUNT=3');

    expect(await completeOnDueDates(context, 3)).toEqual(['2027-03-09', '2027-03-16']);
  });

  it('skips the missed occurrences of an overdue series', async () => {
    const context = await createContextWithTask('2027-03-01', 'FREQ=WEEKLY;BYDAY=MO');
    context.adapters.clock.setLocalTime('2027-03-18T12:00');

    await context.execute(completeTask, context.task);

    expect(await listOpenDueDates(context)).toEqual(['2027-03-22']);
  });

  it('removes the successor on undo', async () => {
    const context = await createContextWithTask('2027-03-17', 'FREQ=DAILY');
    const { undo } = await context.executeUndoable(completeTask, context.task);

    await undo();

    expect(await listOpenDueDates(context)).toEqual(['2027-03-17']);
  });

  it('creates the successor again after an undo', async () => {
    const context = await createContextWithTask('2027-03-17', 'FREQ=DAILY');
    await (await context.executeUndoable(completeTask, context.task)).undo();

    await context.execute(completeTask, context.task);

    expect(await listOpenDueDates(context)).toEqual(['2027-03-18']);
  });

  it('raises one event when called twice', async () => {
    const { execute, eventBus, task } = await createContextWithTask('2027-03-17');
    const handler = jest.fn();
    eventBus.subscribe(handler);

    await execute(completeTask, task);
    await execute(completeTask, task);

    expect(handler.mock.calls).toMatchObject([[{ type: 'task_completed', task: { id: task.id } }]]);
  });
});

describe('cancelTask', () => {
  it('continues a series with its next occurrence', async () => {
    const context = await createContextWithTask('2027-03-17', 'FREQ=DAILY');

    await context.execute(cancelTask, context.task);

    expect(await listOpenDueDates(context)).toEqual(['2027-03-18']);
  });
});

describe('reopenTask', () => {
  it('clears the rule and keeps the successor', async () => {
    const context = await createContextWithTask('2027-03-17', 'FREQ=DAILY');
    await context.execute(completeTask, context.task);

    await context.execute(reopenTask, context.task.id);

    const repeatRules = (await listOpenTasks(context)).map(({ repeatRule }) => repeatRule);
    expect(repeatRules.sort()).toEqual(['FREQ=DAILY', null]);
  });
});

describe('moveOverdueTasksToToday', () => {
  it.each([
    ['keeps a time that is still ahead', '2027-03-15T15:00', { dueAt: '2027-03-17T15:00' }],
    ['drops a time that has passed', '2027-03-15T08:00', getAllDaySchedule('2027-03-17')],
  ])('%s', async (_title, dueAt, expectedSchedule) => {
    const context = await createTestContext({ now: '2027-03-17T10:20' });
    await context.execute(createTask, { title: 'Call', dueAt });

    await context.execute(moveOverdueTasksToToday, null);

    expect(await listOpenTasks(context)).toMatchObject([expectedSchedule]);
  });

  it('resumes an overdue daily series tomorrow', async () => {
    const context = await createContextWithTask('2027-03-10', 'FREQ=DAILY');
    context.adapters.clock.setLocalTime('2027-03-17T10:20');

    await context.execute(moveOverdueTasksToToday, null);

    expect(await listOpenDueDates(context)).toEqual(['2027-03-17', '2027-03-18']);
  });
});
