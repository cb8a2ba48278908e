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
  getMonth,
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
 * Returns a start near `fromDate` that produces the same occurrences from that date on, which makes
 * the cost independent of the age of the series. COUNT depends on the start, so it is not advanced.
 */
function advanceStartDate(
  { frequency, interval, month, count }: Recurrence,
  startDate: LocalDate,
  fromDate: LocalDate,
): LocalDate {
  const targetDate = count === null && fromDate > startDate ? fromDate : startDate;
  if (frequency === 'daily' || frequency === 'weekly') {
    const periodDays = frequency === 'weekly' ? interval * 7 : interval;
    return addDays(targetDate, -(countDaysBetween(startDate, targetDate) % periodDays));
  }
  // The offsets count months from `startDate` to a month that has an occurrence.
  const periodMonths = frequency === 'yearly' ? interval * 12 : interval;
  const firstOffset = frequency === 'yearly' ? month - getMonth(startDate) : 0;
  const periodCount = Math.ceil(
    (countMonthsBetween(startDate, targetDate) - firstOffset) / periodMonths,
  );
  const offset = firstOffset + periodCount * periodMonths;
  return offset === 0 ? startDate : addMonths(getMonthStart(startDate), offset);
}

/** rrule tests every day of a period. From the month of a yearly rule, this one is equivalent. */
function convertYearlyToMonthly(recurrence: Recurrence): Recurrence {
  if (recurrence.frequency !== 'yearly') return recurrence;
  return { ...recurrence, frequency: 'monthly', interval: recurrence.interval * 12 };
}

function expandSeries(
  { startAt, repeatRule, excludedDates = [] }: Series,
  { from, to, limit = Infinity }: { from: LocalDate; to?: LocalDate; limit?: number },
): LocalDateTime[] {
  const startDate = getDatePart(startAt);
  const recurrence = parseRepeatRule(repeatRule, startDate);
  const expansionStart = advanceStartDate(recurrence, startDate, from);
  if (to !== undefined && expansionStart >= to) return [];
  const rule = new RRule(
    {
      ...RRule.parseString(formatRepeatRule(convertYearlyToMonthly(recurrence))),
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
