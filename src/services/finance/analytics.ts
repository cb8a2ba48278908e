import { listAccountBalances } from '@/database/repositories/accountRepository';
import { listCategoryBudgets } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import {
  getBalanceChangeTotal,
  listDailyBalanceChanges,
  sumCashFlowByRange,
  sumSpendingByScope,
  sumSpendingByStoredCategory,
} from '@/database/repositories/chartRepository';
import { listCurrencyTotals } from '@/database/repositories/totalsRepository';
import type { DatabaseHandle } from '@/database/types';
import { sumBy } from '@/domain/collections';
import {
  countChartPeriods,
  getReferenceDate,
  listChartMonths,
  shiftRange,
} from '@/domain/finance/analyticsPeriod';
import { buildBalanceTrend, type BalanceTrend } from '@/domain/finance/balanceTrend';
import {
  buildAdherenceSeries,
  listBudgetWindows,
  type AdherenceSeries,
} from '@/domain/finance/budgetAdherence';
import { calculateBudgetProgress } from '@/domain/finance/budgetProgress';
import { buildCashFlow, type PeriodCashFlow } from '@/domain/finance/cashFlow';
import { listStoredIds, listSubtree, type CategoryTree } from '@/domain/finance/categoryTree';
import { buildSpendingBreakdown, type SpendingNode } from '@/domain/finance/spendingBreakdown';
import type { AnalyticsFilter } from '@/domain/finance/transactionFilter';
import type { LocalDate } from '@/domain/time/localTime';

const MAX_DATE = '9999-12-31';

export type Analytics = Awaited<ReturnType<typeof getAnalytics>>;

async function getCashFlow(db: DatabaseHandle, filter: AnalyticsFilter): Promise<PeriodCashFlow> {
  const [totals] = await listCurrencyTotals(db, filter);
  return buildCashFlow(filter.range, totals);
}

export async function getSpendingBreakdown(
  db: DatabaseHandle,
  tree: CategoryTree,
  filter: AnalyticsFilter,
): Promise<SpendingNode> {
  return buildSpendingBreakdown(tree, await sumSpendingByStoredCategory(db, filter));
}

/** Includes months without transactions. */
export async function listMonthlyCashFlows(
  db: DatabaseHandle,
  filter: AnalyticsFilter,
): Promise<PeriodCashFlow[]> {
  const months = listChartMonths(filter.range);
  const totals = await sumCashFlowByRange(db, filter, months);
  return months.map((month, index) => buildCashFlow(month, totals[index]));
}

/** Excludes holdings, whose earlier prices are not stored. */
export async function getBalanceTrend(
  db: DatabaseHandle,
  filter: AnalyticsFilter,
  today: LocalDate,
): Promise<BalanceTrend> {
  const accounts = (await listAccountBalances(db)).filter(({ id, currency }) =>
    filter.accountId === undefined ? currency === filter.currency : id === filter.accountId,
  );
  const laterRange = { from: filter.range.to, to: MAX_DATE };
  const laterChangeMinor = await getBalanceChangeTotal(db, { ...filter, range: laterRange });
  const closingMinor = sumBy(accounts, ({ balanceMinor }) => balanceMinor) - laterChangeMinor;
  const changes = await listDailyBalanceChanges(db, filter);
  return buildBalanceTrend(filter.range, changes, closingMinor, today);
}

/** Ignores the filter's `accountId`, because a budget counts every account. */
export async function listBudgetAdherence(
  db: DatabaseHandle,
  tree: CategoryTree,
  { range, currency }: AnalyticsFilter,
  today: LocalDate,
): Promise<AdherenceSeries[]> {
  const items = (await listCategoryBudgets(db, tree)).filter(
    ({ budget }) => budget.currency === currency,
  );
  const idsByItem = new Map(
    items.map((item) => [item, listStoredIds(tree, listSubtree(item.category))]),
  );
  const windows = listBudgetWindows(
    items,
    getReferenceDate(range, today),
    countChartPeriods(range),
  );
  const scopes = windows.map((entry) => ({
    range: entry.range,
    categoryIds: idsByItem.get(entry.item) ?? [],
  }));
  const amountsMinor = await sumSpendingByScope(db, currency, scopes);
  const entries = windows.map((entry, index) => ({
    windowOffset: entry.windowOffset,
    progress: calculateBudgetProgress(entry.item, entry.range, [
      { currency, spendingMinor: amountsMinor[index] ?? 0 },
    ]),
  }));
  return buildAdherenceSeries(tree, entries);
}

/** Returns everything that the Analytics screen shows, with the `filter` that it was read for. */
export async function getAnalytics(db: DatabaseHandle, filter: AnalyticsFilter, today: LocalDate) {
  const tree = await getCategoryTree(db);
  return {
    filter,
    cashFlow: await getCashFlow(db, filter),
    previousCashFlow: await getCashFlow(db, { ...filter, range: shiftRange(filter.range, -1) }),
    spending: await getSpendingBreakdown(db, tree, filter),
    months: await listMonthlyCashFlows(db, filter),
    balanceTrend: await getBalanceTrend(db, filter, today),
    adherence: await listBudgetAdherence(db, tree, filter, today),
  };
}
