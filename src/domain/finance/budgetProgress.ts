import { budgetFieldsSchema, type Budget } from './budget';
import { getBudgetAmount } from './budgetWindow';
import { isWithinCategory, type CategoryNode, type CategoryTree } from './categoryTree';
import type { TransactionTotals } from './transactionFilter';
import type { CurrencyAmount } from '../money/currencyAmounts';
import { countDaysBetween, isInRange, type DateRange, type LocalDate } from '../time/localTime';

const WARNING_FRACTION = 0.8;
const PERIODS_BY_LENGTH = budgetFieldsSchema.shape.period.options;

export type BudgetState = 'normal' | 'amber' | 'red';

/** A budget with the visible category that its `categoryId` resolves to. */
export type CategoryBudget = { budget: Budget; category: CategoryNode };

export type BudgetProgress = CategoryBudget & {
  window: DateRange;
  /** The amount that applied in `window`. */
  amountMinor: number;
  spentMinor: number;
  /** Negative when the budget is exceeded. */
  remainingMinor: number;
  state: BudgetState;
  /** Spending in other currencies, which the budget does not count. */
  excludedAmounts: CurrencyAmount[];
};

type BudgetUsage = Pick<BudgetProgress, 'spentMinor' | 'amountMinor'>;

export function getBudgetState({ spentMinor, amountMinor }: BudgetUsage): BudgetState {
  if (spentMinor > amountMinor) return 'red';
  return spentMinor / amountMinor >= WARNING_FRACTION ? 'amber' : 'normal';
}

/** Rounds to a whole percentage, but never across the boundary of a BudgetState. */
export function getBudgetPercent(usage: BudgetUsage): number {
  const percent = Math.max(0, Math.round((100 * usage.spentMinor) / usage.amountMinor));
  const state = getBudgetState(usage);
  if (state === 'normal') return Math.min(percent, 100 * WARNING_FRACTION - 1);
  return state === 'red' ? Math.max(percent, 101) : percent;
}

/** `totals` cover the category and its descendants within `window`. */
export function calculateBudgetProgress(
  { budget, category }: CategoryBudget,
  window: DateRange,
  totals: readonly Pick<TransactionTotals, 'currency' | 'spendingMinor'>[],
): BudgetProgress {
  const amountMinor = getBudgetAmount(budget, window.to);
  const spentMinor =
    totals.find(({ currency }) => currency === budget.currency)?.spendingMinor ?? 0;
  return {
    budget,
    category,
    window,
    amountMinor,
    spentMinor,
    remainingMinor: amountMinor - spentMinor,
    state: getBudgetState({ spentMinor, amountMinor }),
    excludedAmounts: totals
      .filter(({ currency, spendingMinor }) => currency !== budget.currency && spendingMinor !== 0)
      .map(({ currency, spendingMinor }) => ({ currency, amountMinor: spendingMinor })),
  };
}

function isNestedUnder(tree: CategoryTree, inner: CategoryBudget, outer: CategoryBudget): boolean {
  if (inner.budget.currency !== outer.budget.currency) return false;
  if (inner.category.id !== outer.category.id) {
    return (
      inner.category.depth > outer.category.depth &&
      isWithinCategory(tree, inner.category.id, outer.category.id)
    );
  }
  const periodDifference =
    PERIODS_BY_LENGTH.indexOf(outer.budget.period) - PERIODS_BY_LENGTH.indexOf(inner.budget.period);
  return periodDifference === 0 ? outer.budget.id < inner.budget.id : periodDifference > 0;
}

/** Drops each budget whose spending another one counts, so that a total counts it once. */
export function excludeNestedBudgets<Item extends CategoryBudget>(
  tree: CategoryTree,
  items: readonly Item[],
): Item[] {
  return items.filter((inner) => !items.some((outer) => isNestedUnder(tree, inner, outer)));
}

/** Returns what was left at the start of `today`, divided by the days left in the window. */
export function calculateDailyAllowance(
  progress: Pick<BudgetProgress, 'remainingMinor' | 'window'>,
  spentTodayMinor: number,
  today: LocalDate,
): number {
  const availableMinor = Math.max(0, progress.remainingMinor + spentTodayMinor);
  return Math.floor(availableMinor / countDaysBetween(today, progress.window.to));
}

/** Returns how far `range` has run at the end of `today`, or undefined when today is outside it. */
export function getElapsedFraction(range: DateRange, today: LocalDate): number | undefined {
  if (!isInRange(today, range)) return undefined;
  return (countDaysBetween(range.from, today) + 1) / countDaysBetween(range.from, range.to);
}
