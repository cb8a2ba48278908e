import { z } from 'zod';

import { longTextSchema, MAX_TITLE_LENGTH, type RecordMetadata } from '../records/fieldSchemas';

export const noteFieldsSchema = z.object({
  // Not trimmed, because autosave would then remove a space that has just been typed.
  title: z
    .string()
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer in the title`)
    .default(''),
  body: longTextSchema.default(''),
  pinned: z.boolean().default(false),
});

export type NoteInput = z.input<typeof noteFieldsSchema>;
export type NoteFields = z.output<typeof noteFieldsSchema>;
export type Note = RecordMetadata & NoteFields;

export function isNoteBlank({ title, body }: NoteFields): boolean {
  return (title + body).trim() === '';
}
