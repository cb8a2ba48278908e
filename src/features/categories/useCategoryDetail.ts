import { listRecords, RecordNotFoundError } from '@/database/readRecords';
import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCategoryTotals, listPeriodTotals } from '@/database/repositories/totalsRepository';
import { listIndexes } from '@/domain/collections';
import { getKindAmount, groupAmountsBySubtree } from '@/domain/finance/categoryAmounts';
import { listAutomationsUsing } from '@/domain/finance/categoryAutomations';
import { listSubtree } from '@/domain/finance/categoryTree';
import { addMonths, getMonthRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';

const TREND_MONTH_COUNT = 6;

export function useCategoryDetail(categoryId: string) {
  const today = useToday();
  return useDatabaseQuery({
    key: ['categoryDetail', categoryId, today],
    topics: [...BUDGET_TOPICS, 'automation'],
    async read(db) {
      const tree = await getCategoryTree(db);
      const category = tree.nodesById.get(categoryId);
      if (!category) throw new RecordNotFoundError();
      const month = getMonthRange(today);
      const from = addMonths(month.to, -TREND_MONTH_COUNT);
      const monthlyTotals = await listPeriodTotals(
        db,
        { categoryId, range: { from, to: month.to } },
        'month',
      );
      const trend = listIndexes(TREND_MONTH_COUNT)
        .map((monthIndex) => addMonths(from, monthIndex))
        .map((startDate) => ({
          startDate,
          amounts: monthlyTotals
            .filter((totals) => totals.startDate === startDate)
            .map((totals) => getKindAmount(totals, category.kind)),
        }));
      const categoryTotals = await listCategoryTotals(db, { categoryId, range: month });

      return {
        tree,
        category,
        trend,
        amountsById: groupAmountsBySubtree(tree, categoryTotals, category.kind),
        progressList: await listBudgetProgress(db, today, {
          isIncluded: (item) => item.category.id === categoryId,
        }),
        automations: listAutomationsUsing(
          tree,
          await listRecords(db, 'automation'),
          listSubtree(category),
        ),
      };
    },
  });
}

export type CategoryDetail = NonNullable<ReturnType<typeof useCategoryDetail>['data']>;
