import { groupAmountInput } from '../money/formatAmount';
import { getDecimalSeparator, MAX_INTEGER_DIGITS, parseDecimal } from '../money/parseAmount';

const MAX_FRACTION_DIGITS = 18;

/** Returns typed `text` as a decimal string with no grouping and no redundant zeros. */
export function parseQuantity(
  text: string,
  locale: string,
): { quantity: string } | { error: string } {
  if (text.trim() === '') return { error: 'Enter a quantity' };
  const decimal = parseDecimal(text.normalize('NFKC'), locale);
  if (decimal === null) return { error: 'Enter a number, like 16.5' };
  if (decimal.isNegative) return { error: 'The quantity can’t be negative' };

  const integerDigits = decimal.integerDigits || '0';
  const fractionDigits = decimal.fractionDigits.replace(/0+$/, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS || fractionDigits.length > MAX_FRACTION_DIGITS) {
    return {
      error: `Use at most ${MAX_INTEGER_DIGITS} digits and ${MAX_FRACTION_DIGITS} decimals`,
    };
  }
  return { quantity: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits };
}

/** Returns ungrouped text for a field. parseQuantity reads it back as `quantity`. */
export function formatQuantityInput(quantity: string, locale: string): string {
  return quantity.replace('.', getDecimalSeparator(locale));
}

/** Keeps every digit, and groups those before the decimal separator. */
export function formatQuantity(quantity: string, locale: string): string {
  return groupAmountInput(formatQuantityInput(quantity, locale), locale);
}
