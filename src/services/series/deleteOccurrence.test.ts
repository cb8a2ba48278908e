import { getDayOfMonth } from '@/domain/time/localTime';
import { createSeriesContext } from '@dev/testing/seriesContext';

import { completeTask } from '../planner/tasks';

const WEEKLY = { startAt: '2027-03-03T10:00', repeatRule: 'FREQ=WEEKLY;COUNT=5' };

async function listDays(context) {
  return (await context.listStartTimes()).map(getDayOfMonth);
}

describe.each(['task', 'reminder'])('deleteOccurrence of a %s', (type) => {
  it.each([
    [0, 'this', [10, 17, 24, 31]],
    [2, 'this', [3, 10, 24, 31]],
    [0, 'following', []],
    [2, 'following', [3, 10]],
    [2, 'all', []],
  ])('deletes index %i with scope %s', async (index, scope, expectedDays) => {
    const context = await createSeriesContext(type, WEEKLY);

    await context.deleteAtIndex(index, scope);

    expect(await listDays(context)).toEqual(expectedDays);
  });

  it('deletes only the detached occurrences that are in the scope', async () => {
    const context = await createSeriesContext(type, WEEKLY);
    await context.moveAtIndex(1, '2027-03-11T10:00', 'this');
    await context.moveAtIndex(3, '2027-03-25T10:00', 'this');

    await context.deleteAtIndex(2, 'following');

    expect(await listDays(context)).toEqual([3, 11]);
  });
});

describe('deleteOccurrence with scope all', () => {
  it('keeps completed tasks', async () => {
    const context = await createSeriesContext('task', WEEKLY);
    await context.execute(completeTask, await context.getRef(0));
    await context.execute(completeTask, await context.getRef(3));

    await context.deleteAtIndex(2, 'all');

    expect(await listDays(context)).toEqual([3, 24]);
  });

  it('keeps the occurrences of a reminder up to completedThrough', async () => {
    const context = await createSeriesContext('reminder', {
      ...WEEKLY,
      completedThrough: '2027-03-10T10:00',
    });

    await context.deleteAtIndex(3, 'all');

    expect(await listDays(context)).toEqual([3, 10]);
  });
});
