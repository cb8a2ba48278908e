import { and, desc, gte, lt } from 'drizzle-orm';

import {
  getDiaryEntryId,
  type DiaryEntry,
  type DiaryEntryFields,
} from '@/domain/planner/diaryEntry';
import type { DateRange, LocalDate } from '@/domain/time/localTime';

import { findRecord } from '../readRecords';
import { isLive } from '../recordTables';
import { diaryEntries } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export type DiaryMarker = Pick<DiaryEntry, 'date' | 'mood'>;

export function listDiaryMarkers(
  db: DatabaseHandle,
  { from, to }: DateRange,
): Promise<DiaryMarker[]> {
  return db
    .select({ date: diaryEntries.date, mood: diaryEntries.mood })
    .from(diaryEntries)
    .where(and(isLive(diaryEntries), gte(diaryEntries.date, from), lt(diaryEntries.date, to)));
}

export function listDiaryEntriesBefore(
  db: DatabaseHandle,
  date: LocalDate,
  limit: number,
): Promise<DiaryEntry[]> {
  return db
    .select()
    .from(diaryEntries)
    .where(and(isLive(diaryEntries), lt(diaryEntries.date, date)))
    .orderBy(desc(diaryEntries.date))
    .limit(limit);
}

/** Returns blank fields for a date with no entry. */
export async function getDiaryFields(
  db: DatabaseHandle,
  date: LocalDate,
): Promise<DiaryEntryFields> {
  const entry = await findRecord(db, 'diary_entry', getDiaryEntryId(date));
  return { date, text: entry?.text ?? '', mood: entry?.mood ?? null };
}
