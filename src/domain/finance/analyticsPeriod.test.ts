import { listChartMonths, shiftRange } from './analyticsPeriod';

describe('shiftRange', () => {
  it.each([
    ['a week', '2027-03-01', '2027-03-08', '2027-02-22'],
    ['a month', '2027-03-01', '2027-04-01', '2027-02-01'],
    ['a quarter', '2027-04-01', '2027-07-01', '2027-01-01'],
    ['a leap year', '2028-01-01', '2029-01-01', '2027-01-01'],
    ['ten days', '2027-03-05', '2027-03-15', '2027-02-23'],
  ])('returns the period before %s', (_, from, to, expectedFrom) => {
    expect(shiftRange({ from, to }, -1)).toEqual({ from: expectedFrom, to: from });
  });
});

describe('listChartMonths', () => {
  it.each([
    ['2027-03-29', '2027-04-05', 6, '2026-11-01'],
    ['2027-01-01', '2028-01-01', 12, '2027-01-01'],
    ['2020-01-01', '2028-01-01', 24, '2026-01-01'],
  ])('from %s to %s returns %i months from %s', (from, to, monthCount, firstMonth) => {
    const months = listChartMonths({ from, to });

    expect([months.length, months[0].from]).toEqual([monthCount, firstMonth]);
  });
});
