import fc from 'fast-check';

import {
  createEndlessSeriesArbitrary,
  createFiniteSeriesArbitrary,
  expandWithPlainRrule,
} from '@dev/testing/seriesArbitraries';

import { listNextOccurrences, listOccurrences } from './occurrences';
import { addDays, getDayRange, toInstant } from '../time/localTime';

describe('listOccurrences', () => {
  it.each([
    ['endless', createEndlessSeriesArbitrary({ from: '2022-01-01', to: '2028-01-01' })],
    ['finite', createFiniteSeriesArbitrary({ from: '2026-10-01', to: '2028-01-01' })],
  ])('equals plain rrule for any %s series and range', (_name, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, fc.nat(450), fc.nat(100), (series, dayOffset, dayCount) => {
        const from = addDays('2027-01-01', dayOffset);
        const range = { from, to: addDays(from, dayCount + 1) };

        expect(listOccurrences(series, range)).toEqual(expandWithPlainRrule(series, range));
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it.each(['BYMONTH=2', 'BYMONTH=6', 'BYMONTH=11', 'BYMONTH=2;COUNT=2'])(
    'equals plain rrule for a yearly rule with %s that starts on another date',
    (parts) => {
      const series = {
        startAt: '2025-06-20T08:00',
        repeatRule: `FREQ=YEARLY;INTERVAL=2;BYMONTHDAY=10;${parts}`,
      };
      const range = { from: '2025-01-01', to: '2033-01-01' };

      expect(listOccurrences(series, range)).toEqual(expandWithPlainRrule(series, range));
    },
  );

  it('omits excluded dates, which still consume COUNT', () => {
    const series = {
      startAt: '2027-03-01T08:00',
      repeatRule: 'FREQ=DAILY;COUNT=3',
      excludedDates: ['2027-03-02'],
    };

    expect(listOccurrences(series, { from: '2027-03-01', to: '2027-04-01' })).toEqual([
      '2027-03-01T08:00',
      '2027-03-03T08:00',
    ]);
  });

  it('keeps an 08:00 routine at 08:00 in the zone of the device', () => {
    const expectedInstants = {
      'Europe/Berlin': '2027-03-16T07:00:00.000Z',
      'America/New_York': '2027-03-16T12:00:00.000Z',
    };
    const series = { startAt: '2027-03-08T08:00', repeatRule: 'FREQ=DAILY' };

    const occurrences = listOccurrences(series, getDayRange('2027-03-16'));

    expect(occurrences).toEqual(['2027-03-16T08:00']);
    expect(toInstant(occurrences[0])).toBe(expectedInstants[process.env.TZ]);
  });
});

describe('listNextOccurrences', () => {
  it('clamps 29 February in common years and returns to it in a leap year', () => {
    const series = { startAt: '2024-02-29T09:00', repeatRule: 'FREQ=YEARLY' };

    expect(listNextOccurrences(series, '2027-01-01', 2)).toEqual([
      '2027-02-28T09:00',
      '2028-02-29T09:00',
    ]);
  });
});
