import { findRecord, getRecord } from '@/database/readRecords';
import { listRunStatuses } from '@/database/repositories/automationRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import type { WriteTransaction } from '@/database/types';
import { insertGeneratedRecord, updateRecord } from '@/database/write/writeRecords';
import type { Automation } from '@/domain/automations/automation';
import { getRunId, type AutomationRun, type RunOutput } from '@/domain/automations/automationRun';
import { matchesConditions } from '@/domain/automations/conditions';
import type { TriggerEvent } from '@/domain/automations/triggerEvent';
import { DomainError } from '@/domain/errors';
import type { AmountFormatter } from '@/domain/money/formatAmount';
import { toInstant } from '@/domain/time/localTime';

import type { CoreServices } from '../coreServices';
import { executeCommand } from '../executeCommand';
import {
  listUndeliveredNotifications,
  presentRunNotifications,
  type RunNotification,
} from './automationNotifications';
import { performActions } from './performActions';
import { findTriggerEvent } from './triggerEvents';

type Occurrence = { automation: Automation; event: TriggerEvent };
type RunResult = Pick<AutomationRun, 'status' | 'message'> & { outputs?: RunOutput[] };

async function logRun(tx: WriteTransaction, { automation, event }: Occurrence, result: RunResult) {
  const run = {
    ...result,
    automationId: automation.id,
    occurrenceKey: event.occurrenceKey,
    firedAt: toInstant(event.dueAt),
  };
  await insertGeneratedRecord(tx, 'automation_run', run, getRunId(run));
}

async function performAndLog(
  tx: WriteTransaction,
  occurrence: Occurrence,
  formatAmount: AmountFormatter,
) {
  const { automation, event } = occurrence;
  const result = await performActions(tx, automation, event, formatAmount);
  await logRun(tx, occurrence, { ...result, status: 'success' });
  return listUndeliveredNotifications(tx.db, automation, event);
}

/** Checks inside the transaction, so that concurrent callers run an occurrence exactly once. */
async function runIfDue(
  tx: WriteTransaction,
  occurrence: Occurrence,
  formatAmount: AmountFormatter,
) {
  const { automation, event } = occurrence;
  const stored = await findRecord(tx.db, 'automation', automation.id);
  const statuses = await listRunStatuses(tx.db, automation.id, event.occurrenceKey);
  if (stored?.updatedAt !== automation.updatedAt || statuses.length > 0) return [];

  const { conditions } = automation;
  if (
    conditions.length === 0 ||
    matchesConditions(conditions, event, await getCategoryTree(tx.db))
  ) {
    return performAndLog(tx, occurrence, formatAmount);
  }
  if (event.type === 'schedule') {
    await logRun(tx, occurrence, {
      status: 'skipped',
      message: 'Skipped: its conditions weren’t met',
    });
  }
  return [];
}

/**
 * Runs one occurrence in one transaction, and returns the notifications to present. A refused
 * action is logged as a failed run. A storage error rejects and logs nothing, so it is tried again.
 */
export async function runOccurrence(
  services: CoreServices,
  occurrence: Occurrence,
): Promise<RunNotification[]> {
  try {
    return (await executeCommand(services, (tx) => runIfDue(tx, occurrence, services.formatAmount)))
      .result;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    await executeCommand(services, (tx) =>
      logRun(tx, occurrence, { status: 'failed', message: error.message }),
    );
    return [];
  }
}

/** Runs a failed occurrence with the automation's current actions, and rejects if it fails again. */
export async function retryRun(services: CoreServices, run: AutomationRun): Promise<void> {
  const { formatAmount } = services;
  const { result: notifications } = await executeCommand(services, async (tx) => {
    const automation = await getRecord(tx.db, 'automation', run.automationId);
    if ((await listRunStatuses(tx.db, automation.id, run.occurrenceKey)).includes('success'))
      return [];
    const event = await findTriggerEvent(
      { db: tx.db, formatAmount },
      automation.trigger,
      run.occurrenceKey,
    );
    if (event === null) throw new DomainError('What started this run no longer exists');
    return performAndLog(tx, { automation, event }, formatAmount);
  }).catch(async (error) => {
    if (error instanceof DomainError) {
      await executeCommand(services, (tx) =>
        updateRecord(tx, 'automation_run', run.id, { message: error.message }),
      );
    }
    throw error;
  });
  await presentRunNotifications(services, [notifications]);
}
