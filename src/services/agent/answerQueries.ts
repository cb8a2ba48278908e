import type { QueryOf } from '@/api/agentApi';
import { findStoredRecord } from '@/database/readRecords';
import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { listCurrencyTotals } from '@/database/repositories/totalsRepository';
import type { DatabaseHandle } from '@/database/types';
import type { CalendarItem } from '@/domain/calendar/calendarItem';
import { sumBy } from '@/domain/collections';
import type { BudgetProgress } from '@/domain/finance/budgetProgress';
import { findCategory, isWithinCategory } from '@/domain/finance/categoryTree';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { sumByCurrency } from '@/domain/money/currencyAmounts';
import {
  listDates,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/time/localTime';

import { listCalendarItems } from '../calendar/listCalendarItems';

/** Returns the budget that counts exactly the spending that `query` selects. */
async function findMatchingBudget(
  db: DatabaseHandle,
  { range, categoryId, accountId }: QueryOf<'spending'>,
): Promise<BudgetProgress | undefined> {
  if (accountId !== null) return undefined;
  const progressList = await listBudgetProgress(db, range.from, {
    isIncluded: ({ category }, tree) => category.id === findCategory(tree, categoryId)?.id,
  });
  return progressList.find(
    (progress) =>
      progress.window.from === range.from &&
      progress.window.to === range.to &&
      progress.excludedAmounts.length === 0,
  );
}

export async function readSpendingAnswer(db: DatabaseHandle, query: QueryOf<'spending'>) {
  const { range, categoryId, accountId } = query;
  const filter: TransactionFilter = {
    range,
    flow: 'spending',
    categoryId: categoryId ?? undefined,
    accountId: accountId ?? undefined,
  };
  const totals = await listCurrencyTotals(db, filter);
  return {
    filter,
    amounts: sumByCurrency(totals, ({ spendingMinor }) => spendingMinor),
    transactionCount: sumBy(totals, (total) => total.transactionCount),
    category: findCategory(await getCategoryTree(db), categoryId),
    account: accountId === null ? null : await findStoredRecord(db, 'account', accountId),
    progress: await findMatchingBudget(db, query),
  };
}

export type SpendingSummary = Awaited<ReturnType<typeof readSpendingAnswer>>;

/** Returns the budgets of `categoryId`, its ancestors and its descendants, or all for null. */
export function listRelatedBudgets(
  db: DatabaseHandle,
  categoryId: string | null,
  today: LocalDate,
): Promise<BudgetProgress[]> {
  return listBudgetProgress(db, today, {
    isIncluded: ({ category }, tree) =>
      categoryId === null ||
      isWithinCategory(tree, category.id, categoryId) ||
      isWithinCategory(tree, categoryId, category.id),
  });
}

// Diary entries and time logs record the past, so they are not plans.
const AGENDA_FILTERS = {
  task: true,
  reminder: true,
  project: true,
  transaction: true,
  diary: false,
  timeLog: false,
};

/** Lists habits only for a single day, because they would repeat on every day of a longer range. */
export async function listAgendaItems(
  db: DatabaseHandle,
  range: DateRange,
  now: LocalDateTime,
): Promise<CalendarItem[]> {
  const dates = listDates(range);
  const filters = { ...AGENDA_FILTERS, habit: dates.length === 1 };
  const itemsByDate = await listCalendarItems(db, range, { filters, now });
  // An item that crosses midnight is listed under each of its dates.
  return [...new Set(dates.flatMap((date) => itemsByDate.get(date) ?? []))];
}
