import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import type { AmountFormatter } from '@/domain/money/formatAmount';
import { formatRelativeDate, formatTime } from '@/domain/time/formatTime';
import {
  addMinutes,
  getDatePart,
  getTimePart,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@/domain/time/localTime';
import type { DevicePreferences } from '@/platform/types';

import { useToday } from './useClock';
import { useServices } from './useServices';

function createFormatters(
  { locale, uses24HourClock }: Pick<DevicePreferences, 'locale' | 'uses24HourClock'>,
  today: LocalDate,
  formatAmount: AmountFormatter,
) {
  const formatTimeOf = (value: LocalDateTime) => formatTime(getTimePart(value), uses24HourClock);
  return {
    locale,
    uses24HourClock,
    formatAmount,
    formatTime: (time: LocalTime) => formatTime(time, uses24HourClock),
    /** "Today", or "Mon 15 Mar". */
    formatDay: (date: LocalDate, pattern?: string) => formatRelativeDate(date, today, pattern),
    /** "Today, 09:30". */
    formatDateTime: (value: LocalDateTime) =>
      `${formatRelativeDate(getDatePart(value), today)}, ${formatTimeOf(value)}`,
    /** "09:30 – 11:00". */
    formatTimeRange: (startAt: LocalDateTime, durationMin: number) =>
      `${formatTimeOf(startAt)} – ${formatTimeOf(addMinutes(startAt, durationMin))}`,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const FormattersContext = createContext<Formatters | null>(null);

export function FormattersProvider({ children }: { children: ReactNode }) {
  const { adapters, formatAmount } = useServices();
  const today = useToday();
  const [{ locale, uses24HourClock }, setPreferences] = useState(() =>
    adapters.localization.getPreferences(),
  );
  // The clock format can change in the system settings while the app is in the background.
  useEffect(
    () =>
      adapters.appLifecycle.subscribe(() => setPreferences(adapters.localization.getPreferences())),
    [adapters],
  );
  const formatters = useMemo(
    () => createFormatters({ locale, uses24HourClock }, today, formatAmount),
    [locale, uses24HourClock, today, formatAmount],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) throw new Error('useFormatters must be called inside its provider');
  return formatters;
}
