import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { listVersions } from '../src/modules/sync/recordQueries.js';
import { startTestServer } from './support/testServer.js';

function insertRecords(database, { userId }) {
  return database.execute(sql`
    insert into records
    select ${userId}, gen_random_uuid(), 'note', '{}', 0, 'change', generate_series(1, 3000)`);
}

async function countFetchedRows(tx) {
  const { rows } = await tx.execute(sql`
    select (seq_tup_read + idx_tup_fetch)::int as count
    from pg_stat_xact_user_tables where relname = 'records'`);
  return rows[0].count;
}

describe('listVersions', () => {
  it('reads no other row of a user who is missing from the statistics', async () => {
    const { database, registerUser } = await startTestServer();
    await database.execute('alter table records set (autovacuum_enabled = false)');
    await insertRecords(database, await registerUser());
    await database.execute('analyze records');
    const user = await registerUser();
    await insertRecords(database, user);

    const fetchedRowCount = await database.transaction(async (tx) => {
      const initialCount = await countFetchedRows(tx);
      await listVersions(tx, user.userId, [randomUUID()]);
      return (await countFetchedRows(tx)) - initialCount;
    });

    expect(fetchedRowCount).toBe(0);
  });
});
