import { RRule } from 'rrule';

import type { Recurrence } from './recurrence';
import { formatRepeatRule, parseRepeatRule } from './repeatRule';
import {
  addDays,
  addMonths,
  combineDateTime,
  countDaysBetween,
  countMonthsBetween,
  decodeFromUtc,
  encodeAsUtc,
  getDatePart,
  getMonthStart,
  getTimePart,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

export type Series = {
  startAt: LocalDateTime;
  repeatRule: string;
  excludedDates?: readonly LocalDate[];
};

/**
 * Returns the latest start, a whole number of periods after `startDate`, that produces the same
 * occurrences from `fromDate` on. This makes the cost independent of the age of the series.
 */
function advanceStartDate(
  { frequency, interval, count }: Recurrence,
  startDate: LocalDate,
  fromDate: LocalDate,
): LocalDate {
  if (count !== null || fromDate <= startDate) return startDate;
  if (frequency === 'daily' || frequency === 'weekly') {
    const periodDays = frequency === 'weekly' ? interval * 7 : interval;
    return addDays(fromDate, -(countDaysBetween(startDate, fromDate) % periodDays));
  }
  const periodMonths = frequency === 'yearly' ? interval * 12 : interval;
  const periodCount = Math.floor(countMonthsBetween(startDate, fromDate) / periodMonths);
  if (periodCount === 0) return startDate;
  return addMonths(getMonthStart(startDate), periodCount * periodMonths);
}

function expandSeries(
  { startAt, repeatRule, excludedDates = [] }: Series,
  { from, to, limit = Infinity }: { from: LocalDate; to?: LocalDate; limit?: number },
): LocalDateTime[] {
  const startDate = getDatePart(startAt);
  const recurrence = parseRepeatRule(repeatRule, startDate);
  const expansionStart = advanceStartDate(recurrence, startDate, from);
  const rule = new RRule(
    {
      ...RRule.parseString(formatRepeatRule(recurrence)),
      dtstart: encodeAsUtc(combineDateTime(expansionStart, getTimePart(startAt))),
    },
    true,
  );

  const occurrences: LocalDateTime[] = [];
  rule.all((date) => {
    const occurrence = decodeFromUtc(date);
    if (to !== undefined && occurrence >= to) return false;
    if (occurrence >= from && !excludedDates.includes(getDatePart(occurrence))) {
      occurrences.push(occurrence);
    }
    return occurrences.length < limit;
  });
  return occurrences;
}

export function listOccurrences(series: Series, range: DateRange): LocalDateTime[] {
  return expandSeries(series, range);
}

/** Returns up to `limit` occurrences on or after `from`. `limit` must be >= 1. */
export function listNextOccurrences(
  series: Series,
  from: LocalDate,
  limit: number,
): LocalDateTime[] {
  return expandSeries(series, { from, limit });
}

export function findNextOccurrence(series: Series, from: LocalDate): LocalDateTime | undefined {
  return listNextOccurrences(series, from, 1)[0];
}
