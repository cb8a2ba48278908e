import {
  findNextOccurrence,
  listNextOccurrences,
  listOccurrences,
  type Series,
} from './occurrences';
import { shiftRecurrence, type Recurrence } from './recurrence';
import { formatRepeatRule, parseRepeatRule } from './repeatRule';
import {
  addDays,
  addMonths,
  combineDateTime,
  countDaysBetween,
  countMonthsBetween,
  getDatePart,
  getMonthStart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
} from '../time/localTime';

function getRecurrence(series: Series): Recurrence {
  return parseRepeatRule(series.repeatRule, getDatePart(series.startAt));
}

/** Excluded dates are counted, because they consume COUNT. */
function countOccurrencesBefore({ startAt, repeatRule }: Series, date: LocalDate): number {
  return listOccurrences({ startAt, repeatRule }, { from: getDatePart(startAt), to: date }).length;
}

/** Returns the part of `series` on and after `date`, or null when it has ended by then. */
export function sliceSeriesFrom(series: Series, date: LocalDate): Series | null {
  const startAt = findNextOccurrence(series, date);
  if (startAt === undefined) return null;
  const recurrence = getRecurrence(series);
  const count =
    recurrence.count === null
      ? null
      : recurrence.count - countOccurrencesBefore(series, getDatePart(startAt));
  return { ...series, startAt, repeatRule: formatRepeatRule({ ...recurrence, count }) };
}

/** Returns the part of `series` before `date`, which must be one of its later occurrences. */
export function sliceSeriesBefore(series: Series, date: LocalDate): Series {
  const recurrence = getRecurrence(series);
  const end =
    recurrence.count === null
      ? { until: addDays(date, -1) }
      : { count: countOccurrencesBefore(series, date) };
  return { ...series, repeatRule: formatRepeatRule({ ...recurrence, ...end }) };
}

/** Returns the date in `target` that has the index which `date` has in `source`. */
export function mapOccurrenceDate(
  source: Series,
  { startAt, repeatRule }: Series,
  date: LocalDate,
): LocalDate {
  const ordinal = countOccurrencesBefore(source, addDays(date, 1));
  const occurrences = listNextOccurrences({ startAt, repeatRule }, getDatePart(startAt), ordinal);
  return getDatePart(occurrences.at(-1) ?? startAt);
}

/** Returns the rule for a form whose start date has changed, with the same end. */
export function shiftRepeatRule(
  repeatRule: string,
  fromDate: LocalDate,
  toDate: LocalDate,
): string {
  return formatRepeatRule(shiftRecurrence(parseRepeatRule(repeatRule, fromDate), fromDate, toDate));
}

/**
 * Moves every occurrence as the one on `fromDate` moves to `toDateTime`, keeping their number.
 * The result has no excluded dates; map them with mapOccurrenceDate.
 */
export function shiftSeries(
  series: Series,
  fromDate: LocalDate,
  toDateTime: LocalDateTime,
): Series {
  const startDate = getDatePart(series.startAt);
  const toDate = getDatePart(toDateTime);
  const time = getTimePart(toDateTime);
  if (fromDate === toDate) {
    return { startAt: combineDateTime(startDate, time), repeatRule: series.repeatRule };
  }

  const recurrence = shiftRecurrence(getRecurrence(series), fromDate, toDate);
  const isDayBased = recurrence.frequency === 'daily' || recurrence.frequency === 'weekly';
  const anchorDate = isDayBased
    ? addDays(startDate, countDaysBetween(fromDate, toDate))
    : addMonths(getMonthStart(startDate), countMonthsBetween(fromDate, toDate));
  const anchoredSeries = {
    startAt: combineDateTime(anchorDate, time),
    repeatRule: formatRepeatRule({ ...recurrence, until: null }),
  };
  const until = recurrence.until && mapOccurrenceDate(series, anchoredSeries, recurrence.until);
  return {
    startAt: findNextOccurrence(anchoredSeries, anchorDate) ?? toDateTime,
    repeatRule: formatRepeatRule({ ...recurrence, until }),
  };
}
