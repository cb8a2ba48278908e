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
  const knownFields = {
    ...parseInput(envelopeSchema, serialized),
    ...(parseInput(RECORD_FIELD_SCHEMAS[type], serialized) as object),
  };
  const unknownEntries = Object.entries(serialized).filter(([key]) => !(key in knownFields));
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  return { ...knownFields, unknownFields } as RecordOf<Type>;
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
