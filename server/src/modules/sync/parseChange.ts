import { z } from 'zod';

import { describeValidationError } from '../../errors.js';
import { changeSchema, type PushResult, type RecordVersion } from './syncSchemas.js';

const MAX_RECORD_BYTES = 256 * 1024;
// A conflict wraps a record of up to MAX_RECORD_BYTES, and clients push it back to dismiss it.
const MAX_CONFLICT_BYTES = MAX_RECORD_BYTES + 1024;
// JSON.stringify overflows the stack on input that JSON.parse accepts.
const MAX_RECORD_DEPTH = 64;

const recordIdSchema = z.object({ record: z.object({ id: z.string() }) });

export type IncomingVersion = RecordVersion & { baseUpdatedAtMs: number | null };
export type ParsedChange = { version: IncomingVersion } | { rejection: PushResult };

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function rejectChange(input: unknown, code: string, message: string): ParsedChange {
  const id = recordIdSchema.safeParse(input).data?.record.id ?? null;
  return { rejection: { id, status: 'rejected', error: { code, message } } };
}

export function parseChange(input: unknown, userId: string): ParsedChange {
  const { data, error } = changeSchema.safeParse(input);
  if (error) return rejectChange(input, 'invalid_change', describeValidationError(error, 'change'));

  const { type, record, changeId, baseUpdatedAt } = data;
  if (exceedsDepth(record, MAX_RECORD_DEPTH)) {
    return rejectChange(input, 'invalid_change', `record: depth must be <= ${MAX_RECORD_DEPTH}`);
  }
  record.userId = userId;
  const body = JSON.stringify(record);
  const maxBytes = type === 'conflict' ? MAX_CONFLICT_BYTES : MAX_RECORD_BYTES;
  if (Buffer.byteLength(body) > maxBytes) {
    return rejectChange(input, 'record_too_large', `record: size must be <= ${maxBytes} bytes`);
  }
  const updatedAtMs = Date.parse(record.updatedAt);
  const baseUpdatedAtMs = baseUpdatedAt ? Date.parse(baseUpdatedAt) : null;
  return { version: { id: record.id, type, body, changeId, updatedAtMs, baseUpdatedAtMs } };
}
