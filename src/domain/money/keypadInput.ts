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

function isSingleDeletion(before: string, after: string): boolean {
  return [...before].some((_, index) => before.slice(0, index) + before.slice(index + 1) === after);
}

/**
 * Returns the amount text after an edit of its grouped form, `displayText`. A keystroke drops the
 * group separator, because "1,234" less one digit would otherwise be read as 1.23. Pasted text that
 * replaces the amount is returned as is.
 */
export function applyDisplayEdit(text: string, displayText: string, editedText: string): string {
  if (editedText.startsWith(displayText)) return text + editedText.slice(displayText.length);
  if (editedText === displayText.slice(0, -1)) return text.slice(0, -1);
  const isKeystroke =
    isSingleDeletion(displayText, editedText) || isSingleDeletion(editedText, displayText);
  const separator = [',', '.'].find((mark) => displayText.includes(mark) && !text.includes(mark));
  return isKeystroke && separator ? editedText.replaceAll(separator, '') : editedText;
}
