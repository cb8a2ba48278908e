import type { SqlExecutor } from './types';

export async function runAtomically<Result>(
  executor: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  await executor.execute('begin immediate');
  try {
    const result = await operation();
    await executor.execute('commit');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and this statement fails.
    await executor.execute('rollback').catch(() => undefined);
    throw error;
  }
}
