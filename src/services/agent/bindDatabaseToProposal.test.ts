import { listRecords } from '@/database/readRecords';
import { updateRecord } from '@/database/write/writeRecords';
import { createAgentContext } from '@dev/testing/agentContext';

import { applyProposal } from './applyProposal';
import { bindDatabaseToProposal } from './bindDatabaseToProposal';
import { findMessage } from './messages';
import { confirmProposal } from './proposals';
import { createProject } from '../planner/projects';
import { startTimer } from '../planner/timers';

async function openEditor(type) {
  const context = await createAgentContext();
  const message = await context.receiveProposal(type);
  const { runTransaction } = bindDatabaseToProposal(context.database, message.id);
  return {
    ...context,
    runTransaction,
    saveRecord: () => runTransaction((tx) => applyProposal(tx, message.proposal)),
    confirmMessage: () => context.execute(confirmProposal, message.id),
    readMessage: () => findMessage(context.db, message.id),
  };
}

describe('bindDatabaseToProposal', () => {
  it.each([
    'create_transaction',
    'create_account',
    'create_budget',
    'create_task',
    'complete_task',
    'reschedule_task',
    'create_reminder',
    'create_note',
    'create_habit',
    'check_in_habit',
    'create_project',
    'create_automation',
    'append_diary_entry',
    'start_timer',
  ])('closes %s and links its record when the editor saves', async (type) => {
    const { saveRecord, readMessage } = await openEditor(type);

    const { result } = await saveRecord();

    expect(await readMessage()).toMatchObject({ proposalStatus: 'edited', recordId: result.id });
  });

  it('keeps the proposal pending after a write of another record type', async () => {
    const { runTransaction, readMessage } = await openEditor('create_task');

    await runTransaction((tx) => createProject(tx, { name: 'Garden' }));

    expect(await readMessage()).toMatchObject({ proposalStatus: 'pending' });
  });

  it('keeps start_timer pending after an earlier timer is stopped', async () => {
    const { execute, runTransaction, readMessage } = await openEditor('start_timer');
    const { id } = await execute(startTimer, { mode: 'countdown', durationSec: 60, taskId: null });

    await runTransaction((tx) => updateRecord(tx, 'timer_session', id, { endedAt: tx.now }));

    expect(await readMessage()).toMatchObject({ proposalStatus: 'pending' });
  });

  it('makes Confirm write nothing after the editor has saved', async () => {
    const { db, saveRecord, confirmMessage } = await openEditor('create_transaction');

    await Promise.all([saveRecord(), confirmMessage()]);

    expect(await listRecords(db, 'transaction')).toHaveLength(1);
  });

  it('rolls back a save after Confirm', async () => {
    const { db, saveRecord, confirmMessage } = await openEditor('create_transaction');
    await confirmMessage();

    await expect(saveRecord()).rejects.toThrow('already been saved');

    expect(await listRecords(db, 'transaction')).toHaveLength(1);
  });

  it('accepts further saves from the editor that closed the proposal', async () => {
    const { db, saveRecord, runTransaction } = await openEditor('create_note');
    const { result } = await saveRecord();

    await runTransaction((tx) => updateRecord(tx, 'note', result.id, { body: '4418' }));

    expect(await listRecords(db, 'note')).toMatchObject([{ body: '4418' }]);
  });
});
