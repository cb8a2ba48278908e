import { getBudgetWindow } from './budgetWindow';

describe('getBudgetWindow', () => {
  it.each([
    ['monthly', '2027-01-25', '2027-03-10', '2027-02-25', '2027-03-25'],
    ['monthly', '2027-01-25', '2027-03-25', '2027-03-25', '2027-04-25'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-02-28', '2027-03-31'],
    ['monthly', '2027-01-31', '2027-04-29', '2027-03-31', '2027-04-30'],
    ['weekly', '2027-03-03', '2027-03-16', '2027-03-10', '2027-03-17'],
    ['yearly', '2024-02-29', '2027-03-01', '2027-02-28', '2028-02-29'],
    ['yearly', '2026-04-06', '2027-04-05', '2026-04-06', '2027-04-06'],
  ])('of a %s budget from %s on %s is %s to %s', (period, startDate, date, from, to) => {
    expect(getBudgetWindow({ period, startDate }, date)).toEqual({ from, to });
  });
});
