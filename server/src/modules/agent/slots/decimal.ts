import type { Amount } from '../schemas/draftSchema.js';
import type { Question } from '../intents/intent.js';
import { getCurrencyExponent } from './currency.js';

const MAX_INTEGER_DIGITS = 12;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:([.,])(?:\d{2,3}\1)*\d{3})$/;

/** Returns `numeral` with "." as its only separator. `locale` decides only forms like "2,400". */
export function parseDecimal(numeral: string, locale: string): string | undefined {
  if (/^\d+$/.test(numeral)) return numeral;
  const [, integerText = '', separator = '', fraction] =
    /^([\d.,]*)([.,])(\d+)$/.exec(numeral) ?? [];
  if (fraction === undefined) return undefined;
  const integerDigits = integerText.replace(/\D/g, '');
  const hasOneSeparator = integerDigits === integerText;
  if (
    GROUPED_DIGITS.test(numeral) &&
    !(hasOneSeparator && (0.5).toLocaleString(locale).includes(separator))
  ) {
    return integerDigits + fraction;
  }
  const isValid =
    hasOneSeparator || (GROUPED_DIGITS.test(integerText) && !integerText.includes(separator));
  return isValid ? `${integerDigits || '0'}.${fraction}` : undefined;
}

/** Returns unsigned minor units, or a question when `currency` cannot represent the amount. */
export function resolveMinorUnits({ decimal }: Amount, currency: string): number | Question {
  const [integerDigits = '', fractionDigits = ''] = decimal.split('.');
  const exponent = getCurrencyExponent(currency);
  if (fractionDigits.length > exponent) {
    const limit = exponent === 0 ? 'no' : `at most ${exponent}`;
    return { slot: 'amount', reply: `${currency} has ${limit} decimals. What’s the amount?` };
  }
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return {
      slot: 'amount',
      reply: `An amount has at most ${MAX_INTEGER_DIGITS} digits. What should it be?`,
    };
  }
  return Number(integerDigits + fractionDigits.padEnd(exponent, '0'));
}

export function resolvePositiveMinorUnits(amount: Amount, currency: string): number | Question {
  return (
    resolveMinorUnits(amount, currency) || {
      slot: 'amount',
      reply: 'The amount has to be above zero. What should it be?',
    }
  );
}
