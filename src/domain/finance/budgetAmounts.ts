import type { Budget, BudgetFields, BudgetPeriod } from './budget';
import { getBudgetAmount, getBudgetWindow } from './budgetWindow';
import { getDayOfMonth, getMonth, getWeekday, type LocalDate } from '../time/localTime';

const WINDOW_ANCHOR_GETTERS: Record<BudgetPeriod, (startDate: LocalDate) => number | string> = {
  weekly: getWeekday,
  monthly: getDayOfMonth,
  yearly: (startDate) => `${getMonth(startDate)}/${getDayOfMonth(startDate)}`,
};

/** An amount change applies from the current window. Another period or currency starts anew. */
export function getNextAmountHistory(
  stored: BudgetFields,
  next: BudgetFields,
  today: LocalDate,
): Budget['amountHistory'] {
  if (next.period !== stored.period || next.currency !== stored.currency) return [];
  const endDate = getBudgetWindow(next, today).from;
  const storedAmountStart = stored.amountHistory.at(-1)?.endDate ?? stored.startDate;
  if (next.amountMinor === stored.amountMinor || endDate <= storedAmountStart) {
    return stored.amountHistory;
  }
  return [...stored.amountHistory, { amountMinor: stored.amountMinor, endDate }];
}

/** True when both budgets have the same currency and the same windows. */
export function canAddBudgets(first: Budget, second: Budget): boolean {
  const getAnchor = WINDOW_ANCHOR_GETTERS[first.period];
  return (
    first.currency === second.currency &&
    first.period === second.period &&
    getAnchor(first.startDate) === getAnchor(second.startDate)
  );
}

/** Returns `target` with the amount of `source` added in every window, earlier ones included. */
export function addBudgets(target: Budget, source: Budget): Budget {
  const boundaries = [target, source].flatMap(({ startDate, amountHistory }) => [
    startDate,
    ...amountHistory.map(({ endDate }) => endDate).filter((endDate) => endDate > startDate),
  ]);
  const [startDate = target.startDate, ...endDates] = [...new Set(boundaries)].sort();
  return {
    ...target,
    startDate,
    amountMinor: target.amountMinor + source.amountMinor,
    amountHistory: endDates.map((endDate) => ({
      amountMinor: getBudgetAmount(target, endDate) + getBudgetAmount(source, endDate),
      endDate,
    })),
  };
}
