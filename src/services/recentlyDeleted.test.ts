import { findRecord } from '@/database/readRecords';
import { sumLoggedSec } from '@/database/repositories/timerRepository';
import { deleteRecord } from '@/database/write/writeRecords';
import { createTestContext } from '@dev/testing/testContext';

import { createTask } from './planner/tasks';
import { startTimer } from './planner/timers';
import { listRecentlyDeleted, restoreDeletedItem } from './recentlyDeleted';

function listDeleted({ db }, today = '2027-03-17') {
  return listRecentlyDeleted(db, { today, limit: 50 });
}

async function restoreByType(context, type) {
  const item = (await listDeleted(context)).find((deletedItem) => deletedItem.type === type);
  await context.execute(restoreDeletedItem, item);
}

describe('listRecentlyDeleted', () => {
  it.each([
    ['2027-04-16', 1],
    ['2027-04-17', 0],
  ])('on %s lists %i records that were deleted on 2027-03-17', async (today, expectedCount) => {
    const context = await createTestContext();
    const note = await context.seedRecord('note', { title: 'Idea' });
    await context.execute(deleteRecord, 'note', note.id);

    expect(await listDeleted(context, today)).toHaveLength(expectedCount);
  });

  it('omits a record whose creation was undone', async () => {
    const context = await createTestContext();

    await (await context.executeUndoable(createTask, { title: 'Typo' })).undo();

    expect(await listDeleted(context)).toEqual([]);
  });
});

describe('restoreDeletedItem', () => {
  it('restores a transaction’s deleted account with it', async () => {
    const context = await createTestContext();
    const account = await context.seedRecord('account', { name: 'Cash', currency: 'EUR' });
    const input = {
      type: 'expense',
      amountMinor: 100,
      accountId: account.id,
      occurredAt: '2027-03-17T09:00',
    };
    await context.execute(
      deleteRecord,
      'transaction',
      (await context.seedRecord('transaction', input)).id,
    );
    await context.execute(deleteRecord, 'account', account.id);

    await restoreByType(context, 'transaction');

    expect(await findRecord(context.db, 'account', account.id)).not.toBeNull();
  });

  it('restores a discarded timer as the time that it had counted', async () => {
    const context = await createTestContext({ now: '2027-03-17T10:00' });
    const timer = await context.execute(startTimer, { mode: 'stopwatch' });
    context.adapters.clock.setLocalTime('2027-03-17T10:10');
    await context.execute(deleteRecord, 'timer_session', timer.id);
    context.adapters.clock.setLocalTime('2027-03-17T18:00');

    await restoreByType(context, 'timer_session');

    expect(await sumLoggedSec(context.db, {})).toBe(600);
  });
});
