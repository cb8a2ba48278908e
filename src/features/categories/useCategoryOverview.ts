import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCategoryTotals } from '@/database/repositories/totalsRepository';
import type { CategoryKind } from '@/domain/finance/category';
import {
  FLOW_BY_KIND,
  getKindAmount,
  groupAmountsBySubtree,
} from '@/domain/finance/categoryAmounts';
import { getMonthRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';

/** One tree with this month's totals and the current budgets. */
export function useCategoryOverview(kind: CategoryKind) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['categoryOverview', kind, today],
    topics: BUDGET_TOPICS,
    keepsPreviousData: true,
    async read(db) {
      const tree = await getCategoryTree(db);
      const totals = await listCategoryTotals(db, {
        range: getMonthRange(today),
        flow: FLOW_BY_KIND[kind],
      });
      return {
        kind,
        tree,
        monthAmounts: totals.map((entry) => getKindAmount(entry, kind)),
        amountsById: groupAmountsBySubtree(tree, totals, kind),
        progressList: await listBudgetProgress(db, today, {
          isIncluded: ({ category }) => category.kind === kind && category.depth === 0,
        }),
      };
    },
  });
}

export type CategoryOverview = NonNullable<ReturnType<typeof useCategoryOverview>['data']>;
