import { z } from 'zod';

import { deriveId } from '../ids';
import { localDateSchema, longTextSchema, type RecordMetadata } from '../records/fieldSchemas';
import type { LocalDate } from '../time/localTime';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const diaryEntryFieldsSchema = z.object({
  date: localDateSchema,
  text: longTextSchema.default(''),
  mood: z.literal(MOODS).nullable().default(null),
});

export type DiaryEntryFields = z.output<typeof diaryEntryFieldsSchema>;
export type DiaryEntry = RecordMetadata & DiaryEntryFields;

export function getDiaryEntryId(date: LocalDate): string {
  return deriveId('diary_entry', date);
}

export function isDiaryEntryBlank({ text, mood }: DiaryEntryFields): boolean {
  return text.trim() === '' && mood === null;
}

export function appendParagraph(text: string, paragraph: string): string {
  return [text.trimEnd(), paragraph].filter(Boolean).join('\n\n');
}
