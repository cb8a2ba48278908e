import { z } from 'zod';

import { localDateSchema, localDateTimeSchema, referenceSchema } from '../records/fieldSchemas';
import { isSupportedRepeatRule } from '../recurrence/repeatRule';
import type { LocalDate } from '../time/localTime';

/** The fields that tasks and reminders share in order to repeat. */
export const seriesFieldsShape = {
  repeatRule: z
    .string()
    .refine(isSupportedRepeatRule, 'This repeat isn’t supported')
    .nullable()
    .default(null),
  seriesId: referenceSchema,
  originalDate: localDateSchema.nullable().default(null),
  snoozedUntil: localDateTimeSchema.nullable().default(null),
};

export type RepeatScope = 'this' | 'following' | 'all';

/** A stored row, or with `occurrenceDate` one occurrence projected from that row. */
export type OccurrenceRef = { id: string; occurrenceDate?: LocalDate };
