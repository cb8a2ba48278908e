import { listRecords } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { insertGeneratedRecord } from '@/database/write/writeRecords';
import type { Action, Automation } from '@/domain/automations/automation';
import { getRunId, type RunOutput } from '@/domain/automations/automationRun';
import { describeAction } from '@/domain/automations/describeAutomation';
import { fillActionText } from '@/domain/automations/fillActionText';
import type { TriggerEvent } from '@/domain/automations/triggerEvent';
import { deriveId } from '@/domain/ids';
import type { AmountFormatter } from '@/domain/money/formatAmount';
import { getAllDaySchedule } from '@/domain/planner/task';
import { addDays, getDatePart } from '@/domain/time/localTime';

import { validateTransaction } from '../finance/transactions';

async function buildOutput(
  tx: WriteTransaction,
  action: Action,
  { dueAt }: TriggerEvent,
  automationRunId: string,
) {
  switch (action.type) {
    case 'create_transaction': {
      const input = { ...action, type: action.transactionType, occurredAt: dueAt, automationRunId };
      return { type: 'transaction', input: await validateTransaction(tx.db, input) } as const;
    }
    case 'create_task': {
      const { dueInDays } = action;
      const schedule =
        dueInDays !== null && getAllDaySchedule(addDays(getDatePart(dueAt), dueInDays));
      return { type: 'task', input: { ...action, ...schedule } } as const;
    }
    case 'create_note':
      return { type: 'note', input: action } as const;
    case 'send_notification':
      return null;
  }
}

/** Writes the outputs as generated records, which raise no events: that is the depth limit of 1. */
export async function performActions(
  tx: WriteTransaction,
  automation: Automation,
  event: TriggerEvent,
  formatAmount: AmountFormatter,
): Promise<{ outputs: RunOutput[]; message: string }> {
  const actions = automation.actions.map((action) =>
    fillActionText(action, event, automation.name),
  );
  const runId = getRunId({
    automationId: automation.id,
    occurrenceKey: event.occurrenceKey,
    status: 'success',
  });
  const outputs: RunOutput[] = [];
  for (const [actionIndex, action] of actions.entries()) {
    const output = await buildOutput(tx, action, event, runId);
    if (output === null) continue;
    const id = deriveId('automation_output', automation.id, event.occurrenceKey, actionIndex);
    await insertGeneratedRecord(tx, output.type, output.input, id);
    outputs.push({ type: output.type, id });
  }
  const context = { accounts: await listRecords(tx.db, 'account'), formatAmount };
  return {
    outputs,
    message: actions.map((action) => describeAction(action, context, 'past')).join('\n'),
  };
}
