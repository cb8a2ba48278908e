import bundledMigrations from './migrations/bundle.json';
import { runAtomically } from './runAtomically';
import type { SqlExecutor } from './types';

/** Applies every pending migration in one transaction, so a failure leaves the data untouched. */
export async function migrateDatabase(
  executor: SqlExecutor,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const [versionRow] = await executor.execute('pragma user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new RangeError(`user_version must be <= ${migrations.length}, received ${storedVersion}`);
  }
  if (storedVersion === migrations.length) return;

  await runAtomically(executor, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await executor.execute(statement);
    }
    await executor.execute(`pragma user_version = ${migrations.length}`);
  });
}
