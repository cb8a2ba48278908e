import { createNodeSqlExecutor } from '@dev/testing/nodeSqlExecutor';

import { migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = ['create table items (name text)', "insert into items values ('kept')"];

async function createMigratedExecutor() {
  const executor = createNodeSqlExecutor();
  await migrateDatabase(executor, [FIRST_MIGRATION]);
  return executor;
}

describe('migrateDatabase', () => {
  it('applies only the migrations after the stored version', async () => {
    const executor = await createMigratedExecutor();

    await migrateDatabase(executor, [FIRST_MIGRATION, ['alter table items add size default 1']]);

    expect(await executor.execute('select * from items')).toEqual([['kept', 1]]);
  });

  it('leaves the data untouched when a statement fails', async () => {
    const executor = await createMigratedExecutor();

    const migration = migrateDatabase(executor, [
      FIRST_MIGRATION,
      ['delete from items', 'not sql'],
    ]);

    await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await executor.execute('select * from items')).toEqual([['kept']]);
  });

  it('rejects a database from a newer version', async () => {
    const executor = await createMigratedExecutor();

    await expect(migrateDatabase(executor, [])).rejects.toThrow('user_version must be <= 0');
  });
});
