import { z } from 'zod';

import {
  colorSchema,
  localDateSchema,
  longTextSchema,
  nameSchema,
  type RecordMetadata,
} from '../records/fieldSchemas';

export const projectFieldsSchema = z.object({
  name: nameSchema,
  description: longTextSchema.default(''),
  targetDate: localDateSchema.nullable().default(null),
  status: z.enum(['active', 'paused', 'done', 'archived']).default('active'),
  color: colorSchema.default('violet'),
});

export type ProjectInput = z.input<typeof projectFieldsSchema>;
export type ProjectFields = z.output<typeof projectFieldsSchema>;
export type Project = RecordMetadata & ProjectFields;

/** Cancelled tasks do not count, and a project with no tasks is at 0. */
export function calculateProjectProgress(counts: { openCount: number; doneCount: number }): number {
  return counts.doneCount === 0 ? 0 : counts.doneCount / (counts.openCount + counts.doneCount);
}
