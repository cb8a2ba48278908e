import { getCurrencyExponent } from './currencies';
import { getDecimalSeparator, MAX_INTEGER_DIGITS } from './parseAmount';

export const MINUS_SIGN = '−';

export type AmountFormatOptions = {
  /** Prefixes a positive amount with "+". */
  showsPlusSign?: boolean;
  /** `auto` omits a zero fraction, and `never` rounds to whole units. Defaults to `always`. */
  fraction?: 'always' | 'auto' | 'never';
};

export type AmountFormatter = (
  amountMinor: number,
  currency: string,
  options?: AmountFormatOptions,
) => string;

/** The formatter caches each Intl.NumberFormat, which is slow to construct on Hermes. */
export function createAmountFormatter(locale: string): AmountFormatter {
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function getNumberFormat(currency: string, fractionDigitCount: number): Intl.NumberFormat {
    const cacheKey = `${currency}/${fractionDigitCount}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat;
  }

  return (amountMinor, currency, { showsPlusSign = false, fraction = 'always' } = {}) => {
    const exponent = getCurrencyExponent(currency);
    const magnitude = Math.abs(amountMinor) / 10 ** exponent;
    const omitsFraction =
      fraction === 'never' || (fraction === 'auto' && Number.isInteger(magnitude));
    // Hermes on iOS has no `signDisplay`, so the sign is added here.
    const plusSign = showsPlusSign && amountMinor > 0 ? '+' : '';
    const sign = amountMinor < 0 ? MINUS_SIGN : plusSign;
    return sign + getNumberFormat(currency, omitsFraction ? 0 : exponent).format(magnitude);
  };
}

/** Returns ungrouped text for an amount field. parseAmount reads it back as `amountMinor`. */
export function formatAmountInput(amountMinor: number, currency: string, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(exponent).replace('.', getDecimalSeparator(locale));
}

/** Groups the integer digits of an amount being typed. Text in any other form is returned as is. */
export function groupAmountInput(text: string, locale: string): string {
  const [integerText = ''] = text.split(getDecimalSeparator(locale));
  if (!/^[1-9]\d*$/.test(integerText) || integerText.length > MAX_INTEGER_DIGITS) return text;
  return Number(integerText).toLocaleString(locale) + text.slice(integerText.length);
}
