import {
  countSuccessfulRuns,
  listAutomations,
  listRuns,
} from '@/database/repositories/automationRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listTasksDoneSince } from '@/database/repositories/taskRepository';
import { listTransactions } from '@/database/repositories/transactionRepository';
import type { DatabaseHandle } from '@/database/types';
import type { Automation, Condition, TriggerType } from '@/domain/automations/automation';
import { matchesConditions, referencesDeletedCategory } from '@/domain/automations/conditions';
import {
  createScheduleEvent,
  createTaskEvent,
  createTransactionEvent,
  type TriggerEvent,
} from '@/domain/automations/triggerEvent';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { addDays, type LocalDate, type LocalDateTime } from '@/domain/time/localTime';

import { DELETED_CATEGORY_MESSAGE } from './automations';
import { listUpcomingRunTimes } from './scheduleOccurrences';
import { listMissedHabitEvents, type EventContext } from './triggerEvents';

export const PREVIEW_DAY_COUNT = 30;

export async function listAutomationSummaries(db: DatabaseHandle, now: LocalDateTime) {
  const tree = await getCategoryTree(db);
  const summaries = (await listAutomations(db)).map(async (automation) => {
    const { id, enabled, conditions } = automation;
    const [lastRun] = await listRuns(db, { automationId: id, limit: 1 });
    const hasFailed = lastRun?.status === 'failed' && !lastRun.hasSucceeded;
    const failure = hasFailed ? `Failed: ${lastRun.message}` : null;
    const isFlagged = conditions.some((condition) => referencesDeletedCategory(condition, tree));
    const runTimes = enabled ? await listUpcomingRunTimes(db, automation, now) : [];
    return {
      automation,
      lastRun,
      runCount: await countSuccessfulRuns(db, id),
      nextRunAt: runTimes.find((dueAt) =>
        matchesConditions(conditions, createScheduleEvent(dueAt), tree),
      ),
      problem: isFlagged ? DELETED_CATEGORY_MESSAGE : failure,
    };
  });
  return Promise.all(summaries);
}

export type AutomationSummary = Awaited<ReturnType<typeof listAutomationSummaries>>[number];

/** Returns the next three runs that a schedule would have if it were saved at `now`. */
export async function previewNextRuns(
  db: DatabaseHandle,
  { conditions, ...automation }: Pick<Automation, 'id' | 'trigger' | 'conditions'>,
  now: LocalDateTime,
) {
  const tree = await getCategoryTree(db);
  const runTimes = await listUpcomingRunTimes(db, { ...automation, activeFrom: now }, now);
  return runTimes.slice(0, 3).map((dueAt) => ({
    dueAt,
    isSkipped: !matchesConditions(conditions, createScheduleEvent(dueAt), tree),
  }));
}

async function listRecentEvents(
  { db, formatAmount }: EventContext,
  triggerType: Exclude<TriggerType, 'schedule'>,
  today: LocalDate,
): Promise<TriggerEvent[]> {
  const from = addDays(today, -PREVIEW_DAY_COUNT);
  if (triggerType === 'habit_missed')
    return (await listMissedHabitEvents(db, { from, to: today })).reverse();
  if (triggerType === 'task_completed') {
    return (await listTasksDoneSince(db, from)).map((task) =>
      createTaskEvent(task, task.projectName),
    );
  }
  const transactions = await listTransactions(db, { range: { from, to: addDays(today, 1) } }, -1);
  return transactions
    .filter(({ automationRunId }) => automationRunId === null)
    .map((transaction) =>
      createTransactionEvent(transaction, {
        currency: transaction.currency,
        amount: formatAmount(transaction.amountMinor, transaction.currency),
        account: transaction.accountName ?? '',
        category: transaction.category?.name ?? UNCATEGORIZED_LABEL,
      }),
    );
}

/** Returns the events of the last PREVIEW_DAY_COUNT days that `conditions` match, latest first. */
export async function listRecentMatches(
  context: EventContext,
  {
    triggerType,
    conditions,
  }: { triggerType: Exclude<TriggerType, 'schedule'>; conditions: Condition[] },
  today: LocalDate,
): Promise<TriggerEvent[]> {
  const tree = await getCategoryTree(context.db);
  const events = await listRecentEvents(context, triggerType, today);
  return events.filter((event) => matchesConditions(conditions, event, tree));
}
