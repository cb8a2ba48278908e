import type { Proposal } from '@/api/agentApi';
import { findRecord } from '@/database/readRecords';
import type { DatabaseHandle } from '@/database/types';
import { DomainError } from '@/domain/errors';

// The use cases check `categoryId`, because a merged category resolves to its replacement.
const RECORD_TYPES_BY_FIELD: Partial<Record<string, 'task' | 'project' | 'habit' | 'account'>> = {
  taskId: 'task',
  projectId: 'project',
  habitId: 'habit',
  accountId: 'account',
};

function listFieldEntries({ type, fields }: Proposal): [string, unknown][] {
  if (type !== 'create_automation') return Object.entries(fields);
  return [
    ...fields.conditions.map(({ field, value }): [string, unknown] => [field, value]),
    ...fields.actions.flatMap((action) => Object.entries(action)),
  ];
}

/** A form's pickers list only active records, but a proposal's may have changed since it arrived. */
export async function validateReferences(db: DatabaseHandle, proposal: Proposal): Promise<void> {
  for (const [field, id] of listFieldEntries(proposal)) {
    const type = RECORD_TYPES_BY_FIELD[field];
    if (type === undefined || typeof id !== 'string') continue;

    const record = await findRecord(db, type, id);
    if (record === null) throw new DomainError(`This ${type} has been deleted`);
    if ('archived' in record && record.archived) throw new DomainError(`This ${type} is archived`);
    if ('dueAt' in record && record.status !== 'open') {
      throw new DomainError(`This task is already ${record.status}`);
    }
  }
}
