import { listIndexes, sumBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../time/localTime';

const MAX_POINT_COUNT = 366;

export type DailyBalanceChange = { date: LocalDate; changeMinor: number };

export type BalanceTrend = {
  /** The plotted days. A period in progress ends today, or on its last upcoming transaction. */
  range: DateRange;
  /** Above 1 only for a range that is longer than a year. */
  daysPerPoint: number;
  openingMinor: number;
  /** The balance at the end of each point's days. */
  balancesMinor: number[];
};

/** `changes` lie within `period`, in date order, and `closingMinor` is the balance after them. */
export function buildBalanceTrend(
  period: DateRange,
  changes: readonly DailyBalanceChange[],
  closingMinor: number,
  today: LocalDate,
): BalanceTrend {
  const lastChangeDate = changes.at(-1)?.date ?? today;
  const range = isInRange(today, period)
    ? { from: period.from, to: addDays(lastChangeDate > today ? lastChangeDate : today, 1) }
    : period;
  const dayCount = countDaysBetween(range.from, range.to);
  const daysPerPoint = Math.ceil(dayCount / MAX_POINT_COUNT);
  const openingMinor = closingMinor - sumBy(changes, ({ changeMinor }) => changeMinor);

  const changesByPoint = new Map<number, number>();
  for (const { date, changeMinor } of changes) {
    const pointIndex = Math.floor(countDaysBetween(range.from, date) / daysPerPoint);
    changesByPoint.set(pointIndex, (changesByPoint.get(pointIndex) ?? 0) + changeMinor);
  }
  let balanceMinor = openingMinor;
  const balancesMinor = listIndexes(Math.ceil(dayCount / daysPerPoint)).map((pointIndex) => {
    balanceMinor += changesByPoint.get(pointIndex) ?? 0;
    return balanceMinor;
  });
  return { range, daysPerPoint, openingMinor, balancesMinor };
}

/** Returns the last of the days that the point at `pointIndex` covers. */
export function getPointDate({ range, daysPerPoint }: BalanceTrend, pointIndex: number): LocalDate {
  const dayCount = Math.min(
    (pointIndex + 1) * daysPerPoint,
    countDaysBetween(range.from, range.to),
  );
  return addDays(range.from, dayCount - 1);
}
