import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Project } from '@/domain/planner/project';
import type { Task } from '@/domain/planner/task';

import { RecordNotFoundError } from '../readRecords';
import { isLive } from '../recordTables';
import { projects, tasks } from '../schema/plannerTables';
import type { DatabaseHandle } from '../types';

export type ProjectSummary = Project & {
  openCount: number;
  doneCount: number;
  nextTaskTitle: string | null;
};

function hasStatusInProject(status: Task['status']): SQL | undefined {
  return and(eq(tasks.projectId, projects.id), isLive(tasks), eq(tasks.status, status));
}

function selectSummaries(db: DatabaseHandle, where?: SQL): Promise<ProjectSummary[]> {
  const nextTaskQuery = db
    .select({ title: tasks.title })
    .from(tasks)
    .where(hasStatusInProject('open'))
    .orderBy(sql`${tasks.dueAt} asc nulls last`)
    .limit(1);
  return db
    .select({
      ...getTableColumns(projects),
      openCount: db.$count(tasks, hasStatusInProject('open')),
      doneCount: db.$count(tasks, hasStatusInProject('done')),
      nextTaskTitle: sql<string | null>`${nextTaskQuery}`,
    })
    .from(projects)
    .where(and(isLive(projects), where))
    .orderBy(sql`${projects.targetDate} asc nulls last`, asc(projects.createdAt));
}

export function listProjectSummaries(db: DatabaseHandle): Promise<ProjectSummary[]> {
  return selectSummaries(db);
}

export async function getProjectSummary(db: DatabaseHandle, id: string): Promise<ProjectSummary> {
  const [summary] = await selectSummaries(db, eq(projects.id, id));
  if (!summary) throw new RecordNotFoundError();
  return summary;
}
