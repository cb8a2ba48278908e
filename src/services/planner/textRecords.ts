import { findRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import { DomainError, parseInput } from '@/domain/errors';
import {
  appendParagraph,
  getDiaryEntryId,
  isDiaryEntryBlank,
  type DiaryEntry,
  type DiaryEntryFields,
} from '@/domain/planner/diaryEntry';
import {
  isNoteBlank,
  noteFieldsSchema,
  type Note,
  type NoteFields,
  type NoteInput,
} from '@/domain/planner/note';
import type { LocalDate } from '@/domain/time/localTime';

import { resolveEditorChanges } from '../editorChanges';

/** An autosaving editor's values at its last save, and now. */
export type Revision<Fields> = { previous: Fields; next: Fields };

type TextFields = NoteFields | DiaryEntryFields;

function isBlank(fields: TextFields): boolean {
  return 'body' in fields ? isNoteBlank(fields) : isDiaryEntryBlank(fields);
}

/** A blank record is deleted with its last content, and writing in it again revives it. */
async function saveRevision(
  tx: WriteTransaction,
  type: 'note' | 'diary_entry',
  id: string,
  { previous, next }: Revision<TextFields>,
): Promise<void> {
  const stored = await findRecord(tx.db, type, id);
  if (stored === null) {
    if (!isBlank(next)) await insertRecord(tx, type, next, id);
    return;
  }
  const changes = await resolveEditorChanges(tx, type, { ...stored, ...previous }, next);
  if (isBlank({ ...stored, ...changes })) await deleteRecord(tx, type, id);
  else await updateRecord(tx, type, id, changes);
}

export function createNote(tx: WriteTransaction, input: NoteInput): Promise<Note> {
  const fields = parseInput(noteFieldsSchema, input);
  if (isNoteBlank(fields)) throw new DomainError('Write something first', 'body');
  return insertRecord(tx, 'note', fields);
}

export function saveNote(tx: WriteTransaction, id: string, revision: Revision<NoteFields>) {
  return saveRevision(tx, 'note', id, revision);
}

/** Does nothing for a note that was never saved. */
export async function deleteNote(tx: WriteTransaction, id: string): Promise<void> {
  if (await findRecord(tx.db, 'note', id)) await deleteRecord(tx, 'note', id);
}

export function saveDiaryEntry(tx: WriteTransaction, revision: Revision<DiaryEntryFields>) {
  return saveRevision(tx, 'diary_entry', getDiaryEntryId(revision.next.date), revision);
}

export function deleteDiaryEntry(tx: WriteTransaction, date: LocalDate): Promise<void> {
  return deleteRecord(tx, 'diary_entry', getDiaryEntryId(date));
}

/** Adds `text` as a paragraph. A null `mood` keeps the entry's mood. */
export async function appendDiaryEntry(
  tx: WriteTransaction,
  fields: DiaryEntryFields,
): Promise<DiaryEntry> {
  const id = getDiaryEntryId(fields.date);
  const stored = await findRecord(tx.db, 'diary_entry', id);
  if (stored === null) return insertRecord(tx, 'diary_entry', fields, id);
  return updateRecord(tx, 'diary_entry', id, {
    text: appendParagraph(stored.text, fields.text),
    mood: fields.mood ?? stored.mood,
  });
}
