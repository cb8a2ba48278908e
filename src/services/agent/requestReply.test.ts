import { updateRecord } from '@/database/write/writeRecords';
import { createAgentContext, sendAgentMessage } from '@dev/testing/agentContext';

import { clearChat, findMessage, listMessages } from './messages';
import { cancelProposal, confirmProposal } from './proposals';

const QUESTION = { reply: 'Which account?', draft: { intent: 'create_transaction', step: 1 } };
const BALANCE = { reply: 'Your balance', query: { type: 'balance', accountId: null } };

let context;

beforeEach(async () => {
  context = await createAgentContext();
});

async function readNextRequestContext() {
  await sendAgentMessage(context, 'Next');
  return context.requests.at(-1).context;
}

const readEchoedDraft = async () => (await readNextRequestContext()).draft;
const readStatus = async ({ id }) => (await findMessage(context.db, id)).proposalStatus;

describe('requestReply', () => {
  it('sends the names of active records, and no amounts or long text', async () => {
    const { cash, bank, food, project, habit, task } = context;
    await context.execute(updateRecord, 'account', cash.id, { archived: true });
    await context.seedRecord('project', { name: 'Old site', status: 'archived' });
    await context.seedRecord('task', { title: 'Dentist', status: 'done' });

    expect(await readNextRequestContext()).toEqual({
      now: '2027-03-17T10:20',
      locale: 'en-IE',
      defaultCurrency: 'EUR',
      weekStart: 1,
      accounts: [{ id: bank.id, name: 'Bank', type: 'bank', currency: 'EUR' }],
      categories: [{ id: food.id, name: 'Food', kind: 'expense', parentId: null }],
      projects: [{ id: project.id, name: 'Website launch' }],
      habits: [{ id: habit.id, name: 'Morning run' }],
      openTasks: [{ id: task.id, title: 'Tax forms' }],
    });
  });

  it('echoes the draft of a question in the next request only', async () => {
    await context.receiveResponse(QUESTION);

    expect(await readEchoedDraft()).toEqual(QUESTION.draft);
    expect(await readEchoedDraft()).toBeUndefined();
  });

  it('echoes the draft of a pending proposal after an unrelated query', async () => {
    await context.receiveProposal('create_note');
    await context.receiveResponse(BALANCE);

    expect(await readEchoedDraft()).toEqual({ intent: 'create_note' });
  });

  it.each([confirmProposal, cancelProposal])('echoes no draft after %p', async (useCase) => {
    await context.execute(useCase, (await context.receiveProposal('create_note')).id);

    expect(await readEchoedDraft()).toBeUndefined();
  });

  it('echoes no draft after ten minutes', async () => {
    await context.receiveProposal('create_note');
    context.adapters.clock.advanceTime(600_000);

    expect(await readEchoedDraft()).toBeUndefined();
  });

  it.each([
    [true, 'cancelled'],
    [false, 'pending'],
  ])('with isCorrection %s leaves the earlier proposal %s', async (isCorrection, expected) => {
    const message = await context.receiveProposal('create_note');

    await context.receiveProposal('create_note', { isCorrection });

    expect(await readStatus(message)).toBe(expected);
  });

  it('cancels only the latest proposal on isCancellation', async () => {
    const messages = [
      await context.receiveProposal('create_note'),
      await context.receiveProposal('create_task'),
    ];

    await context.receiveResponse({ reply: 'Cancelled.', isCancellation: true });

    expect(await Promise.all(messages.map(readStatus))).toEqual(['pending', 'cancelled']);
  });

  it.each([
    ['start_timer', 'A countdown lasts at most 24 hours'],
    ['book_flight', 'newer version'],
  ])('stores an invalid %s proposal as a reply with the reason', async (type, reason) => {
    const message = await context.receiveProposal(type, { fields: { durationSec: 90_000 } });

    expect(message).toMatchObject({ proposal: null, text: expect.stringContaining(reason) });
  });

  it('discards a response that arrives after the chat was cleared', async () => {
    context.api.agent.sendMessage = () => context.execute(clearChat).then(() => QUESTION);

    await sendAgentMessage(context, 'Add lunch');

    expect(await listMessages(context.db, 10)).toEqual([]);
  });
});
