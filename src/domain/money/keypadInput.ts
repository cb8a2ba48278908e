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

/**
 * Returns the amount text after an edit of its grouped form, `displayText`. Typing and deleting at
 * the end apply to `text`, because "1,234" less one digit would otherwise be read as 1.23.
 */
export function applyDisplayEdit(text: string, displayText: string, editedText: string): string {
  if (editedText.startsWith(displayText)) return text + editedText.slice(displayText.length);
  return editedText === displayText.slice(0, -1) ? text.slice(0, -1) : editedText;
}
