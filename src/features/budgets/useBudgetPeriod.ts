import { listBudgetProgress, sumDailyAllowance } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { groupBy, sumBy } from '@/domain/collections';
import type { BudgetPeriod } from '@/domain/finance/budget';
import { excludeNestedBudgets, type BudgetProgress } from '@/domain/finance/budgetProgress';
import { countDaysBetween } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';

export type BudgetSummary = {
  currency: string;
  amountMinor: number;
  spentMinor: number;
  /** Zero outside the current window. */
  allowanceMinor: number;
  /** Null when the budgets' windows end on different days. */
  remainingDayCount: number | null;
};

const getUsedFraction = ({ spentMinor, amountMinor }: BudgetProgress) => spentMinor / amountMinor;

/** The budgets of one period, the most used first, with one summary per currency. */
export function useBudgetPeriod(period: BudgetPeriod, windowOffset: number) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['budgetPeriod', period, windowOffset, today],
    topics: BUDGET_TOPICS,
    keepsPreviousData: true,
    async read(db) {
      const tree = await getCategoryTree(db);
      const progressList = await listBudgetProgress(db, today, {
        windowOffset,
        isIncluded: ({ budget }) => budget.period === period,
      });
      progressList.sort((first, second) => getUsedFraction(second) - getUsedFraction(first));

      const summaries: BudgetSummary[] = [];
      const outerProgress = excludeNestedBudgets(tree, progressList);
      for (const [currency, items] of groupBy(outerProgress, ({ budget }) => budget.currency)) {
        const [endDate, ...otherEndDates] = new Set(items.map((item) => item.window.to));
        const { allowanceMinor } = await sumDailyAllowance(
          db,
          tree,
          windowOffset === 0 ? items : [],
          today,
        );
        summaries.push({
          currency,
          amountMinor: sumBy(items, ({ amountMinor }) => amountMinor),
          spentMinor: sumBy(items, ({ spentMinor }) => spentMinor),
          allowanceMinor,
          remainingDayCount:
            endDate && otherEndDates.length === 0 ? countDaysBetween(today, endDate) : null,
        });
      }
      return { progressList, summaries };
    },
  });
}
