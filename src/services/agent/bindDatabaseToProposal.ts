import type { Proposal, ProposalType } from '@/api/agentApi';
import { closeProposal } from '@/database/repositories/agentRepository';
import type { Database, RecordChange, WriteTransaction } from '@/database/types';
import { DomainError } from '@/domain/errors';
import type { RecordType } from '@/domain/records/recordTypes';

import { findMessage } from './messages';

const RECORD_TYPES: Record<ProposalType, RecordType> = {
  create_transaction: 'transaction',
  create_account: 'account',
  create_budget: 'budget',
  create_task: 'task',
  complete_task: 'task',
  reschedule_task: 'task',
  create_reminder: 'reminder',
  create_note: 'note',
  create_habit: 'habit',
  check_in_habit: 'habit_check',
  create_project: 'project',
  create_automation: 'automation',
  append_diary_entry: 'diary_entry',
  start_timer: 'timer_session',
};

/** Returns the id that the proposal's card links to, or undefined if `changes` do not save it. */
function findSavedRecordId({ type, fields }: Proposal, changes: RecordChange[]) {
  const savedChanges = changes.filter(
    (change) => change.type === RECORD_TYPES[type] && change.after.deletedAt === null,
  );
  if (savedChanges.length === 0) return undefined;
  switch (type) {
    case 'complete_task':
    case 'reschedule_task':
      return fields.taskId;
    case 'check_in_habit':
      return fields.habitId;
    case 'start_timer':
      // Pausing or stopping an earlier timer is an update.
      return savedChanges.find(({ before }) => before === null)?.after.id;
    default:
      return savedChanges[0]?.after.id;
  }
}

/**
 * Returns the database for the editor of the proposal in message `messageId`. The transaction that
 * saves the record also closes the proposal, so Confirm and the editor cannot both write it.
 */
export function bindDatabaseToProposal(database: Database, messageId: number): Database {
  // An editor may save repeatedly, as autosave does.
  let hasSaved = false;

  async function closeProposalIfSaved(tx: WriteTransaction) {
    const message = await findMessage(tx.db, messageId);
    if (!message?.proposal) return;
    const recordId = findSavedRecordId(message.proposal, [...tx.changes.values()]);
    if (recordId === undefined) return;
    if (message.recordId !== null && !hasSaved) {
      throw new DomainError('This proposal has already been saved.');
    }
    await closeProposal(tx, messageId, 'edited', recordId);
    hasSaved = true;
  }

  return {
    ...database,
    runTransaction: (operation) =>
      database.runTransaction(async (tx) => {
        const result = await operation(tx);
        await closeProposalIfSaved(tx);
        return result;
      }),
  };
}
