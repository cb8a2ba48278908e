import { getRecord, listRecords } from '@/database/readRecords';
import { findMessage } from '@/services/agent/messages';
import { confirmProposal } from '@/services/agent/proposals';
import { seedAgentRecords, sendAgentMessage } from '@dev/testing/agentContext';

import { createSignedInDevices } from './support/devices';

let device;

beforeEach(async () => {
  [device] = await createSignedInDevices(1);
  await seedAgentRecords(device);
});

describe('the agent on the real server', () => {
  it.each([
    ['add lunch 12 euros to cash', 'transaction', { type: 'expense', amountMinor: 1200 }],
    ['got paid 2,400 into bank', 'transaction', { type: 'income', amountMinor: 240_000 }],
    ['move 40 from bank to cash', 'transaction', { type: 'transfer', amountMinor: 4000 }],
    ['pay rent on the 1st of every month', 'task', { dueAt: '2027-04-01T00:00' }],
    ['remind me to call mum at 6 tomorrow', 'reminder', { fireAt: '2027-03-18T18:00' }],
    ['note: the bike lock code is 4417', 'note', { body: expect.stringContaining('4417') }],
    ['read every weekday at 9pm as a habit', 'habit', { reminderTime: '21:00' }],
    ['create a project called Garden', 'project', { name: 'Garden' }],
    ['add a savings account called Holiday', 'account', { name: 'Holiday', type: 'savings' }],
    ['budget 300 a month for food', 'budget', { amountMinor: 30_000, period: 'monthly' }],
    ['every month on the 1st add 2000 salary to bank', 'automation', { enabled: true }],
    ['diary: ran by the canal', 'diary_entry', { text: expect.stringContaining('canal') }],
    ['start a 25 minute timer', 'timer_session', { durationSec: 1500 }],
    ['I finished the tax forms', 'task', { title: 'Tax forms', status: 'done' }],
    ['move tax forms to Friday', 'task', { title: 'Tax forms', dueAt: '2027-03-19T14:00' }],
    ['check in morning run', 'habit', { name: 'Morning run' }],
  ])('turns "%s" into a valid proposal that links a %s', async (text, type, expectedFields) => {
    const message = await sendAgentMessage(device, text);
    expect(message).toMatchObject({ text: '', proposalStatus: 'pending' });

    await device.execute(confirmProposal, message.id);

    const { recordId } = await findMessage(device.db, message.id);
    expect(await getRecord(device.db, type, recordId)).toMatchObject(expectedFields);
  });

  it.each([
    ['What’s my balance?', 'balance'],
    ['How much did I spend this month?', 'spending'],
    ['How is my food budget?', 'budget'],
    ['What’s on tomorrow?', 'agenda'],
    ['What are my streaks?', 'streak'],
  ])('turns "%s" into a %s query', async (text, type) => {
    expect(await sendAgentMessage(device, text)).toMatchObject({ query: { type } });
  });

  it.each([
    [['no, make it 15'], [1500]],
    [['no, that is wrong', 'make it 15'], [1500]],
    [['yes', 'cancel'], []],
    [['What’s my balance?', 'no, make it 15'], [1500]],
    [
      ['spent 30 on dinner', 'Bank'],
      [1200, 3000],
    ],
    [['cancel'], []],
  ])('after the follow-ups %j leaves the amounts %j to confirm', async (texts, expected) => {
    const messages = [];
    for (const text of ['add lunch 12 euros to cash', ...texts]) {
      messages.push(await sendAgentMessage(device, text));
    }

    for (const { id } of messages) await device.execute(confirmProposal, id);

    const transactions = await listRecords(device.db, 'transaction');
    expect(transactions.map(({ amountMinor }) => amountMinor).sort()).toEqual(expected);
  });
});
