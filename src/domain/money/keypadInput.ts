import { getCurrencyExponent } from './currencies';
import { getDecimalSeparator, parseAmount } from './parseAmount';

/** Appends a digit or the decimal separator, unless the result would not be a valid amount. */
export function appendKeypadKey(
  text: string,
  key: string,
  currency: string,
  locale: string,
): string {
  if (key === getDecimalSeparator(locale)) {
    return text.includes(key) || getCurrencyExponent(currency) === 0 ? text : (text || '0') + key;
  }
  const nextText = text === '0' ? key : text + key;
  return 'error' in parseAmount(nextText, currency, locale) ? text : nextText;
}
