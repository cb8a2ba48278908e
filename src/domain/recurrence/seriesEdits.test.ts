import fc from 'fast-check';

import {
  createEndlessSeriesArbitrary,
  createFiniteSeriesArbitrary,
} from '@dev/testing/seriesArbitraries';

import { listNextOccurrences } from './occurrences';
import { shiftSeries, sliceSeriesBefore, sliceSeriesFrom } from './seriesEdits';
import { addDays, getDatePart } from '../time/localTime';

const START_RANGE = { from: '2027-01-01', to: '2029-01-01' };
const MAX_OCCURRENCE_COUNT = 130;
const finiteSeriesArbitrary = createFiniteSeriesArbitrary(START_RANGE);

function expandSeries(series) {
  return listNextOccurrences(series, '2020-01-01', MAX_OCCURRENCE_COUNT);
}

describe('sliceSeriesBefore and sliceSeriesFrom', () => {
  it('split any series without losing or duplicating an occurrence', () => {
    const seriesArbitrary = fc.oneof(
      finiteSeriesArbitrary,
      createEndlessSeriesArbitrary(START_RANGE),
    );
    fc.assert(
      fc.property(seriesArbitrary, fc.nat(), (series, index) => {
        const occurrences = expandSeries(series);
        fc.pre(index % occurrences.length > 0);
        const splitDate = getDatePart(occurrences[index % occurrences.length]);

        const slices = [sliceSeriesBefore(series, splitDate), sliceSeriesFrom(series, splitDate)];

        expect(slices.flatMap(expandSeries).slice(0, MAX_OCCURRENCE_COUNT)).toEqual(occurrences);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('shiftSeries', () => {
  it('keeps the occurrence count and moves the chosen occurrence to its target', () => {
    const dayOffsetArbitrary = fc.integer({ min: -45, max: 45 });
    fc.assert(
      fc.property(
        finiteSeriesArbitrary,
        fc.nat(),
        dayOffsetArbitrary,
        (series, seed, dayOffset) => {
          const occurrences = expandSeries(series);
          const index = seed % occurrences.length;
          const sourceDate = getDatePart(occurrences[index]);
          const targetAt = `${addDays(sourceDate, dayOffset)}T16:15`;

          const shifted = expandSeries(shiftSeries(series, sourceDate, targetAt));

          expect([shifted.length, shifted[index]]).toEqual([occurrences.length, targetAt]);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps the spacing of a fortnightly pair that moves across the week boundary', () => {
    const series = {
      startAt: '2027-03-06T10:00',
      repeatRule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,SU;COUNT=4',
    };

    const shifted = shiftSeries(series, '2027-03-06', '2027-03-07T10:00');

    expect(expandSeries(shifted).map(getDatePart)).toEqual([
      '2027-03-07',
      '2027-03-08',
      '2027-03-21',
      '2027-03-22',
    ]);
  });
});
