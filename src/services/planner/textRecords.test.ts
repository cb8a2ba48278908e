import { listRecords } from '@/database/readRecords';
import { updateRecord } from '@/database/write/writeRecords';
import { createTestContext } from '@dev/testing/testContext';

import {
  appendDiaryEntry,
  createNote,
  deleteDiaryEntry,
  saveDiaryEntry,
  saveNote,
} from './textRecords';

const BLANK_ENTRY = { date: '2027-03-17', text: '', mood: null };
const ENTRY = { ...BLANK_ENTRY, text: 'First', mood: 4 };

describe('createNote', () => {
  it('rejects a blank note', async () => {
    const { execute } = await createTestContext();

    await expect(execute(createNote, { body: ' \n' })).rejects.toThrow('Write something first');
  });
});

describe('saveNote', () => {
  it('keeps a field that another device changed while the editor was open', async () => {
    const { execute, db } = await createTestContext();
    const previous = { title: 'List', body: 'Milk', pinned: false };
    const { id } = await execute(createNote, previous);
    await execute(updateRecord, 'note', id, { title: 'Shopping' });

    await execute(saveNote, id, { previous, next: { ...previous, body: 'Milk, eggs' } });

    expect(await listRecords(db, 'note')).toMatchObject([
      { title: 'Shopping', body: 'Milk, eggs' },
    ]);
  });
});

describe('saveDiaryEntry', () => {
  it('deletes an entry that has become blank', async () => {
    const { execute, db } = await createTestContext();
    await execute(appendDiaryEntry, ENTRY);

    await execute(saveDiaryEntry, { previous: ENTRY, next: BLANK_ENTRY });

    expect(await listRecords(db, 'diary_entry')).toEqual([]);
  });

  it('revives the record of a deleted date', async () => {
    const { execute, db } = await createTestContext();
    const { id } = await execute(appendDiaryEntry, ENTRY);
    await execute(deleteDiaryEntry, ENTRY.date);

    await execute(saveDiaryEntry, {
      previous: BLANK_ENTRY,
      next: { ...BLANK_ENTRY, text: 'Again' },
    });

    expect(await listRecords(db, 'diary_entry')).toMatchObject([{ id, text: 'Again', mood: null }]);
  });
});

describe('appendDiaryEntry', () => {
  it('adds a paragraph and keeps the mood', async () => {
    const { execute } = await createTestContext();
    await execute(appendDiaryEntry, ENTRY);

    const entry = await execute(appendDiaryEntry, { ...BLANK_ENTRY, text: 'Second' });

    expect(entry).toMatchObject({ text: 'First\n\nSecond', mood: 4 });
  });
});
