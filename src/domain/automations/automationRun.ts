import { z } from 'zod';

import { instantSchema, type RecordMetadata } from '../records/fieldSchemas';

export const automationRunFieldsSchema = z.object({
  automationId: z.string(),
  occurrenceKey: z.string(),
  firedAt: instantSchema,
  status: z.enum(['success', 'skipped', 'failed']),
  message: z.string().default(''),
});

export type AutomationRunFields = z.output<typeof automationRunFieldsSchema>;
export type AutomationRun = RecordMetadata & AutomationRunFields;
