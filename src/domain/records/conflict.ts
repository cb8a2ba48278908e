import { z } from 'zod';

import type { RecordMetadata } from './fieldSchemas';

export const conflictFieldsSchema = z.object({
  recordType: z.string(),
  supersededRecord: z.record(z.string(), z.unknown()),
});

export type Conflict = RecordMetadata & z.output<typeof conflictFieldsSchema>;
