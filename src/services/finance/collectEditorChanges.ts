import type { WriteTransaction } from '@/database/types';
import { getChangedFields } from '@/domain/collections';
import type { FieldsOf, RecordOf, RecordType } from '@/domain/records/recordTypes';

import { preserveConcurrentEdit } from '../editorChanges';

/** Returns the `fields` that differ from `baseline`, after preserving any edit they overwrite. */
export async function collectEditorChanges<Type extends RecordType>(
  tx: WriteTransaction,
  type: Type,
  baseline: RecordOf<Type>,
  fields: FieldsOf<Type>,
): Promise<Partial<FieldsOf<Type>>> {
  const changes = getChangedFields<FieldsOf<Type>>(baseline, fields);
  await preserveConcurrentEdit(tx, type, baseline, changes);
  return changes;
}
