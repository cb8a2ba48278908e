import { sumByCurrency, type CurrencyAmount } from '@/domain/money/currencyAmounts';
import type { AmountFormatOptions } from '@/domain/money/formatAmount';

import { useFormatters } from './useFormatters';
import { useSettings } from './useSettings';

/**
 * Returns a function that formats one total per currency, the default currency first. It omits
 * totals of zero, and returns a single zero when nothing else is left.
 */
export function useAmountsFormatter() {
  const { formatAmount } = useFormatters();
  const { defaultCurrency } = useSettings();
  return (
    amounts: readonly CurrencyAmount[],
    options?: AmountFormatOptions,
  ): [string, ...string[]] => {
    const [firstText = formatAmount(0, amounts[0]?.currency ?? defaultCurrency), ...otherTexts] =
      sumByCurrency(amounts, ({ amountMinor }) => amountMinor, defaultCurrency)
        .filter(({ amountMinor }) => amountMinor !== 0)
        .map(({ amountMinor, currency }) => formatAmount(amountMinor, currency, options));
    return [firstText, ...otherTexts];
  };
}
