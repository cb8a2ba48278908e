import { z } from 'zod';

import { deriveId } from '../ids';
import { createNestedSchema, instantSchema, type RecordMetadata } from '../records/fieldSchemas';

const runOutputSchema = createNestedSchema({
  type: z.enum(['transaction', 'task', 'note']),
  id: z.string(),
});

export const automationRunFieldsSchema = z.object({
  automationId: z.string(),
  occurrenceKey: z.string(),
  firedAt: instantSchema,
  status: z.enum(['success', 'skipped', 'failed']),
  message: z.string().default(''),
  /** The records that the run created. */
  outputs: z.array(runOutputSchema).default([]),
});

export type RunOutput = z.output<typeof runOutputSchema>;
type AutomationRunFields = z.output<typeof automationRunFieldsSchema>;
export type AutomationRun = RecordMetadata & AutomationRunFields;

export function getRunId({
  automationId,
  occurrenceKey,
  status,
}: Pick<AutomationRunFields, 'automationId' | 'occurrenceKey' | 'status'>): string {
  return deriveId('automation_run', automationId, occurrenceKey, status);
}
