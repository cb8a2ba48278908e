import type { WriteTransaction } from '@/database/types';
import { deleteRecord, insertRecord, updateRecord } from '@/database/write/writeRecords';
import type { Project, ProjectFields, ProjectInput } from '@/domain/planner/project';

export function createProject(tx: WriteTransaction, input: ProjectInput): Promise<Project> {
  return insertRecord(tx, 'project', input);
}

export function updateProject(
  tx: WriteTransaction,
  id: string,
  changes: Partial<ProjectFields>,
): Promise<Project> {
  return updateRecord(tx, 'project', id, changes);
}

/** Its tasks keep their `projectId`, so restoring the project puts them back in it. */
export function deleteProject(tx: WriteTransaction, id: string): Promise<void> {
  return deleteRecord(tx, 'project', id);
}
