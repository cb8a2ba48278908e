import { getCurrencyExponent } from './currencies';
import type { AmountFormatter } from './formatAmount';
import { listIndexes } from '../collections';

const TARGET_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 5];
const MAGNITUDES = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'k' },
];

export type AxisTick = { value: number; label: string };
type AxisFormatters = { locale: string; formatAmount: AmountFormatter };

/** Returns two or more round, evenly spaced values that enclose `values`, in ascending order. */
export function listTickValues(values: readonly number[], minStep: number): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  // A step of at least 1% of the largest magnitude keeps abbreviated labels distinct.
  const roughStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, max / 100, -min / 100, minStep);
  const powerOfTen = 10 ** Math.floor(Math.log10(roughStep));
  const step = powerOfTen * (STEP_FACTORS.find((factor) => factor * powerOfTen >= roughStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const intervalCount = Math.max(1, Math.ceil(max / step) - firstIndex);
  return listIndexes(intervalCount + 1).map((index) => (firstIndex + index) * step);
}

/** Labels are abbreviated, as in "€1.5k". Hermes on iOS has no compact notation. */
export function listAmountTicks(
  amountsMinor: readonly number[],
  currency: string,
  { locale, formatAmount }: AxisFormatters,
): AxisTick[] {
  const unitMinor = 10 ** getCurrencyExponent(currency);

  function formatTick(amountMinor: number): string {
    const unitCount = Math.abs(amountMinor) / unitMinor;
    const { divisor = 1, suffix = '' } =
      MAGNITUDES.find((magnitude) => unitCount >= magnitude.divisor) ?? {};
    // One formatted unit supplies the sign, and the locale's position of the currency symbol.
    const template = formatAmount(Math.sign(amountMinor) * unitMinor, currency, {
      fraction: 'never',
    });
    return template.replace(/\p{Nd}/u, (unitCount / divisor).toLocaleString(locale) + suffix);
  }

  return listTickValues(amountsMinor, unitMinor).map((value) => ({
    value,
    label: value === 0 ? '0' : formatTick(value),
  }));
}
