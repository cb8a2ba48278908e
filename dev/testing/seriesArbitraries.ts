import fc from 'fast-check';
import { RRule } from 'rrule';

import { findNextOccurrence, type Series } from '@/domain/recurrence/occurrences';
import { createRecurrence, type Recurrence } from '@/domain/recurrence/recurrence';
import { formatRepeatRule } from '@/domain/recurrence/repeatRule';
import {
  addDays,
  combineDateTime,
  countDaysBetween,
  decodeFromUtc,
  encodeAsUtc,
  getDatePart,
  type DateRange,
  type LocalDateTime,
} from '@/domain/time/localTime';

const weekdayArbitrary = fc.nat(6);

const patternArbitrary = fc.oneof(
  fc.record({ frequency: fc.constant('daily') }),
  fc.record({
    frequency: fc.constant('weekly'),
    weekdays: fc.uniqueArray(weekdayArbitrary, { minLength: 1, maxLength: 5 }),
    weekStart: weekdayArbitrary,
  }),
  fc.record({
    frequency: fc.constant('monthly'),
    monthDay: fc.oneof(fc.integer({ min: 1, max: 28 }), fc.integer({ min: 29, max: 31 })),
    weekdays: fc.tuple(weekdayArbitrary),
    weekdayPosition: fc.option(fc.constantFrom(1, 2, 3, 4, -1), { freq: 2 }),
  }),
  fc.record({ frequency: fc.constant('yearly') }),
);

type SeriesEnd = { count?: number; dayCount?: number };

const endArbitrary: fc.Arbitrary<SeriesEnd> = fc.oneof(
  fc.record({ count: fc.integer({ min: 1, max: 12 }) }),
  fc.record({ dayCount: fc.nat(120) }),
);

function createSeriesArbitrary({ from, to }: DateRange, end: fc.Arbitrary<SeriesEnd>) {
  const startDateArbitrary = fc
    .nat(countDaysBetween(from, to) - 1)
    .map((index) => addDays(from, index));
  return fc
    .tuple(startDateArbitrary, patternArbitrary, fc.integer({ min: 1, max: 3 }), end)
    .map(([date, pattern, interval, { count = null, dayCount }]): Series => {
      const recurrence: Recurrence = {
        ...createRecurrence(pattern.frequency, date),
        ...pattern,
        interval,
      };
      const anchor = {
        startAt: combineDateTime(date, '02:30'),
        repeatRule: formatRepeatRule(recurrence),
      };
      const startAt = findNextOccurrence(anchor, date) ?? anchor.startAt;
      const until = dayCount === undefined ? null : addDays(getDatePart(startAt), dayCount);
      return { startAt, repeatRule: formatRepeatRule({ ...recurrence, count, until }) };
    });
}

/** Series of every supported pattern, at 02:30, a time that DST skips. */
export function createEndlessSeriesArbitrary(startRange: DateRange) {
  return createSeriesArbitrary(startRange, fc.constant({}));
}

/** Like createEndlessSeriesArbitrary, with COUNT or UNTIL. */
export function createFiniteSeriesArbitrary(startRange: DateRange) {
  return createSeriesArbitrary(startRange, endArbitrary);
}

/** The reference implementation of listOccurrences. */
export function expandWithPlainRrule(series: Series, { from, to }: DateRange): LocalDateTime[] {
  const options = { ...RRule.parseString(series.repeatRule), dtstart: encodeAsUtc(series.startAt) };
  const inclusiveEnd = new Date(encodeAsUtc(to).getTime() - 1);
  return new RRule(options, true).between(encodeAsUtc(from), inclusiveEnd, true).map(decodeFromUtc);
}
