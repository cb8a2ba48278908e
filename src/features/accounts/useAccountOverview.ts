import { listAccountBalances } from '@/database/repositories/accountRepository';
import { listPeriodTotals } from '@/database/repositories/totalsRepository';
import { listIndexes, sumBy } from '@/domain/collections';
import { sumByCurrency } from '@/domain/money/currencyAmounts';
import { addMonths, getMonthStart } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LEDGER_TOPICS } from '@/hooks/useFinance';
import { useSettings } from '@/hooks/useSettings';

const TREND_MONTH_COUNT = 12;
const MAX_DATE = '9999-12-31';

/** The trend and the month's totals are in the currency of `netWorth`. */
export function useAccountOverview() {
  const monthStart = getMonthStart(useToday());
  const { defaultCurrency } = useSettings();
  return useDatabaseQuery({
    key: ['accountOverview', monthStart, defaultCurrency],
    topics: LEDGER_TOPICS,
    async read(db) {
      const accounts = await listAccountBalances(db);
      const [netWorth = { currency: defaultCurrency, amountMinor: 0 }, ...otherNetWorths] =
        sumByCurrency(accounts, ({ valueMinor }) => valueMinor, defaultCurrency);
      const from = addMonths(monthStart, 1 - TREND_MONTH_COUNT);
      const filter = { currency: netWorth.currency, range: { from, to: MAX_DATE } };
      const monthlyTotals = await listPeriodTotals(db, filter, 'month');

      // Each month's opening net worth is the current one less everything saved since.
      const openingAmountsMinor = listIndexes(TREND_MONTH_COUNT).map((monthIndex) => {
        const date = addMonths(from, monthIndex);
        const laterTotals = monthlyTotals.filter(({ startDate }) => startDate >= date);
        return (
          netWorth.amountMinor -
          sumBy(laterTotals, (totals) => totals.incomeMinor - totals.spendingMinor)
        );
      });
      const { incomeMinor = 0, spendingMinor = 0 } =
        monthlyTotals.find(({ startDate }) => startDate === monthStart) ?? {};
      const trendMinor = [...openingAmountsMinor, netWorth.amountMinor];
      return { accounts, netWorth, otherNetWorths, trendMinor, incomeMinor, spendingMinor };
    },
  });
}

export type AccountOverview = NonNullable<ReturnType<typeof useAccountOverview>['data']>;
