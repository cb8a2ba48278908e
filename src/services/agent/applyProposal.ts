import type { Proposal, ProposalFields } from '@/api/agentApi';
import { getRecord } from '@/database/readRecords';
import type { WriteTransaction } from '@/database/types';
import { resolveTaskSchedule } from '@/domain/agent/resolveTaskSchedule';
import { DomainError } from '@/domain/errors';
import type { DomainEvent } from '@/domain/events';

import { createAutomation } from '../automations/automations';
import { createAccount } from '../finance/accounts';
import { createBudget } from '../finance/budgets';
import { createTransaction } from '../finance/transactions';
import { checkInHabit, createHabit } from '../planner/habits';
import { createProject } from '../planner/projects';
import { createReminder } from '../planner/reminders';
import { completeTask, createTask, updateTask } from '../planner/tasks';
import { appendDiaryEntry, createNote } from '../planner/textRecords';
import { startTimer } from '../planner/timers';

async function rescheduleTask(tx: WriteTransaction, fields: ProposalFields<'reschedule_task'>) {
  const task = await getRecord(tx.db, 'task', fields.taskId);
  return updateTask(tx, { id: task.id }, resolveTaskSchedule(task, fields, tx.today));
}

async function addCheckIn(
  tx: WriteTransaction,
  { habitId, date }: ProposalFields<'check_in_habit'>,
) {
  await checkInHabit(tx, habitId, date);
  if (tx.changes.size === 0) throw new DomainError('This habit is already done for that day');
  return { id: habitId };
}

/** Calls the form's use case. `id` is that of the record that it created or changed. */
export async function applyProposal(
  tx: WriteTransaction,
  { type, fields }: Proposal,
): Promise<{ id: string; events?: DomainEvent[] }> {
  switch (type) {
    case 'create_transaction': {
      const { transaction, events } = await createTransaction(tx, fields);
      return { id: transaction.id, events };
    }
    case 'complete_task': {
      const { task, events } = await completeTask(tx, { id: fields.taskId });
      return { id: task.id, events };
    }
    case 'create_task':
      return createTask(tx, fields);
    case 'create_reminder':
      return createReminder(tx, fields);
    case 'create_note':
      return createNote(tx, fields);
    case 'create_habit':
      return createHabit(tx, fields);
    case 'create_project':
      return createProject(tx, fields);
    case 'create_account':
      return createAccount(tx, fields);
    case 'create_budget':
      return createBudget(tx, fields);
    case 'create_automation':
      return createAutomation(tx, fields);
    case 'append_diary_entry':
      return appendDiaryEntry(tx, { ...fields, mood: null });
    case 'start_timer':
      return startTimer(tx, fields);
    case 'reschedule_task':
      return rescheduleTask(tx, fields);
    case 'check_in_habit':
      return addCheckIn(tx, fields);
  }
}
