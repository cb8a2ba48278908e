import { getRecord, listRecords } from '@/database/readRecords';
import { deleteRecord, updateRecord } from '@/database/write/writeRecords';
import { createAgentContext } from '@dev/testing/agentContext';

import { findMessage } from './messages';
import { cancelProposal, confirmProposal } from './proposals';

let context;

beforeEach(async () => {
  context = await createAgentContext();
});

const confirmMessage = ({ id }) => context.execute(confirmProposal, id);
const listTransactions = () => listRecords(context.db, 'transaction');

describe('confirmProposal', () => {
  it.each([
    ['create_transaction', 'transaction', { amountMinor: 1200, note: 'Lunch' }],
    ['create_task', 'task', { title: 'Pay rent', priority: 3, seriesId: expect.any(String) }],
    ['create_reminder', 'reminder', { fireAt: '2027-03-18T18:00' }],
    ['create_note', 'note', { body: 'The code is 4417' }],
    ['create_habit', 'habit', { name: 'Read', reminderTime: '21:00' }],
    ['create_project', 'project', { name: 'Garden' }],
    ['create_account', 'account', { name: 'Holiday', openingBalanceMinor: 900 }],
    ['create_budget', 'budget', { amountMinor: 30_000 }],
    ['create_automation', 'automation', { name: 'Canteen', enabled: true }],
    ['append_diary_entry', 'diary_entry', { text: 'Ran along the canal' }],
    ['start_timer', 'timer_session', { durationSec: 1200, endedAt: null }],
    ['complete_task', 'task', { title: 'Tax forms', status: 'done' }],
    ['reschedule_task', 'task', { title: 'Tax forms', dueAt: '2027-03-19T14:00' }],
  ])('applies %s and links its %s', async (type, recordType, expectedFields) => {
    const message = await context.receiveProposal(type);

    await confirmMessage(message);

    const { recordId } = await findMessage(context.db, message.id);
    expect(await getRecord(context.db, recordType, recordId)).toMatchObject(expectedFields);
  });

  it('adds a check-in, and rejects another once the target is reached', async () => {
    await confirmMessage(await context.receiveProposal('check_in_habit'));

    const result = confirmMessage(await context.receiveProposal('check_in_habit'));

    await expect(result).rejects.toThrow('already done');
    expect(await listRecords(context.db, 'habit_check')).toHaveLength(1);
  });

  it('writes one record for two concurrent calls', async () => {
    const message = await context.receiveProposal('create_transaction');

    await Promise.all([confirmMessage(message), confirmMessage(message)]);

    expect(await listTransactions()).toHaveLength(1);
  });

  it('writes nothing after cancelProposal', async () => {
    const message = await context.receiveProposal('create_transaction');

    await Promise.all([context.execute(cancelProposal, message.id), confirmMessage(message)]);

    expect(await listTransactions()).toEqual([]);
  });

  it.each([
    ['create_transaction', 'transaction_created'],
    ['complete_task', 'task_completed'],
  ])('passes the event of %s to the event bus', async (type, eventType) => {
    const listener = jest.fn();
    context.eventBus.subscribe(listener);

    await confirmMessage(await context.receiveProposal(type));

    expect(listener.mock.calls).toMatchObject([[{ type: eventType }]]);
  });

  it('accepts a proposal for ten minutes although its expiresAt has passed', async () => {
    const message = await context.receiveProposal('create_transaction');
    context.adapters.clock.advanceTime(599_999);

    await confirmMessage(message);

    expect(await listTransactions()).toHaveLength(1);
  });

  it.each([600_000, -3_600_000])('rejects after the clock moves by %i ms', async (offsetMs) => {
    const message = await context.receiveProposal('create_transaction');
    context.adapters.clock.advanceTime(offsetMs);

    await expect(confirmMessage(message)).rejects.toThrow('expired');
  });

  it.each([
    ['create_task', 'project'],
    ['create_automation', 'project'],
    ['start_timer', 'task'],
    ['check_in_habit', 'habit'],
  ])('rejects %s after its %s is deleted', async (type, recordType) => {
    const message = await context.receiveProposal(type);
    await context.execute(deleteRecord, recordType, context[recordType].id);

    await expect(confirmMessage(message)).rejects.toThrow(`This ${recordType} has been deleted`);
  });

  it('rejects moving a task that is no longer open', async () => {
    const message = await context.receiveProposal('reschedule_task');
    await context.execute(updateRecord, 'task', context.task.id, { status: 'done' });

    await expect(confirmMessage(message)).rejects.toThrow('This task is already done');
  });
});
