import { z } from 'zod';

import { DomainError } from '../errors';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import { RECORD_TYPE_NAMES } from '../records/describeRecord';
import { instantSchema } from '../records/fieldSchemas';
import { isRecordType, type AnyRecord, type RecordType } from '../records/recordTypes';
import { deserializeRecord } from '../records/serializeRecord';
import type { Instant } from '../time/localTime';

export type Backup = {
  exportedAt: Instant;
  recordsByType: Map<RecordType, Map<string, AnyRecord>>;
};

const BYTES_PER_MEGABYTE = 1_000_000;
const FOREIGN_FILE_MESSAGE =
  'This isn’t a Tessera backup. Choose a file made by “Export to JSON”, saved as UTF-8 text.';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const bodySchema = z.object({ exportedAt: instantSchema, records: z.array(z.unknown()) });
const entrySchema = z.object({
  type: z.string(),
  // deserializeRecord validates the fields. `z.record` would copy every one of them first.
  record: z.custom<Record<string, unknown>>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  ),
});

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  const sizeMb = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  const maxSizeMb = MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE;
  throw new DomainError(
    `This file is too large at ${sizeMb} MB. A backup can be up to ${maxSizeMb} MB.`,
  );
}

function parseJson(text: string): unknown {
  if (text === '') throw new DomainError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new DomainError(
      text.includes(`"${BACKUP_FORMAT}"`)
        ? 'This backup is cut short or damaged. Copy it again, or use another one.'
        : FOREIGN_FILE_MESSAGE,
    );
  }
}

function parseEntry(value: unknown, index: number): { type: RecordType; record: AnyRecord } {
  const prefix = `This backup is damaged: item ${index + 1}`;
  const entry = entrySchema.safeParse(value).data;
  if (!entry || !isRecordType(entry.type))
    throw new DomainError(`${prefix} is of an unknown kind.`);
  try {
    return { type: entry.type, record: deserializeRecord(entry.type, entry.record) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    const typeName = RECORD_TYPE_NAMES[entry.type].singular.toLowerCase();
    throw new DomainError(`${prefix} (${typeName}) has an invalid “${error.field}”.`);
  }
}

/** Validates the whole file. A thrown DomainError names the cause in the user's words. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte-order mark.
  const json = parseJson(text.trim());
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new DomainError(FOREIGN_FILE_MESSAGE);
  if (header.version > BACKUP_VERSION) {
    throw new DomainError('This backup is from a newer version of Tessera. Update the app first.');
  }
  const body = bodySchema.safeParse(json);
  if (!body.success) {
    throw new DomainError(
      `This backup is damaged: “${body.error.issues[0]?.path.join('.')}” is invalid.`,
    );
  }

  const recordsByType: Backup['recordsByType'] = new Map();
  for (const { type, record } of body.data.records.map(parseEntry)) {
    const recordById = recordsByType.get(type) ?? new Map<string, AnyRecord>();
    const duplicate = recordById.get(record.id);
    if (!duplicate || duplicate.updatedAt < record.updatedAt) recordById.set(record.id, record);
    recordsByType.set(type, recordById);
  }
  return { exportedAt: body.data.exportedAt, recordsByType };
}
