import { z } from 'zod';

import { parseInput } from '../errors';
import { instantSchema } from './fieldSchemas';
import {
  isRecordType,
  RECORD_FIELD_SCHEMAS,
  type AnyRecord,
  type RecordOf,
  type RecordType,
} from './recordTypes';

const envelopeSchema = z.object({
  id: z.uuid(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
  userId: z.string().nullable().default(null),
});

/** A record as sync and backup files carry it: one flat object that includes unknown fields. */
export type SerializedRecord = z.output<typeof envelopeSchema> & Record<string, unknown>;

export function serializeRecord({ unknownFields, ...knownFields }: AnyRecord): SerializedRecord {
  return { ...unknownFields, ...knownFields };
}

/** Throws a DomainError that names the field when `serialized` is not a valid `type` record. */
export function deserializeRecord<Type extends RecordType>(
  type: Type,
  serialized: Record<string, unknown>,
): RecordOf<Type> {
  // A restore calls this for every record, so it extends the parsed object instead of copying it.
  const knownFields = Object.assign(
    parseInput(envelopeSchema, serialized),
    parseInput(RECORD_FIELD_SCHEMAS[type], serialized) as object,
  );
  const unknownEntries = Object.keys(serialized)
    .filter((key) => !(key in knownFields))
    .map((key) => [key, serialized[key]]);
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  return Object.assign(knownFields, { unknownFields }) as RecordOf<Type>;
}

export type TypedRecord = { type: RecordType; record: AnyRecord };

/** Returns null when this app version does not know `type`, or the record fails its schema. */
export function tryDeserializeRecord(
  type: string,
  serialized: Record<string, unknown>,
): TypedRecord | null {
  if (!isRecordType(type)) return null;
  try {
    return { type, record: deserializeRecord(type, serialized) };
  } catch {
    return null;
  }
}
