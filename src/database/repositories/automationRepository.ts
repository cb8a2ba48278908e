import { and, asc, desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Automation } from '@/domain/automations/automation';
import type { AutomationRun } from '@/domain/automations/automationRun';
import type { Instant } from '@/domain/time/localTime';

import { isLive } from '../recordTables';
import { automationRuns, automations } from '../schema/automationTables';
import type { DatabaseHandle } from '../types';

export type RunListItem = AutomationRun & {
  /** Null when the automation has been deleted. */
  automationName: string | null;
  /** Whether the same occurrence has a successful run, as after a retry. */
  hasSucceeded: boolean;
};

export function listAutomations(db: DatabaseHandle): Promise<Automation[]> {
  return db
    .select()
    .from(automations)
    .where(isLive(automations))
    .orderBy(asc(automations.createdAt));
}

export async function listEnabledAutomations(db: DatabaseHandle): Promise<Automation[]> {
  return (await listAutomations(db)).filter(({ enabled }) => enabled);
}

export async function listRunStatuses(
  db: DatabaseHandle,
  automationId: string,
  occurrenceKey: string,
): Promise<AutomationRun['status'][]> {
  const rows = await db
    .select({ status: automationRuns.status })
    .from(automationRuns)
    .where(
      and(
        eq(automationRuns.automationId, automationId),
        eq(automationRuns.occurrenceKey, occurrenceKey),
      ),
    );
  return rows.map(({ status }) => status);
}

/** Returns the latest runs first, of one automation or of all. */
export function listRuns(
  db: DatabaseHandle,
  { automationId, since, limit = -1 }: { automationId?: string; since?: Instant; limit?: number },
): Promise<RunListItem[]> {
  const siblings = alias(automationRuns, 'siblings');
  const successQuery = db
    .select({ status: siblings.status })
    .from(siblings)
    .where(
      and(
        eq(siblings.automationId, automationRuns.automationId),
        eq(siblings.occurrenceKey, automationRuns.occurrenceKey),
        eq(siblings.status, 'success'),
      ),
    );
  return db
    .select({
      ...getTableColumns(automationRuns),
      automationName: automations.name,
      hasSucceeded: sql`exists ${successQuery}`.mapWith(Boolean),
    })
    .from(automationRuns)
    .leftJoin(
      automations,
      and(eq(automations.id, automationRuns.automationId), isLive(automations)),
    )
    .where(
      and(
        automationId === undefined ? undefined : eq(automationRuns.automationId, automationId),
        since === undefined ? undefined : gte(automationRuns.firedAt, since),
      ),
    )
    .orderBy(desc(automationRuns.firedAt))
    .limit(limit);
}

export async function countSuccessfulRuns(
  db: DatabaseHandle,
  automationId: string,
): Promise<number> {
  return db.$count(
    automationRuns,
    and(eq(automationRuns.automationId, automationId), eq(automationRuns.status, 'success')),
  );
}
