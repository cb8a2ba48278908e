import type { CategoryKind } from './category';
import { getCategoryPath, type CategoryTree } from './categoryTree';
import type { CashFlow, TransactionTotals } from './transactionFilter';
import { groupBy } from '../collections';
import type { CurrencyAmount } from '../money/currencyAmounts';

export const FLOW_BY_KIND: Record<CategoryKind, CashFlow> = {
  expense: 'spending',
  income: 'income',
};

export function getKindAmount(totals: TransactionTotals, kind: CategoryKind): CurrencyAmount {
  return {
    currency: totals.currency,
    amountMinor: kind === 'expense' ? totals.spendingMinor : totals.incomeMinor,
  };
}

/** Maps each category id to the amounts of its whole subtree, and null to the uncategorized ones. */
export function groupAmountsBySubtree(
  tree: CategoryTree,
  categoryTotals: readonly (TransactionTotals & { categoryId: string | null })[],
  kind: CategoryKind,
): Map<string | null, CurrencyAmount[]> {
  const entries = categoryTotals.flatMap((totals) => {
    const ids =
      totals.categoryId === null
        ? [null]
        : getCategoryPath(tree, totals.categoryId).map(({ id }) => id);
    return ids.map((id) => ({ id, ...getKindAmount(totals, kind) }));
  });
  return groupBy(entries, ({ id }) => id);
}
