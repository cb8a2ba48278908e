import { and, ne } from 'drizzle-orm';

import { sumBy } from '@/domain/collections';
import {
  calculateBudgetProgress,
  calculateDailyAllowance,
  excludeNestedBudgets,
  type BudgetProgress,
  type CategoryBudget,
} from '@/domain/finance/budgetProgress';
import { getBudgetWindow } from '@/domain/finance/budgetWindow';
import { findCategory, type CategoryTree } from '@/domain/finance/categoryTree';
import { listCurrencies } from '@/domain/money/currencyAmounts';
import { getDayRange, type DateRange, type LocalDate } from '@/domain/time/localTime';

import { getCategoryTree } from './categoryRepository';
import { getSettings } from './settingsRepository';
import { listCurrencyTotals, sumTransactions } from './totalsRepository';
import { isInCategory, isInDateRange } from './transactionConditions';
import { listRecords } from '../readRecords';
import { transactions } from '../schema/financeTables';
import type { DatabaseHandle } from '../types';

export type DailyAllowance = {
  currency: string;
  /** Null when the currency has no budget. */
  allowanceMinor: number | null;
  /** All of the day's spending. */
  spentMinor: number;
  /** The part of `spentMinor` that a budget counts. */
  budgetedSpentMinor: number;
};

type ProgressOptions = {
  /** -1 selects each budget's window before the one that contains `date`. */
  windowOffset?: number;
  isIncluded?(item: CategoryBudget, tree: CategoryTree): boolean;
  /** Leaves out a transaction that is being edited. */
  excludedTransactionId?: string;
};

/** Omits a budget whose category was deleted without a replacement. */
export async function listCategoryBudgets(
  db: DatabaseHandle,
  tree: CategoryTree,
): Promise<CategoryBudget[]> {
  return (await listRecords(db, 'budget')).flatMap((budget) => {
    const category = findCategory(tree, budget.categoryId);
    return category ? [{ budget, category }] : [];
  });
}

async function getProgress(
  db: DatabaseHandle,
  tree: CategoryTree,
  item: CategoryBudget,
  range: DateRange,
  excludedId?: string,
): Promise<BudgetProgress> {
  const condition = and(
    isInCategory(tree, item.category.id),
    isInDateRange(range),
    excludedId === undefined ? undefined : ne(transactions.id, excludedId),
  );
  return calculateBudgetProgress(item, range, await sumTransactions(db, condition));
}

/** Returns each budget's progress in its window at `date`, unless it starts after that window. */
export async function listBudgetProgress(
  db: DatabaseHandle,
  date: LocalDate,
  { windowOffset = 0, isIncluded = () => true, excludedTransactionId }: ProgressOptions = {},
): Promise<BudgetProgress[]> {
  const tree = await getCategoryTree(db);
  const progressList: BudgetProgress[] = [];
  for (const item of await listCategoryBudgets(db, tree)) {
    const range = getBudgetWindow(item.budget, date, windowOffset);
    if (range.to > item.budget.startDate && isIncluded(item, tree)) {
      progressList.push(await getProgress(db, tree, item, range, excludedTransactionId));
    }
  }
  return progressList;
}

/** Sums over `progressList`, whose budgets must share a currency and must not be nested. */
export async function sumDailyAllowance(
  db: DatabaseHandle,
  tree: CategoryTree,
  progressList: readonly BudgetProgress[],
  today: LocalDate,
): Promise<{ allowanceMinor: number; budgetedSpentMinor: number }> {
  const total = { allowanceMinor: 0, budgetedSpentMinor: 0 };
  for (const progress of progressList) {
    const { spentMinor } = await getProgress(db, tree, progress, getDayRange(today));
    total.allowanceMinor += calculateDailyAllowance(progress, spentMinor, today);
    total.budgetedSpentMinor += spentMinor;
  }
  return total;
}

/** Returns an entry per currency that has a budget or a transaction today, the default first. */
export async function listDailyAllowances(
  db: DatabaseHandle,
  today: LocalDate,
): Promise<DailyAllowance[]> {
  const { defaultCurrency } = await getSettings(db);
  const tree = await getCategoryTree(db);
  const progressList = excludeNestedBudgets(tree, await listBudgetProgress(db, today));
  const dayTotals = await listCurrencyTotals(db, { range: getDayRange(today) });
  const budgets = progressList.map(({ budget }) => budget);

  return Promise.all(
    listCurrencies([...budgets, ...dayTotals], defaultCurrency).map(async (currency) => {
      const currencyProgress = progressList.filter(({ budget }) => budget.currency === currency);
      const total = await sumDailyAllowance(db, tree, currencyProgress, today);
      return {
        currency,
        allowanceMinor: currencyProgress.length > 0 ? total.allowanceMinor : null,
        spentMinor: sumBy(dayTotals, (day) => (day.currency === currency ? day.spendingMinor : 0)),
        budgetedSpentMinor: total.budgetedSpentMinor,
      };
    }),
  );
}
