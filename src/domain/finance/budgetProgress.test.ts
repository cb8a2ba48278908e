import { getBudgetPercent, getBudgetState } from './budgetProgress';

describe('getBudgetState and getBudgetPercent', () => {
  it.each([
    [-500, 'normal', 0],
    [7999, 'normal', 79],
    [8000, 'amber', 80],
    [10_000, 'amber', 100],
    [10_001, 'red', 101],
  ])('describe %i of 10000 as %s at %i percent', (spentMinor, state, percent) => {
    const usage = { spentMinor, amountMinor: 10_000 };

    expect([getBudgetState(usage), getBudgetPercent(usage)]).toEqual([state, percent]);
  });
});
