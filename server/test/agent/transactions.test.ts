import { describe, expect, it } from 'vitest';

import { buildAccount, sendMessages } from './conversation.js';

describe('create_transaction', () => {
  it('proposes an expense that expires after 10 minutes', () => {
    expect(sendMessages('add lunch 12 euros to cash').proposal).toEqual({
      type: 'create_transaction',
      fields: {
        type: 'expense',
        amountMinor: 1200,
        accountId: 'Cash',
        toAccountId: null,
        categoryId: 'Food',
        note: 'Lunch',
        occurredAt: '2027-03-10T10:00',
      },
      expiresAt: '2027-03-10T09:10:00.000Z',
    });
  });

  it.each([
    ['got paid 2,400 into bank', { type: 'income', amountMinor: 240000, categoryId: 'Salary' }],
    ['35 refund for the shoes on my visa', { type: 'income', categoryId: 'Shopping' }],
    ['move 40 from bank to savings', { accountId: 'Bank', toAccountId: 'Savings' }],
    ['put 250 into savings from bank', { accountId: 'Bank', toAccountId: 'Savings' }],
    ['took out 100 from the bank', { type: 'transfer', toAccountId: 'Cash', note: '' }],
    ['pay off 400 on the visa from bank', { toAccountId: 'Visa', note: '' }],
    ['spent 12 yesterday, cash', { amountMinor: 1200, occurredAt: '2027-03-09T10:00' }],
    ['lunch at 1pm 12 cash', { amountMinor: 1200, occurredAt: '2027-03-10T13:00' }],
    ['dinner 40 cash on 5 march', { amountMinor: 4000, occurredAt: '2027-03-05T10:00' }],
    ['2 coffees 7 cash', { amountMinor: 700, note: '2 coffees' }],
    ['pharmacy €8,95 card', { amountMinor: 895, accountId: 'Visa' }],
    ['spent 1 200,50 on a sofa from bank', { amountMinor: 120050 }],
    ['invoice came in, 1.2k into bank', { amountMinor: 120000, categoryId: 'Freelance' }],
    ['beers twenty five euros cash', { amountMinor: 2500 }],
    ['spnet 23 on grocceries from SAVING', { accountId: 'Savings', categoryId: 'Groceries' }],
    ['twelve fifty for a burrito, cash', { amountMinor: 1250 }],
    ['book 14.99 card', { amountMinor: 1499, note: 'Book' }],
    ['birthday card 4 from cash', { type: 'expense', note: 'Birthday card' }],
    ['paid rent 900 by bank transfer', { type: 'expense', accountId: 'Bank' }],
    ['paid 25 for a kitchen timer with card', { note: 'Kitchen timer' }],
    ['taxi home 14 cash', { categoryId: 'Transport' }],
    ['taxi 14 cash under travel', { categoryId: 'Travel', note: 'Taxi' }],
  ])('parses "%s"', (text, fields) => {
    expect(sendMessages(text).proposal).toMatchObject({ type: 'create_transaction', fields });
  });

  it.each([
    ['JPY', 12],
    ['USD', 1200],
    ['KWD', 12000],
  ])('uses the exponent of %s', (currency, amountMinor) => {
    const accounts = [buildAccount('Main', { currency })];
    expect(sendMessages('lunch 12', { accounts }).proposal.fields.amountMinor).toBe(amountMinor);
  });

  it('reads "2.400" as thousands in a German locale', () => {
    expect(sendMessages('rent 2.400 bank', { locale: 'de-DE' }).proposal.fields.amountMinor).toBe(
      240000,
    );
  });

  it.each(['Everyday', 'Trading 212', 'Crédit Agricole'])('matches an account named %s', (name) => {
    const accounts = [buildAccount('Main'), buildAccount(name)];
    expect(sendMessages(`lunch 12 from ${name}`, { accounts }).proposal.fields).toMatchObject({
      accountId: name,
      amountMinor: 1200,
    });
  });

  it.each([
    ['add lunch 12 euros', 'Which account'],
    ['add lunch to cash', 'How much'],
    ['add 50 to savings', 'expense, income or a transfer'],
    ['lunch 12 and coffee 4 cash', 'How much'],
    ['lunch 0 cash', 'above zero'],
    ['lunch 12.345 cash', 'at most 2 decimals'],
    ['lunch 1234567890123 cash', 'at most 12 digits'],
    ['lunch $12 cash', 'can’t convert USD'],
    ['move 40 from bank to bank', 'needs another account'],
    ['lunch 12 cash on 30 february', '“on 30 february”'],
  ])('asks about "%s"', (text, reply) => {
    expect(sendMessages(text).reply).toContain(reply);
  });

  it('does not replace an unknown account with the only account', () => {
    expect(
      sendMessages('add lunch 12 to revolut', { accounts: [buildAccount('Main')] }).suggestions,
    ).toEqual(['Main']);
  });

  it.each(['my acme account', 'my acme card'])('selects no account for "%s"', (name) => {
    const accounts = [buildAccount('Joint account'), buildAccount('Travel card', { type: 'card' })];
    expect(sendMessages(`lunch 12 from ${name}`, { accounts }).reply).toContain('Which account');
  });

  it('suggests only the accounts that an ambiguous name matches', () => {
    const accounts = ['Main', 'Alpine joint', 'Alpine personal'].map((name) => buildAccount(name));
    expect(sendMessages('lunch 12 from alpine', { accounts }).suggestions).toEqual([
      'Alpine joint',
      'Alpine personal',
    ]);
  });

  it('offers to create an account when there is none', () => {
    expect(sendMessages('add lunch 12 to cash', { accounts: [] }).suggestions).toContain(
      'Create a cash account',
    );
  });
});
