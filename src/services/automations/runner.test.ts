import { listRecords } from '@/database/readRecords';
import { deleteRecord } from '@/database/write/writeRecords';
import { createAutomationContext } from '@dev/testing/automationContext';

import { listAutomationSummaries } from './automationQueries';
import { updateAutomation } from './automations';
import { updateTransaction } from '../finance/transactions';
import { completeTask, reopenTask } from '../planner/tasks';

const ON_TRANSACTION = { type: 'transaction_created' };
const ALERT = {
  trigger: ON_TRANSACTION,
  conditions: [{ field: 'amountMinor', operator: 'greater_than', value: 5000, currency: 'EUR' }],
  actions: [{ type: 'send_notification', title: '{amount} on {category}', body: '{account}' }],
};

describe('runEventAutomations', () => {
  it('notifies with the values of a matching transaction', async () => {
    const { seedExpense, adapters } = await createAutomationContext(ALERT);

    await seedExpense('Food', 6000);

    expect(adapters.notifier.deliveredNotifications).toMatchObject([
      { title: '€60.00 on Food', body: 'Bank' },
    ]);
  });

  it('logs nothing for a transaction that does not match', async () => {
    const { seedExpense, listRuns } = await createAutomationContext(ALERT);

    await seedExpense('Food', 2000);

    expect(await listRuns()).toEqual([]);
  });

  it('does not run for an edited transaction', async () => {
    const { seedExpense, execute, listRuns } = await createAutomationContext(ALERT);
    const { id } = await seedExpense('Food', 2000);

    await execute(updateTransaction, id, { amountMinor: 9000 });

    expect(await listRuns()).toEqual([]);
  });

  it('is not triggered by its own output', async () => {
    const { seedExpense, listTransactionTimes } = await createAutomationContext({
      trigger: ON_TRANSACTION,
    });

    await seedExpense('Food', 2000);

    expect(await listTransactionTimes()).toHaveLength(2);
  });

  it('creates one note for a task that is completed twice', async () => {
    const { seedRecord, execute, db } = await createAutomationContext({
      trigger: { type: 'task_completed' },
      actions: [{ type: 'create_note', title: 'Finished {task}' }],
    });
    const task = await seedRecord('task', { title: 'Tax forms' });

    await execute(completeTask, task);
    await execute(reopenTask, task.id);
    await execute(completeTask, task);

    expect(await listRecords(db, 'note')).toMatchObject([{ title: 'Finished Tax forms' }]);
  });
});

describe('a condition whose category was deleted without a replacement', () => {
  async function createFlaggedAutomation() {
    const context = await createAutomationContext({ trigger: ON_TRANSACTION, enabled: false });
    const categoryId = context.getCategoryId('Home');
    const conditions = [{ field: 'categoryId', operator: 'is', value: categoryId }];
    await context.execute(updateAutomation, context.automation.id, { conditions });
    await context.execute(deleteRecord, 'category', categoryId);
    return context;
  }

  it('flags the automation', async () => {
    const { db } = await createFlaggedAutomation();

    expect(await listAutomationSummaries(db, '2027-03-17T10:20')).toMatchObject([
      { problem: 'A condition uses a deleted category' },
    ]);
  });

  it('blocks enabling the automation', async () => {
    const { execute, automation } = await createFlaggedAutomation();

    await expect(execute(updateAutomation, automation.id, { enabled: true })).rejects.toThrow(
      'deleted category',
    );
  });
});
