import fc from 'fast-check';

import { addPages, getPageIndex, getQueryRange } from './calendarPages';
import { addDays } from '../time/localTime';

describe('getQueryRange', () => {
  it.each([
    [0, { from: '2027-03-07', to: '2027-03-14' }],
    [1, { from: '2027-03-01', to: '2027-03-08' }],
  ])('bounds the week of Sunday 2027-03-07 by weekStart %i', (weekStart, expectedRange) => {
    expect(getQueryRange('week', '2027-03-07', weekStart)).toEqual(expectedRange);
  });
});

describe('addPages', () => {
  it.each(['day', 'week', 'month'])('changes the %s page index by pageCount', (view) => {
    const pageCountArbitrary = fc.integer({ min: -30, max: 30 });
    fc.assert(
      fc.property(
        fc.nat(4000),
        fc.nat(1),
        pageCountArbitrary,
        (dayOffset, weekStart, pageCount) => {
          const date = addDays('2020-01-01', dayOffset);

          const pageIndex = getPageIndex(view, addPages(view, date, pageCount), weekStart);

          expect(pageIndex).toBe(getPageIndex(view, date, weekStart) + pageCount);
        },
      ),
      { seed: 1 },
    );
  });
});
