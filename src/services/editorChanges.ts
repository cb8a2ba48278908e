import { getRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertRecord } from '@/database/write/writeRecords';
import { getChangedFields } from '@/domain/collections';
import type { FieldsOf, RecordOf, RecordType } from '@/domain/records/recordTypes';
import { serializeRecord } from '@/domain/records/serializeRecord';

/**
 * An editor calls this before it saves `changes`. When a pull has changed one of the same fields
 * since the editor loaded `baseline`, the stored version is kept as a conflict.
 */
export async function preserveConcurrentEdit<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  baseline: RecordOf<Type>,
  changes: Partial<FieldsOf<Type>>,
): Promise<void> {
  const stored = await getRecord(tx.db, type as RecordType, baseline.id);
  const concurrentChanges = getChangedFields<object>(baseline, stored);
  const overwrittenKeys = Object.keys(getChangedFields<object>(stored, changes));
  if (overwrittenKeys.some((key) => key in concurrentChanges)) {
    await insertRecord(tx, 'conflict', {
      recordType: type,
      supersededRecord: serializeRecord(stored),
    });
  }
}

/** Returns the `fields` that the user changed from `baseline`, after preserving a concurrent edit. */
export async function resolveEditorChanges<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  baseline: RecordOf<Type>,
  fields: FieldsOf<Type>,
): Promise<Partial<FieldsOf<Type>>> {
  const changes = getChangedFields<FieldsOf<Type>>(baseline, fields);
  await preserveConcurrentEdit(tx, type, baseline, changes);
  return changes;
}
