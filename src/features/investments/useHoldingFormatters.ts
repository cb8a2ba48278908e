import type { Valuation } from '@/domain/finance/portfolio';
import { formatPercent } from '@/domain/money/percent';
import { formatAge } from '@/domain/time/formatTime';
import { toDeviceDate, type Instant } from '@/domain/time/localTime';
import { useLocalNow } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme';

export function getGainColor({ gainMinor }: Valuation): ColorName {
  if (gainMinor === 0) return 'textSecondary';
  return gainMinor > 0 ? 'green' : 'red';
}

export function useHoldingFormatters() {
  const { formatAmount, locale } = useFormatters();
  const now = toDeviceDate(useLocalNow());
  return {
    locale,
    formatAmount,
    formatPriceAge: (priceUpdatedAt: Instant) => formatAge(priceUpdatedAt, now),
    /** "+€560.00 · 17.1%", or only the amount when the cost basis is zero. */
    formatGain({ gainMinor, gainPercent, currency }: Valuation): string {
      const amountText = formatAmount(gainMinor, currency, { showsPlusSign: true });
      if (gainPercent === null) return amountText;
      return `${amountText} · ${formatPercent(Math.abs(gainPercent), locale, 1)}`;
    },
  };
}
