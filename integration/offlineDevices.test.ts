import { listRecords } from '@/database/readRecords';
import { listTransactions } from '@/database/repositories/transactionRepository';
import { updateRecord } from '@/database/write/writeRecords';
import { createAutomation } from '@/services/automations/automations';
import { runCatchUp } from '@/services/automations/catchUp';
import { removeCategories } from '@/services/finance/categoryRemoval';
import { createTransaction } from '@/services/finance/transactions';
import { completeTask, createTask } from '@/services/planner/tasks';
import { appendDiaryEntry, createNote } from '@/services/planner/textRecords';
import { dismissConflict, restoreConflict } from '@/services/sync/conflicts';

import { createSignedInDevices, listNoteBodies, syncInOrder } from './support/devices';

let first, second, account;

beforeEach(async () => {
  [first, second] = await createSignedInDevices(2);
  account = await first.seedRecord('account', { name: 'Bank', type: 'bank', currency: 'EUR' });
  await syncInOrder(first, second);
});

async function expectOnBothDevices(readValue, expectedValue) {
  await syncInOrder(first, second, first);
  for (const device of [first, second])
    expect(await readValue(device)).toMatchObject(expectedValue);
}

async function createSharedSalaryAutomation() {
  await first.execute(createAutomation, {
    name: 'Salary',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 1, time: '09:00' },
    actions: [
      {
        type: 'create_transaction',
        transactionType: 'income',
        amountMinor: 180_000,
        accountId: account.id,
      },
    ],
  });
  await syncInOrder(first, second);
}

async function runSalaryOffline(device, localNow) {
  device.adapters.clock.setLocalTime(localNow);
  await device.adapters.connectivity.setConnected(false);
  await runCatchUp(device);
  await device.adapters.connectivity.setConnected(true);
  const [salary] = await listRecords(device.db, 'transaction');
  expect(salary).toMatchObject({ amountMinor: 180_000 });
  return salary;
}

describe('two offline devices', () => {
  it.each(['editing', 'other'])(
    'yield one salary with its edit when the %s device syncs first',
    async (firstToSync) => {
      const [editingDevice, otherDevice] =
        firstToSync === 'editing' ? [first, second] : [second, first];
      await createSharedSalaryAutomation();
      const salary = await runSalaryOffline(editingDevice, '2027-04-01T09:00');
      await editingDevice.execute(updateRecord, 'transaction', salary.id, { amountMinor: 185_000 });
      await runSalaryOffline(otherDevice, '2027-04-02T09:00');

      await expectOnBothDevices(
        ({ db }) => listRecords(db, 'transaction'),
        [{ amountMinor: 185_000 }],
      );
      await expectOnBothDevices(
        ({ db }) => listRecords(db, 'automation_run'),
        [{ status: 'success' }],
      );
    },
  );

  it('yield one next occurrence of a task that both complete', async () => {
    const { id } = await first.execute(createTask, {
      title: 'Water plants',
      dueAt: '2027-03-17T08:00',
      repeatRule: 'FREQ=DAILY',
    });
    await syncInOrder(first, second);

    for (const device of [first, second]) await device.execute(completeTask, { id });

    await expectOnBothDevices(
      async ({ db }) => (await listRecords(db, 'task')).filter(({ status }) => status === 'open'),
      [{ dueAt: '2027-03-18T08:00' }],
    );
  });

  it('yield one diary entry for a date, with the other text as a conflict', async () => {
    await first.execute(appendDiaryEntry, { date: '2027-03-17', text: 'Morning', mood: null });
    second.adapters.clock.advanceTime(1000);
    await second.execute(appendDiaryEntry, { date: '2027-03-17', text: 'Evening', mood: null });

    await expectOnBothDevices(({ db }) => listRecords(db, 'diary_entry'), [{ text: 'Evening' }]);
    await expectOnBothDevices(
      ({ db }) => listRecords(db, 'conflict'),
      [{ supersededRecord: { text: 'Morning' } }],
    );
  });

  it('list a transaction that was added to a merged category under the target', async () => {
    const source = await first.seedRecord('category', { name: 'Cafés', kind: 'expense' });
    const target = await first.seedRecord('category', { name: 'Food', kind: 'expense' });
    await syncInOrder(first, second);

    await first.execute(removeCategories, {
      action: 'merge',
      sourceIds: [source.id],
      targetId: target.id,
    });
    await second.execute(createTransaction, {
      type: 'expense',
      amountMinor: 450,
      accountId: account.id,
      categoryId: source.id,
      occurredAt: '2027-03-17T10:00',
    });

    await expectOnBothDevices(
      ({ db }) => listTransactions(db, { categoryId: target.id }, 10),
      [{ amountMinor: 450 }],
    );
  });

  it('exchange a note that is older than the last pull of the other', async () => {
    first.adapters.clock.setLocalTime('2027-03-10T09:00');
    await first.execute(createNote, { body: 'Written offline' });
    second.adapters.clock.setLocalTime('2027-03-10T10:00');
    await second.sync.syncNow();

    first.adapters.clock.setLocalTime('2027-03-10T11:00');
    second.adapters.clock.setLocalTime('2027-03-10T11:05');

    await expectOnBothDevices(listNoteBodies, ['Written offline']);
  });

  it.each([
    ['restored', restoreConflict, 'Earlier'],
    ['dismissed', dismissConflict, 'Later'],
  ])('agree after a conflict is %s', async (_name, resolveConflict, expectedBody) => {
    const { id } = await first.execute(createNote, { body: 'Original' });
    await syncInOrder(first, second);
    await first.execute(updateRecord, 'note', id, { body: 'Earlier' });
    second.adapters.clock.advanceTime(60_000);
    await second.execute(updateRecord, 'note', id, { body: 'Later' });
    await syncInOrder(second, first);
    const [conflict] = await listRecords(first.db, 'conflict');

    await first.execute(resolveConflict, conflict.id);

    await expectOnBothDevices(listNoteBodies, [expectedBody]);
    await expectOnBothDevices(({ db }) => listRecords(db, 'conflict'), []);
  });
});
