import type { Account } from './account';
import { calculateMarketValue, type Holding } from './holding';
import { groupBy, sumBy } from '../collections';
import { listCurrencies } from '../money/currencyAmounts';
import { calculatePercentChange } from '../money/percent';

export type Valuation = {
  currency: string;
  costBasisMinor: number;
  valueMinor: number;
  gainMinor: number;
  /** Null when the cost basis is zero. */
  gainPercent: number | null;
};

export type ValuedHolding = Holding & Valuation & { accountName: string };

/** The holdings of one currency, largest value first. */
export type Portfolio = Valuation & { holdings: ValuedHolding[] };

function calculateValuation(
  currency: string,
  costBasisMinor: number,
  valueMinor: number,
): Valuation {
  const gainPercent = calculatePercentChange(costBasisMinor, valueMinor);
  return {
    currency,
    costBasisMinor,
    valueMinor,
    gainMinor: valueMinor - costBasisMinor,
    gainPercent,
  };
}

function compareByValue(first: ValuedHolding, second: ValuedHolding): number {
  return second.valueMinor - first.valueMinor || first.symbol.localeCompare(second.symbol);
}

/** Orders by account, then by value. Omits a holding whose account sync has not delivered yet. */
export function calculateHoldingValues(
  accounts: readonly Account[],
  holdings: readonly Holding[],
): ValuedHolding[] {
  const holdingsByAccountId = groupBy(holdings, ({ accountId }) => accountId);
  return accounts.flatMap(({ id, name, currency }) =>
    (holdingsByAccountId.get(id) ?? [])
      .map((holding) => ({
        ...holding,
        ...calculateValuation(currency, holding.costBasisMinor, calculateMarketValue(holding)),
        accountName: name,
      }))
      .sort(compareByValue),
  );
}

export function buildPortfolios(
  allHoldings: readonly ValuedHolding[],
  firstCurrency: string,
): Portfolio[] {
  return listCurrencies(allHoldings, firstCurrency).map((currency) => {
    const holdings = allHoldings
      .filter((holding) => holding.currency === currency)
      .sort(compareByValue);
    const costBasisMinor = sumBy(holdings, (holding) => holding.costBasisMinor);
    const valueMinor = sumBy(holdings, (holding) => holding.valueMinor);
    return { ...calculateValuation(currency, costBasisMinor, valueMinor), holdings };
  });
}
