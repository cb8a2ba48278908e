import { MINUS_SIGN } from './formatAmount';
import { getDecimalSeparator } from './parseAmount';

/** Returns null for a `baseline` of zero or less, against which a percentage has no meaning. */
export function calculatePercentChange(baseline: number, value: number): number | null {
  return baseline > 0 ? (100 * (value - baseline)) / baseline : null;
}

export function formatPercent(percent: number, locale: string, fractionDigitCount = 0): string {
  const digits = Math.abs(percent).toFixed(fractionDigitCount);
  const sign = percent < 0 && Number(digits) > 0 ? MINUS_SIGN : '';
  return `${sign}${digits.replace('.', () => getDecimalSeparator(locale))}%`;
}

/** Formats a positive `part` of `total`, without rounding it to zero. */
export function formatShare(part: number, total: number): string {
  const percent = (100 * part) / total;
  return percent < 1 ? '<1%' : `${Math.round(percent)}%`;
}
