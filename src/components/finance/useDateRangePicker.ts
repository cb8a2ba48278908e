import { getCalendarPeriod } from '@/domain/finance/analyticsPeriod';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { addDays, type DateRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

import { useDatePicker } from '../sheets/useDatePicker';
import { useOptionPicker } from '../sheets/useOptionPicker';

const PRESETS = [
  { label: 'This week', period: 'weekly', offset: 0 },
  { label: 'This month', period: 'monthly', offset: 0 },
  { label: 'Last month', period: 'monthly', offset: -1 },
  { label: 'This year', period: 'yearly', offset: 0 },
  { label: 'Last year', period: 'yearly', offset: -1 },
] as const;

/** The returned function offers presets and a custom range. It resolves to undefined on dismissal. */
export function useDateRangePicker() {
  const today = useToday();
  const { weekStart } = useSettings();
  const pickOption = useOptionPicker();
  const pickDate = useDatePicker();

  async function pickCustomRange(): Promise<DateRange | undefined> {
    const firstDate = await pickDate({ title: 'First day', value: null });
    const lastDate = firstDate && (await pickDate({ title: 'Last day', value: firstDate }));
    if (!firstDate || !lastDate) return undefined;
    return firstDate <= lastDate
      ? { from: firstDate, to: addDays(lastDate, 1) }
      : { from: lastDate, to: addDays(firstDate, 1) };
  }

  return async (): Promise<DateRange | undefined> => {
    const presetOptions = PRESETS.map(({ label, period, offset }) => {
      const value = getCalendarPeriod(period, today, weekStart, offset);
      return { label, value, description: formatDateRange(value, today) };
    });
    const selected = await pickOption<DateRange | 'custom'>({
      title: 'Dates',
      options: [...presetOptions, { label: 'Custom…', value: 'custom' }],
    });
    return selected === 'custom' ? pickCustomRange() : selected;
  };
}
