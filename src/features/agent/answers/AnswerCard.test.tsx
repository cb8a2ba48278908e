import { screen } from '@testing-library/react-native';

import { createBudget } from '@/services/finance/budgets';
import { checkInHabit } from '@/services/planner/habits';
import { createAgentContext } from '@dev/testing/agentContext';
import { openTab, pressButton, renderApp } from '@dev/testing/renderApp';

const MARCH = { from: '2027-03-01', to: '2027-04-01' };

let context;

beforeEach(async () => {
  context = await createAgentContext();
  const categoryId = context.food.id;
  await context.execute(createBudget, {
    categoryId,
    amountMinor: 40_000,
    currency: 'EUR',
    period: 'monthly',
  });
  await context.seedRecord('transaction', {
    type: 'expense',
    amountMinor: 34_000,
    accountId: context.bank.id,
    categoryId,
    note: 'Party',
    occurredAt: '2027-03-10T12:00',
  });
});

async function renderAnswer(query) {
  await context.receiveResponse({ reply: 'Here it is.', query });
  await renderApp(context);
  await openTab('AI Center');
}

function renderFoodSpending(range) {
  return renderAnswer({ type: 'spending', range, categoryId: context.food.id, accountId: null });
}

describe('AnswerCard', () => {
  it('totals balances per currency', async () => {
    await context.seedRecord('account', {
      name: 'London',
      currency: 'GBP',
      openingBalanceMinor: 500,
    });

    await renderAnswer({ type: 'balance', accountId: null });

    expect(await screen.findByText('In total you have €160.00 and £5.00.')).toBeOnTheScreen();
  });

  it('compares spending with the budget of the same period', async () => {
    await renderFoodSpending(MARCH);

    expect(await screen.findByText('You’ve spent €340.00 of €400.00.')).toBeOnTheScreen();
  });

  it('omits the budget for another period, and opens the transactions', async () => {
    await renderFoodSpending({ from: '2027-03-08', to: '2027-03-15' });

    await pressButton(/^You’ve spent €340\.00\./);

    expect(await screen.findByText('Party')).toBeOnTheScreen();
  });

  it('shows what is left of a budget', async () => {
    await renderAnswer({ type: 'budget', categoryId: context.food.id });

    expect(await screen.findByText('Food: €60.00 left')).toBeOnTheScreen();
  });

  it('opens a task from the agenda', async () => {
    await renderAnswer({ type: 'agenda', range: MARCH });

    await pressButton('Tax forms, Tomorrow · 14:00');

    expect(await screen.findByDisplayValue('Tax forms')).toBeOnTheScreen();
  });

  it('says when nothing is planned', async () => {
    await renderAnswer({ type: 'agenda', range: { from: '2027-05-01', to: '2027-06-01' } });

    expect(await screen.findByText('May: nothing planned.')).toBeOnTheScreen();
  });

  it('shows the streak of a habit', async () => {
    await context.execute(checkInHabit, context.habit.id);

    await renderAnswer({ type: 'streak', habitId: context.habit.id });

    expect(await screen.findByLabelText('Morning run, Done today, 1 day')).toBeOnTheScreen();
  });
});
