import { deleteRecord } from '@/database/write/writeRecords';
import { createTestContext } from '@dev/testing/testContext';

import { SEARCHABLE_TYPES, searchAllRecords } from './search';

function searchDatabase(db, searchText) {
  return searchAllRecords(db, { searchText, types: SEARCHABLE_TYPES, limitPerType: 5 });
}

describe('searchAllRecords', () => {
  it.each([
    ['cafe', 'Meet at the CAFÉ'],
    ['ПРИВЕТ', 'привет'],
    ['station  meet', 'Meet at the station'],
  ])('finds %j in %j', async (searchText, body) => {
    const { seedRecord, db } = await createTestContext();
    await seedRecord('note', { body });

    expect(await searchDatabase(db, searchText)).toMatchObject([
      { results: [{ record: { body } }] },
    ]);
  });

  it('treats % and _ as text', async () => {
    const { seedRecord, db } = await createTestContext();
    await seedRecord('note', { body: 'No wildcard here' });

    expect(await searchDatabase(db, '%_')).toEqual([]);
  });

  it('omits a deleted record', async () => {
    const { seedRecord, execute, db } = await createTestContext();
    const task = await seedRecord('task', { title: 'Pay rent' });

    await execute(deleteRecord, 'task', task.id);

    expect(await searchDatabase(db, 'rent')).toEqual([]);
  });
});
