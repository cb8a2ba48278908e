import { z } from 'zod';

export const MAX_PAYLOAD_BYTES = 2 * 1024 * 1024;
const MAX_PUSH_CHANGES = 500;
const MAX_PULL_RECORDS = 1000;

const instantSchema = z.iso.datetime();

export const datasetIdSchema = z.guid().toLowerCase();

const recordSchema = z
  .looseObject({
    id: z.guid().lowercase(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deletedAt: instantSchema.nullish(),
  })
  .meta({ id: 'SyncRecord', description: 'The envelope. The app owns every other field.' });

export const changeSchema = z
  .object({
    type: z.string().regex(/^[a-z][a-z0-9_]{0,63}$/),
    record: recordSchema,
    changeId: z.string().regex(/^[\w-]{1,64}$/),
    baseUpdatedAt: instantSchema.nullish(),
  })
  .meta({ id: 'Change' });

function createPushRequestSchema(itemSchema: z.ZodType) {
  return z.object({
    datasetId: datasetIdSchema,
    changes: z.array(itemSchema).max(MAX_PUSH_CHANGES),
  });
}

/** Each change is validated separately, so that an invalid one does not fail the batch. */
export const pushRequestSchema = createPushRequestSchema(z.unknown());
export const documentedPushRequestSchema = createPushRequestSchema(changeSchema).meta({
  id: 'PushRequest',
});

const pushResultSchema = z
  .object({
    id: z.string().nullable().describe('Null for a rejected change that has no record id.'),
    status: z.enum(['applied', 'superseded', 'rejected']),
    currentRecord: recordSchema.optional(),
    error: z.object({ code: z.string(), message: z.string() }).optional(),
  })
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z.object({ results: z.array(pushResultSchema) });

export const pullQuerySchema = z.object({
  since: z.iso.datetime({ offset: true }).optional(),
  datasetId: datasetIdSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_RECORDS).default(MAX_PULL_RECORDS),
});

export const pullResponseSchema = z
  .object({
    datasetId: z.uuid(),
    records: z.array(z.object({ type: z.string(), record: recordSchema })),
    cursor: instantSchema.describe('The `since` of the next pull.'),
    hasMore: z.boolean(),
  })
  .meta({ id: 'PullPage' });

export type SyncRecord = z.output<typeof recordSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;

/** One version of a record. `body` is its JSON. */
export type RecordVersion = {
  id: string;
  type: string;
  body: string;
  updatedAtMs: number;
  changeId: string;
};
