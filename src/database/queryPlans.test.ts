import { createTestContext } from '@dev/testing/testContext';

import { sumSpendingByScope } from './repositories/chartRepository';
import { countEntries, listRejectedEntries } from './repositories/outboxRepository';
import { listClosedTasks } from './repositories/taskRepository';
import { findActiveTimer, sumLoggedSec } from './repositories/timerRepository';
import { listTransactions } from './repositories/transactionRepository';

/** Returns the steps of the plans of the statements that `read` executes. */
async function getQueryPlan(read): Promise<string> {
  const { db, adapters } = await createTestContext();
  const execute = jest.spyOn(adapters.sqlExecutor, 'execute');
  await read(db);
  const rows = [];
  for (const [statement, parameters] of [...execute.mock.calls]) {
    rows.push(
      ...(await adapters.sqlExecutor.execute(`explain query plan ${statement}`, parameters)),
    );
  }
  return rows.map((row) => row.at(-1)).join('\n');
}

describe('query plans', () => {
  it('finds the active timer without reading ended sessions', async () => {
    expect(await getQueryPlan(findActiveTimer)).toContain('(deleted_at=? AND ended_at=?)');
  });

  it('sums the time of a project without reading sessions that have no task', async () => {
    const plan = await getQueryPlan((db) => sumLoggedSec(db, { projectId: 'project' }));

    expect(plan).toContain('timer_sessions_task (deleted_at=? AND task_id>?)');
  });

  it('lists the closed tasks of a project without reading other tasks', async () => {
    const filter = { type: 'project', projectId: 'project' } as const;

    const plan = await getQueryPlan((db) =>
      listClosedTasks(db, { filter, now: '2027-03-17T10:20', limit: 10 }),
    );

    expect(plan).toContain('tasks_project_completed');
  });

  it('lists the transactions of an account without reading other accounts', async () => {
    const plan = await getQueryPlan((db) => listTransactions(db, { accountId: 'account' }, 10));

    expect(plan).not.toContain('transactions_occurred');
  });

  it('sums the spending of budget windows from the category index', async () => {
    const scope = { range: { from: '2027-03-01', to: '2027-04-01' }, categoryIds: ['food'] };

    const plan = await getQueryPlan((db) => sumSpendingByScope(db, 'EUR', [scope]));

    expect(plan).toContain('COVERING INDEX transactions_category');
  });

  it('counts outbox entries without reading the table', async () => {
    expect(await getQueryPlan(countEntries)).toContain('COVERING INDEX outbox_error');
  });

  it('lists rejected entries without reading pending ones', async () => {
    expect(await getQueryPlan((db) => listRejectedEntries(db, 10))).toContain('(error>?)');
  });
});
