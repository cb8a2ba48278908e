import { describe, expect, it } from 'vitest';

import { sendMessages } from './conversation.js';

const EXPENSE = 'add lunch 12 euros to cash';
const REMINDER = 'remind me to call mum at 6 tomorrow';

describe('questions', () => {
  it.each([
    [['got paid 2,400', 'Bank'], { type: 'income', accountId: 'Bank' }],
    [['add 50 to savings', 'Transfer', 'Bank'], { accountId: 'Bank', toAccountId: 'Savings' }],
    [['nudge me', 'call mum', 'friday', '6'], { title: 'Call mum', fireAt: '2027-03-12T18:00' }],
    [['new budget', 'Food', '200', 'weekly'], { amountMinor: 20000, period: 'weekly' }],
    [['gym 3 times a week as a habit', 'Mon, Wed and Fri'], { weekdays: [1, 3, 5] }],
    [['netflix 12 monthly from visa', 'The 15th'], { trigger: { dayOfMonth: 15 } }],
    [['I finished the call', 'Call the bank'], { taskId: 'Call the bank' }],
    [['remind me to bake on 30 feb at 9', '3 april'], { fireAt: '2027-04-03T09:00' }],
    [['task: howl every full moon', 'Leave that out'], { title: 'Howl', repeatRule: null }],
  ])('completes %j', (texts, fields) => {
    expect(sendMessages(texts).proposal.fields).toMatchObject(fields);
  });

  it('asks again after an answer that names no account', () => {
    expect(sendMessages(['add lunch 12', 'revolut']).reply).toContain('Which account');
  });

  it('answers a query in place of the pending question', () => {
    expect(sendMessages(['add lunch 12', 'cash balance']).query.type).toBe('balance');
  });
});

describe('corrections', () => {
  it.each([
    [EXPENSE, 'no, make it 15', { amountMinor: 1500, accountId: 'Cash', note: 'Lunch' }],
    [EXPENSE, '15 not 12', { amountMinor: 1500 }],
    [EXPENSE, 'not cash, visa', { accountId: 'Visa' }],
    [EXPENSE, 'it was yesterday', { occurredAt: '2027-03-09T10:00' }],
    [EXPENSE, 'change the category to travel', { categoryId: 'Travel' }],
    [REMINDER, 'make it 7', { fireAt: '2027-03-11T19:00' }],
    [REMINDER, 'I meant am', { fireAt: '2027-03-11T06:00' }],
    [REMINDER, 'no, friday', { fireAt: '2027-03-12T18:00' }],
    [REMINDER, 'no, call dad', { title: 'Call dad', fireAt: '2027-03-11T18:00' }],
    [REMINDER, 'call it Birthday call', { title: 'Birthday call' }],
  ])('amends "%s" with "%s"', (request, correction, fields) => {
    expect(sendMessages([request, correction])).toMatchObject({
      proposal: { fields },
      isCorrection: true,
    });
  });

  it('treats a second expense as a new request', () => {
    expect(sendMessages([EXPENSE, 'groceries 40 visa']).isCorrection).toBe(false);
  });

  it('withdraws the proposal when a correction raises a question', () => {
    expect(sendMessages([EXPENSE, 'make it 0']).isCancellation).toBe(true);
  });

  it.each(['cancel', 'nah, forget it', 'don’t add that expense'])(
    'drops the draft on "%s"',
    (text) => {
      expect(sendMessages([EXPENSE, text])).toEqual({
        reply: 'Okay, cancelled. Nothing was saved.',
        isCancellation: true,
      });
    },
  );
});

describe('refusals', () => {
  it.each([
    'don’t transfer 40',
    'I didn’t spend 12 on lunch',
    'I haven’t finished the tax forms',
    'no need to remind me about rent',
    'should I transfer 40 from bank to savings',
    'I might move 40 from bank to savings',
    'delete my reminders',
    'pause the pomodoro',
    'Sam owes me 20 euros',
    '73 euros in yen',
    'get me a taxi to the harbour tomorrow at 5',
    'spent 30 minutes on the report',
    '🙂',
  ])('starts no draft for "%s"', (text) => {
    expect(sendMessages(text)).not.toHaveProperty('draft');
  });

  it('suggests saving unknown text as a task or a note', () => {
    const { suggestions } = sendMessages('purple monkey dishwasher');
    expect(suggestions.map((text) => sendMessages(text).proposal)).toMatchObject([
      { type: 'create_task', fields: { title: 'Purple monkey dishwasher' } },
      { type: 'create_note', fields: { body: 'purple monkey dishwasher' } },
    ]);
  });

  it('asks again when the account of the draft no longer exists', () => {
    const { draft } = sendMessages(EXPENSE);
    draft.slots.accountId = 'deleted';
    expect(sendMessages('make it 15', { draft }).reply).toContain('Which account');
  });
});
