import { getCurrencyExponent } from './currencies';

export const MAX_INTEGER_DIGITS = 12;
const IGNORED_CHARACTERS = /[\s'’$¢£¥\u20a0-\u20c0]/g;
const SIGN = /^[-−–+]/;
const SEPARATOR = /[.,]/g;
// Groups have three digits, or two before the last group in the Indian system.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;
const INVALID_NUMBER = { error: 'Enter a number, like 12.50' };

export type ParsedAmount = { amountMinor: number } | { error: string };
type DecimalDigits = { isNegative: boolean; integerDigits: string; fractionDigits: string };

export function getDecimalSeparator(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Returns the index of the decimal separator in `text`, or its length when there is none. */
function findDecimalIndex(text: string, locale: string): number {
  const separators = text.match(SEPARATOR) ?? [];
  const lastSeparator = separators.at(-1);
  if (lastSeparator === undefined) return text.length;
  const isGroupSeparator =
    separators.length === 1
      ? lastSeparator !== getDecimalSeparator(locale) && GROUPED_INTEGER.test(text)
      : separators.every((separator) => separator === lastSeparator);
  return isGroupSeparator ? text.length : text.indexOf(lastSeparator);
}

/** Splits typed `text` into digits. `locale` decides only the ambiguous form, as in "2,400". */
export function parseDecimal(text: string, locale: string): DecimalDigits | null {
  const signedText = text.replace(IGNORED_CHARACTERS, '');
  const unsignedText = signedText.replace(SIGN, '');
  const decimalIndex = findDecimalIndex(unsignedText, locale);
  const integerText = unsignedText.slice(0, decimalIndex);
  const fractionDigits = unsignedText.slice(decimalIndex + 1);
  const integerDigits = GROUPED_INTEGER.test(integerText)
    ? integerText.replace(SEPARATOR, '')
    : integerText;
  if (!/^\d+$/.test(integerDigits + fractionDigits)) return null;
  return {
    isNegative: signedText !== unsignedText && !signedText.startsWith('+'),
    integerDigits: integerDigits.replace(/^0+/, ''),
    fractionDigits,
  };
}

export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  if (text.trim() === '') return { error: 'Enter an amount' };
  const decimal = parseDecimal(text.normalize('NFKC').toUpperCase().replace(currency, ''), locale);
  if (decimal === null) return INVALID_NUMBER;

  const exponent = getCurrencyExponent(currency);
  if (decimal.fractionDigits.length > exponent) {
    return {
      error: exponent === 0 ? `${currency} has no decimals` : `Use at most ${exponent} decimals`,
    };
  }
  if (decimal.integerDigits.length > MAX_INTEGER_DIGITS) {
    return { error: `Use at most ${MAX_INTEGER_DIGITS} digits before the decimals` };
  }
  const magnitude = Number(decimal.integerDigits + decimal.fractionDigits.padEnd(exponent, '0'));
  return { amountMinor: decimal.isNegative && magnitude > 0 ? -magnitude : magnitude };
}
