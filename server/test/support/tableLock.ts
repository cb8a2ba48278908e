import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Locks a table, so that a test can act while a request is blocked on it. */
export async function lockTable(databaseUrl, tableName) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName}`);

  async function countBlockedQueries() {
    const query = 'select from pg_locks where relation = $1::regclass and not granted';
    return (await client.query(query, [tableName])).rowCount;
  }

  return {
    waitForBlockedQuery: () => expect.poll(countBlockedQueries).toBe(1),
    releaseLock: () => client.query('rollback'),
  };
}
