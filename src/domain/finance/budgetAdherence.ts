import type { BudgetPeriod } from './budget';
import { excludeNestedBudgets, type BudgetProgress, type CategoryBudget } from './budgetProgress';
import { listRecentWindows } from './budgetWindow';
import type { CategoryTree } from './categoryTree';
import { groupBy, sumBy } from '../collections';
import type { DateRange, LocalDate } from '../time/localTime';

/** `windowOffset` is 0 for a budget's latest window, and negative for earlier ones. */
type BudgetWindow = { item: CategoryBudget; range: DateRange; windowOffset: number };

/** The budgets of one period length at one window offset. The totals skip nested budgets. */
export type AdherencePoint = {
  /** The window of the oldest budget. Other budgets may start on another day. */
  range: DateRange;
  amountMinor: number;
  spentMinor: number;
  progressList: BudgetProgress[];
};

/** `points` are in date order. */
export type AdherenceSeries = { period: BudgetPeriod; points: AdherencePoint[] };

/** Returns up to `windowCount` windows of each budget, ending with the one that contains `date`. */
export function listBudgetWindows(
  items: readonly CategoryBudget[],
  date: LocalDate,
  windowCount: number,
): BudgetWindow[] {
  const rangesBySchedule = new Map<string, DateRange[]>();
  return items.flatMap((item) => {
    const scheduleKey = `${item.budget.period}/${item.budget.startDate}`;
    const ranges =
      rangesBySchedule.get(scheduleKey) ?? listRecentWindows(item.budget, date, windowCount);
    rangesBySchedule.set(scheduleKey, ranges);
    return ranges.map((range, index) => ({ item, range, windowOffset: index + 1 - ranges.length }));
  });
}

function buildPoint(tree: CategoryTree, progressList: BudgetProgress[]): AdherencePoint {
  const outerBudgets = excludeNestedBudgets(tree, progressList);
  const oldest = progressList.reduce((first, second) =>
    second.budget.startDate < first.budget.startDate ? second : first,
  );
  return {
    range: oldest.window,
    amountMinor: sumBy(outerBudgets, ({ amountMinor }) => amountMinor),
    spentMinor: sumBy(outerBudgets, ({ spentMinor }) => spentMinor),
    progressList,
  };
}

/** Returns one series per period length. The budgets of `entries` must share a currency. */
export function buildAdherenceSeries(
  tree: CategoryTree,
  entries: readonly { progress: BudgetProgress; windowOffset: number }[],
): AdherenceSeries[] {
  const entriesByPeriod = groupBy(entries, ({ progress }) => progress.budget.period);
  return [...entriesByPeriod].map(([period, periodEntries]) => ({
    period,
    points: [...groupBy(periodEntries, ({ windowOffset }) => windowOffset)]
      .sort(([firstOffset], [secondOffset]) => firstOffset - secondOffset)
      .map(([, pointEntries]) =>
        buildPoint(
          tree,
          pointEntries.map(({ progress }) => progress),
        ),
      ),
  }));
}
