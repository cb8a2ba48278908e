import { z } from 'zod';

import { longTextSchema, optionalTitleSchema, type RecordMetadata } from '../records/fieldSchemas';

export const noteFieldsSchema = z.object({
  title: optionalTitleSchema.default(''),
  body: longTextSchema.default(''),
  pinned: z.boolean().default(false),
});

export type NoteInput = z.input<typeof noteFieldsSchema>;
export type NoteFields = z.output<typeof noteFieldsSchema>;
export type Note = RecordMetadata & NoteFields;
