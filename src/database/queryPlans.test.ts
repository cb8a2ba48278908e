import { createTestContext } from '@dev/testing/testContext';

import { countEntries, listRejectedEntries } from './repositories/outboxRepository';
import { findActiveTimer } from './repositories/timerRepository';

/** Returns the steps of the plan of the first statement that `read` executes. */
async function getQueryPlan(read): Promise<string> {
  const { db, adapters } = await createTestContext();
  const execute = jest.spyOn(adapters.sqlExecutor, 'execute');
  await read(db);
  const [statement, parameters] = execute.mock.calls[0];
  const rows = await adapters.sqlExecutor.execute(`explain query plan ${statement}`, parameters);
  return rows.map((row) => row.at(-1)).join('\n');
}

describe('query plans', () => {
  it('finds the active timer without reading ended sessions', async () => {
    expect(await getQueryPlan(findActiveTimer)).toContain('(deleted_at=? AND ended_at=?)');
  });

  it('counts outbox entries without reading the table', async () => {
    expect(await getQueryPlan(countEntries)).toContain('COVERING INDEX outbox_error');
  });

  it('lists rejected entries without reading pending ones', async () => {
    expect(await getQueryPlan((db) => listRejectedEntries(db, 10))).toContain('(error>?)');
  });
});
