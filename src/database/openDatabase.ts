import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createEmitter } from '@/domain/emitter';
import { createMutex } from '@/domain/mutex';
import { toLocalDate, toLocalDateTime } from '@/domain/time/localTime';

import { migrateDatabase } from './migrateDatabase';
import { runAtomically } from './runAtomically';
import type { ChangeTopic, Database, DatabaseHandle, SqlExecutor, WriteTransaction } from './types';

type DatabaseOptions = { executor: SqlExecutor; getNow(): Date; generateId(): string };

function createHandle(execute: SqlExecutor['execute']): DatabaseHandle {
  return drizzle(
    async (statement, parameters, method) => {
      const rows = await execute(statement, parameters);
      // For `get`, Drizzle expects the single row, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The batch callback. Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
}

export async function openDatabase({
  executor,
  getNow,
  generateId,
}: DatabaseOptions): Promise<Database> {
  // A scan needs a quarter of the reads of the default 4 KiB. It applies only to a new file, and
  // only before WAL mode is set.
  await executor.execute('pragma page_size = 16384');
  await executor.execute('pragma journal_mode = wal');
  // With the default 2 MB cache and journals on disk, a large restore rewrites index pages
  // for every batch. The limit is in KiB, and memory is taken only as pages are used.
  await executor.execute('pragma cache_size = -65536');
  await executor.execute('pragma temp_store = memory');
  await migrateDatabase(executor);

  // A statement on the shared connection would join an open transaction, so access is serialized.
  const runExclusive = createMutex();
  const changeEmitter = createEmitter<ReadonlySet<ChangeTopic>>();
  const transactionHandle = createHandle((...query) => executor.execute(...query));

  function createWriteTransaction(): WriteTransaction {
    const now = getNow();
    return {
      db: transactionHandle,
      executor,
      now: now.toISOString(),
      localNow: toLocalDateTime(now),
      today: toLocalDate(now),
      generateId,
      changes: new Map(),
      changedTopics: new Set(),
    };
  }

  return {
    reader: createHandle((...query) => runExclusive(() => executor.execute(...query))),
    subscribe: changeEmitter.subscribe,
    runTransaction: (operation) =>
      runExclusive(async () => {
        const tx = createWriteTransaction();
        const result = await runAtomically(executor, () => operation(tx));
        if (tx.changedTopics.size > 0) void changeEmitter.emit(tx.changedTopics);
        return { result, changes: [...tx.changes.values()] };
      }),
  };
}
