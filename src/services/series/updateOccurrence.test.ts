import { isReminderDone } from '@/domain/planner/reminder';
import { getTaskReminderTime } from '@/domain/planner/task';
import { createSeriesContext } from '@dev/testing/seriesContext';

import { completeTask } from '../planner/tasks';

const WEEKLY = { startAt: '2027-03-03T10:00', repeatRule: 'FREQ=WEEKLY;COUNT=5' };
const DAILY = { startAt: '2027-03-03T10:00', repeatRule: 'FREQ=DAILY;COUNT=4' };

/** `expectedTimes` has the form `DDTHH:mm DDTHH:mm`, in March 2027. */
async function expectMarchTimes(context, expectedTimes) {
  expect(await context.listStartTimes()).toEqual(
    expectedTimes.split(' ').map((time) => `2027-03-${time}`),
  );
}

async function listTitles(context) {
  return (await context.listOccurrences()).map(({ record }) => record.title);
}

describe.each(['task', 'reminder'])('updateOccurrence of a %s', (type) => {
  describe.each(['COUNT=5', 'UNTIL=20270331T235959Z'])('with %s', (end) => {
    it.each([
      ['this', '17T14:00', '03T10:00 10T10:00 17T14:00 24T10:00 31T10:00'],
      ['following', '17T14:00', '03T10:00 10T10:00 17T14:00 24T14:00 31T14:00'],
      ['following', '15T09:00', '03T10:00 10T10:00 15T09:00 22T09:00 29T09:00'],
      ['all', '16T14:00', '02T14:00 09T14:00 16T14:00 23T14:00 30T14:00'],
    ])('moves the third occurrence with scope %s to %s', async (scope, target, expectedTimes) => {
      const context = await createSeriesContext(type, {
        ...WEEKLY,
        repeatRule: `FREQ=WEEKLY;${end}`,
      });

      await context.moveAtIndex(2, `2027-03-${target}`, scope);

      await expectMarchTimes(context, expectedTimes);
    });
  });

  it('clamps a monthly series that moves to day 31', async () => {
    const context = await createSeriesContext(type, {
      startAt: '2027-01-15T10:00',
      repeatRule: 'FREQ=MONTHLY;COUNT=3',
    });

    await context.moveAtIndex(0, '2027-01-31T10:00', 'all');

    expect(await context.listStartTimes()).toEqual([
      '2027-01-31T10:00',
      '2027-02-28T10:00',
      '2027-03-31T10:00',
    ]);
  });

  it('returns to day 30 after a split on a clamped February date', async () => {
    const context = await createSeriesContext(type, {
      startAt: '2027-01-30T10:00',
      repeatRule: 'FREQ=MONTHLY;COUNT=3',
    });

    await context.moveAtIndex(1, '2027-02-28T12:00', 'following');

    expect(await context.listStartTimes()).toEqual([
      '2027-01-30T10:00',
      '2027-02-28T12:00',
      '2027-03-30T12:00',
    ]);
  });

  it('keeps the time of a detached occurrence when the series moves', async () => {
    const context = await createSeriesContext(type, WEEKLY);
    await context.moveAtIndex(1, '2027-03-12T08:00', 'this');

    await context.moveAtIndex(0, '2027-03-02T11:00', 'all');

    await expectMarchTimes(context, '02T11:00 12T08:00 16T11:00 23T11:00 30T11:00');
  });

  it('renames only the detached occurrences that are in the scope', async () => {
    const context = await createSeriesContext(type, WEEKLY);
    await context.moveAtIndex(1, '2027-03-11T08:00', 'this');
    await context.moveAtIndex(3, '2027-03-25T08:00', 'this');

    await context.updateAtIndex(2, { title: 'Retro' }, 'following');

    expect(await listTitles(context)).toEqual(['Review', 'Review', 'Retro', 'Retro', 'Retro']);
  });

  it('keeps every occurrence when the rest of a series moves back over a detached date', async () => {
    const context = await createSeriesContext(type, DAILY);
    await context.moveAtIndex(0, '2027-03-03T08:00', 'this');

    await context.moveAtIndex(1, '2027-03-02T10:00', 'following');

    await expectMarchTimes(context, '02T10:00 03T08:00 03T10:00 04T10:00');
  });

  it('does not overwrite a detached row that a split moved to another series', async () => {
    const context = await createSeriesContext(type, DAILY);
    await context.moveAtIndex(3, '2027-03-25T08:00', 'this');
    await context.moveAtIndex(2, '2027-03-20T10:00', 'following');
    await context.moveAtIndex(0, '2027-03-05T10:00', 'all');

    await context.moveAtIndex(1, '2027-03-06T12:00', 'this');

    await expectMarchTimes(context, '05T10:00 06T12:00 20T10:00 25T08:00');
  });

  it('ignores an excluded date that a changed rule does not produce', async () => {
    const context = await createSeriesContext(type, WEEKLY);
    await context.deleteAtIndex(2, 'this');
    await context.updateAtIndex(0, { repeatRule: 'FREQ=WEEKLY;BYDAY=TH;COUNT=3' }, 'all');

    await context.moveAtIndex(0, '2027-03-03T10:00', 'all');

    await expectMarchTimes(context, '03T10:00 10T10:00 17T10:00');
  });

  it('ends the series at an occurrence whose rule is cleared', async () => {
    const context = await createSeriesContext(type, WEEKLY);

    await context.updateAtIndex(2, { repeatRule: null }, 'following');

    await expectMarchTimes(context, '03T10:00 10T10:00 17T10:00');
  });

  it('writes nothing when the changes are invalid', async () => {
    const context = await createSeriesContext(type, DAILY);
    const occurrences = await context.listOccurrences();

    await expect(context.updateAtIndex(2, { title: ' ' }, 'this')).rejects.toThrow('Enter a title');

    expect(await context.listOccurrences()).toEqual(occurrences);
  });
});

