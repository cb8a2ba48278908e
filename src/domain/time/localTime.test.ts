import {
  addDays,
  addMonths,
  getMonthGridRange,
  getNextHour,
  toInstant,
  toLocalDateTime,
} from './localTime';

describe('addDays', () => {
  it.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-03-27', '2027-03-29'],
    ['2028-02-28', '2028-03-01'],
  ])('adds two days to %s across a DST change or leap day', (date, expectedDate) => {
    expect(addDays(date, 2)).toBe(expectedDate);
  });
});

describe('addMonths', () => {
  it('clamps day 31 to the end of February', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('getMonthGridRange', () => {
  it('extends March 2027 to whole weeks that start on Sunday', () => {
    expect(getMonthGridRange('2027-03-17', 0)).toEqual({ from: '2027-02-28', to: '2027-04-04' });
  });
});

describe('getNextHour', () => {
  it('returns the next midnight for 23:20', () => {
    expect(getNextHour('2027-03-17T23:20')).toBe('2027-03-18T00:00');
  });
});

describe('toLocalDateTime', () => {
  it.each(['2027-01-15T08:00', '2027-07-15T08:00'])('inverts toInstant for %s', (localTime) => {
    expect(toLocalDateTime(toInstant(localTime))).toBe(localTime);
  });
});
