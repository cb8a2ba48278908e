import { describe, expect, it } from 'vitest';

import { sendMessages } from './conversation.js';

describe('queries', () => {
  it.each([
    ['cash balance', { type: 'balance', accountId: 'Cash' }],
    ['how much money have I got left', { type: 'balance', accountId: null }],
    ['how much did I spend on food last month?', { type: 'spending', categoryId: 'Food' }],
    ['how much did i spnd with visa', { type: 'spending', accountId: 'Visa' }],
    ['where did my money go last week', { type: 'spending', categoryId: null }],
    ['how’s my savings account doing', { type: 'balance', accountId: 'Savings' }],
    ['what did groceries cost last month', { type: 'spending', categoryId: 'Groceries' }],
    ['who am I seeing friday', { type: 'agenda', range: { from: '2027-03-12' } }],
    ['remind me about my planner', { type: 'agenda' }],
    ['am I over budget on food?', { type: 'budget', categoryId: 'Food' }],
    ['how are my budgets going', { type: 'budget', categoryId: null }],
    ['what’s on tomorrow?', { type: 'agenda', range: { from: '2027-03-11', to: '2027-03-12' } }],
    ['how long is my meditation streak', { type: 'streak', habitId: 'Meditate' }],
  ])('parses "%s"', (text, query) => {
    expect(sendMessages(text).query).toMatchObject(query);
  });

  it.each([
    ['', '2027-03-01', '2027-04-01'],
    ['last month', '2027-02-01', '2027-03-01'],
    ['this week', '2027-03-08', '2027-03-15'],
    ['last weekend', '2027-03-06', '2027-03-08'],
    ['in the last 7 days', '2027-03-04', '2027-03-11'],
    ['in december', '2026-12-01', '2027-01-01'],
    ['in 2026', '2026-01-01', '2027-01-01'],
    ['since monday', '2027-03-08', '2027-03-11'],
    ['between 1 march and 5 march', '2027-03-01', '2027-03-06'],
  ])('reads the period "%s"', (period, from, to) => {
    expect(sendMessages(`total spent ${period}`).query.range).toEqual({ from, to });
  });

  it('starts the week on weekStart', () => {
    expect(sendMessages('spending this week', { weekStart: 0 }).query.range.from).toBe(
      '2027-03-07',
    );
  });

  it('says when a subject matches no category', () => {
    expect(sendMessages('how much did I spend on llamas').reply).toContain('no category');
  });
});
