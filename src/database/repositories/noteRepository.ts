import { and, desc, inArray } from 'drizzle-orm';

import type { Note } from '@/domain/planner/note';

import { isLive } from '../recordTables';
import { notes } from '../schema/plannerTables';
import { selectMatchingIds } from '../searchIndex';
import type { DatabaseHandle } from '../types';

/** Returns pinned notes first, then the most recently edited. */
export function listNotes(
  db: DatabaseHandle,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<Note[]> {
  const matchesText =
    searchText.trim() === ''
      ? undefined
      : inArray(notes.id, selectMatchingIds(db, 'note', searchText));
  return db
    .select()
    .from(notes)
    .where(and(isLive(notes), matchesText))
    .orderBy(desc(notes.pinned), desc(notes.updatedAt))
    .limit(limit);
}
