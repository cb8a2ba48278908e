import { EPOCH } from '@/domain/time/localTime';
import { createTestContext } from '@dev/testing/testContext';

import { findRecord, findStoredRecord } from '../readRecords';
import { UndoConflictError } from './undoChanges';
import { deleteRecord, insertGeneratedRecord, insertRecord, updateRecord } from './writeRecords';
import { outbox } from '../schema/syncTables';

async function createContextWithSyncedNote() {
  const context = await createTestContext();
  const note = await context.seedRecord('note', { title: 'First' });
  await context.execute(async (tx) => void (await tx.db.delete(outbox)));
  return { ...context, note };
}

describe('insertRecord', () => {
  it('stores SQL metacharacters as text', async () => {
    const { execute, db } = await createTestContext();
    const title = `'); drop table notes; -- "%_?`;

    const note = await execute(insertRecord, 'note', { title });

    expect(await findRecord(db, 'note', note.id)).toMatchObject({ title });
  });

  it('rejects a title of 201 characters', async () => {
    const { execute } = await createTestContext();

    const insertion = execute(insertRecord, 'note', { title: 'a'.repeat(201) });

    await expect(insertion).rejects.toThrow('Use 200 characters or fewer');
  });
});

describe('insertGeneratedRecord', () => {
  it('sets updatedAt to the epoch', async () => {
    const { execute } = await createTestContext();

    const note = await execute(insertGeneratedRecord, 'note', {}, 'derived-id');

    expect(note.updatedAt).toBe(EPOCH);
  });

  it('does not replace a tombstone', async () => {
    const { execute, db, note } = await createContextWithSyncedNote();
    await execute(deleteRecord, 'note', note.id);

    await execute(insertGeneratedRecord, 'note', {}, note.id);

    expect(await findRecord(db, 'note', note.id)).toBeNull();
  });
});

describe('updateRecord', () => {
  it('advances updatedAt when the clock has moved back', async () => {
    const { execute, adapters, note } = await createContextWithSyncedNote();
    adapters.clock.advanceTime(-60_000);

    const updatedNote = await execute(updateRecord, 'note', note.id, { title: 'Second' });

    expect(Date.parse(updatedNote.updatedAt)).toBe(Date.parse(note.updatedAt) + 1);
  });

  it('enqueues the record with its previous updatedAt as the base', async () => {
    const { execute, db, note } = await createContextWithSyncedNote();

    await execute(updateRecord, 'note', note.id, { title: 'Second' });

    expect(await db.select().from(outbox)).toMatchObject([{ baseUpdatedAt: note.updatedAt }]);
  });

  it('keeps the outbox entry of an earlier edit and clears its error', async () => {
    const { execute, db, note } = await createContextWithSyncedNote();
    await execute(updateRecord, 'note', note.id, { title: 'Second' });
    const expectedEntries = await db.select().from(outbox);
    await execute(async (tx) => void (await tx.db.update(outbox).set({ error: 'rejected' })));

    await execute(updateRecord, 'note', note.id, { title: 'Third' });

    expect(await db.select().from(outbox)).toEqual(expectedEntries);
  });

  it('writes nothing when no field differs', async () => {
    const { execute, db, note } = await createContextWithSyncedNote();

    await execute(updateRecord, 'note', note.id, { title: 'First' });

    expect(await db.select().from(outbox)).toEqual([]);
  });
});

describe('undoChanges', () => {
  it('restores the previous content with a later updatedAt', async () => {
    const { executeUndoable, db, note } = await createContextWithSyncedNote();
    const { result, undo } = await executeUndoable(updateRecord, 'note', note.id, {
      title: 'Second',
    });

    await undo();

    const updatedAt = new Date(Date.parse(result.updatedAt) + 1).toISOString();
    expect(await findRecord(db, 'note', note.id)).toEqual({ ...note, updatedAt });
  });

  it('tombstones an inserted record', async () => {
    const { executeUndoable, db } = await createTestContext();
    const { result, undo } = await executeUndoable(insertRecord, 'note', { title: 'Idea' });

    await undo();

    expect(await findStoredRecord(db, 'note', result.id)).toMatchObject({ deletedAt: EPOCH });
  });

  it('refuses when the record has been edited since', async () => {
    const { execute, executeUndoable, note } = await createContextWithSyncedNote();
    const { undo } = await executeUndoable(updateRecord, 'note', note.id, { title: 'Second' });
    await execute(updateRecord, 'note', note.id, { body: 'Later edit' });

    await expect(undo()).rejects.toThrow(UndoConflictError);
  });
});
