import { listRecords } from '@/database/readRecords';
import { updateRecord } from '@/database/write/writeRecords';
import { createTestContext } from '@dev/testing/testContext';

import { preserveConcurrentEdit } from './editorChanges';

async function listConflictsAfterSaving(changes) {
  const { execute, seedRecord, db } = await createTestContext();
  const baseline = await seedRecord('note', { title: 'List', body: 'Original' });
  await execute(updateRecord, 'note', baseline.id, { body: 'From another device' });
  await execute(preserveConcurrentEdit, 'note', baseline, changes);
  return listRecords(db, 'conflict');
}

describe('preserveConcurrentEdit', () => {
  it('keeps the stored version when both edits change the same field', async () => {
    expect(await listConflictsAfterSaving({ body: 'From the editor' })).toMatchObject([
      { recordType: 'note', supersededRecord: { body: 'From another device' } },
    ]);
  });

  it('keeps nothing when the edits change different fields', async () => {
    expect(await listConflictsAfterSaving({ title: 'Renamed' })).toEqual([]);
  });
});