describe('updateOccurrence with completed tasks', () => {
  it('moves the first occurrence with its reminder, and leaves no duplicate on completion', async () => {
    const context = await createSeriesContext('task', { ...WEEKLY, reminderOffsetMin: 20 });

    const { result: task } = await context.moveAtIndex(0, '2027-03-04T16:15', 'this');
    await context.execute(completeTask, task);

    expect(getTaskReminderTime(task)).toBe('2027-03-04T15:55');
    await expectMarchTimes(context, '04T16:15 10T10:00 17T10:00 24T10:00 31T10:00');
    expect((await context.listOccurrences())[1].record.dueAt).toBe('2027-03-10T10:00');
  });

  it('does not change a completed occurrence', async () => {
    const context = await createSeriesContext('task', DAILY);
    await context.execute(completeTask, await context.getRef(0));
    await context.execute(completeTask, await context.getRef(2));

    await context.updateAtIndex(3, { title: 'Retro' }, 'all');

    expect(await listTitles(context)).toEqual(['Review', 'Retro', 'Review', 'Retro']);
  });
});

describe('updateOccurrence with completedThrough', () => {
  const PARTLY_DONE = { ...WEEKLY, completedThrough: '2027-03-17T10:00' };

  it.each([
    ['all', 4, '2027-03-31T12:00'],
    ['following', 1, '2027-03-10T12:00'],
  ])('leaves done occurrences unchanged with scope %s', async (scope, index, targetAt) => {
    const context = await createSeriesContext('reminder', PARTLY_DONE);

    await context.moveAtIndex(index, targetAt, scope);

    await expectMarchTimes(context, '03T10:00 10T10:00 17T10:00 24T12:00 31T12:00');
    const occurrences = await context.listOccurrences();
    const doneStates = occurrences.map(({ record, startAt }) => isReminderDone(record, startAt));
    expect(doneStates).toEqual([true, true, true, false, false]);
  });

  it('keeps a deleted date excluded from the done part of the series', async () => {
    const context = await createSeriesContext('reminder', PARTLY_DONE);
    await context.deleteAtIndex(1, 'this');

    await context.moveAtIndex(2, '2027-03-24T12:00', 'all');

    await expectMarchTimes(context, '03T10:00 17T10:00 24T12:00 31T12:00');
  });
});
