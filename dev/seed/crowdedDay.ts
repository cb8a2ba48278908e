import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { listIndexes } from '@/domain/collections';
import { getAllDaySchedule } from '@/domain/planner/task';
import { MAX_TITLE_LENGTH } from '@/domain/records/fieldSchemas';
import { combineDateTime, fromMinuteOfDay } from '@/domain/time/localTime';

import { insertInBulk } from './history';
import { TASK_TITLES } from './plannerHistory';
import { createRandom } from './random';

const LONGEST_TITLE = 'Go through every open question about the spring catalogue '
  .repeat(4)
  .slice(0, MAX_TITLE_LENGTH);

/** Brings today to more than 30 items, with the longest allowed title and a 12-digit amount. */
export async function seedCrowdedDay(tx: WriteTransaction): Promise<void> {
  const random = createRandom(7);
  const timedTasks = listIndexes(18).map(() => ({
    title: random.pickItem(TASK_TITLES),
    dueAt: combineDateTime(tx.today, fromMinuteOfDay(random.getInteger(36, 56) * 15)),
    durationMin: random.pickItem([15, 30, 60, 90]),
  }));
  const allDayTasks = [LONGEST_TITLE, ...TASK_TITLES.slice(0, 4)].map((title) => ({
    title,
    ...getAllDaySchedule(tx.today),
  }));
  const longTasks = [
    { title: LONGEST_TITLE, dueAt: combineDateTime(tx.today, '15:30'), durationMin: 90 },
    { title: 'Night train', dueAt: combineDateTime(tx.today, '22:30'), durationMin: 540 },
  ];
  await insertInBulk(tx, 'task', [...timedTasks, ...allDayTasks, ...longTasks]);
  const account = await insertRecord(tx, 'account', { name: 'Jakarta', currency: 'IDR' });
  await insertRecord(tx, 'transaction', {
    type: 'income',
    amountMinor: 99_999_999_999_900,
    accountId: account.id,
    occurredAt: combineDateTime(tx.today, '10:30'),
    note: 'House sale',
  });
}
