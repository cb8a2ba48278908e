import { RECORD_TYPES } from '@/domain/records/recordTypes';
import { seedDemo } from '@dev/seed/seeds';
import { createTestContext } from '@dev/testing/testContext';

import { eraseLocalData } from './eraseLocalData';

async function countRowsByTable({ adapters: { sqlExecutor } }) {
  const tables = await sqlExecutor.execute(`select name from sqlite_master where type = 'table'`);
  return Promise.all(
    tables.map(([name]) => sqlExecutor.execute(`select '${name}', count(*) from "${name}"`)),
  );
}

describe('eraseLocalData', () => {
  it('leaves no session and only the rows of a fresh install', async () => {
    const context = await createTestContext({ isSignedIn: true });
    await context.execute(seedDemo);

    await eraseLocalData(context);

    expect(await context.adapters.tokenStore.getSession()).toBeNull();
    expect(await countRowsByTable(context)).toEqual(
      await countRowsByTable(await createTestContext()),
    );
  });

  it('reports every topic', async () => {
    const context = await createTestContext();
    const topics = [];
    context.database.subscribe((changedTopics) => topics.push(...changedTopics));

    await eraseLocalData(context);

    expect(topics).toEqual(
      expect.arrayContaining([...RECORD_TYPES, 'device_value', 'agent_message']),
    );
  });
});
