import { groupBy, sumBy } from '../collections';

export type CurrencyAmount = { currency: string; amountMinor: number };

/** Returns the distinct currencies of `items`, with `firstCurrency` ahead of the others. */
export function listCurrencies(
  items: readonly { currency: string }[],
  firstCurrency?: string,
): string[] {
  return [...new Set(items.map(({ currency }) => currency))].sort(
    (first, second) =>
      Number(second === firstCurrency) - Number(first === firstCurrency) ||
      first.localeCompare(second),
  );
}

/** Returns one total per currency, in the order of listCurrencies. */
export function sumByCurrency<Item extends { currency: string }>(
  items: readonly Item[],
  getAmountMinor: (item: Item) => number,
  firstCurrency?: string,
): CurrencyAmount[] {
  const itemsByCurrency = groupBy(items, (item) => item.currency);
  return listCurrencies(items, firstCurrency).map((currency) => ({
    currency,
    amountMinor: sumBy(itemsByCurrency.get(currency) ?? [], getAmountMinor),
  }));
}
