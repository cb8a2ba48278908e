import { createTestContext } from '@dev/testing/testContext';

import { listRecords } from './readRecords';
import { insertRecord } from './write/writeRecords';

async function insertNoteAndFail(tx) {
  await insertRecord(tx, 'note', { title: 'Rolled back' });
  throw new Error('simulated failure');
}

describe('runTransaction', () => {
  it('keeps a concurrent write when another transaction rolls back', async () => {
    const { execute, seedRecord, db } = await createTestContext();

    await Promise.allSettled([execute(insertNoteAndFail), seedRecord('note', { title: 'Kept' })]);

    expect(await listRecords(db, 'note')).toMatchObject([{ title: 'Kept' }]);
  });

  it('reports the changed topics after a commit', async () => {
    const { database, seedRecord } = await createTestContext();
    const listener = jest.fn();
    database.subscribe(listener);

    await seedRecord('note', { title: 'Idea' });

    expect(listener.mock.calls).toEqual([[new Set(['note', 'outbox'])]]);
  });

  it('reports nothing after a rollback', async () => {
    const { database, execute } = await createTestContext();
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(execute(insertNoteAndFail)).rejects.toThrow('simulated failure');

    expect(listener).not.toHaveBeenCalled();
  });
});
