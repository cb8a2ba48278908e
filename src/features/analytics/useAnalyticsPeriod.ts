import { useState } from 'react';

import { useDateRangePicker } from '@/components/finance/useDateRangePicker';
import { getCalendarPeriod, shiftRange } from '@/domain/finance/analyticsPeriod';
import type { BudgetPeriod } from '@/domain/finance/budget';
import type { DateRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

/** `offset` counts periods from the current one, or from the custom `range`. */
type Selection = { offset: number } & (
  { unit: BudgetPeriod } | { unit: 'custom'; range: DateRange }
);

export type AnalyticsPeriod = ReturnType<typeof useAnalyticsPeriod>;

export function useAnalyticsPeriod() {
  const today = useToday();
  const { weekStart } = useSettings();
  const pickRange = useDateRangePicker();
  const [selection, setSelection] = useState<Selection>({ unit: 'monthly', offset: 0 });
  const baseRange =
    selection.unit === 'custom'
      ? selection.range
      : getCalendarPeriod(selection.unit, today, weekStart);

  async function selectUnit(unit: Selection['unit']) {
    if (unit !== 'custom') return setSelection({ unit, offset: 0 });
    const range = await pickRange();
    if (range) setSelection({ unit, range, offset: 0 });
  }

  return {
    unit: selection.unit,
    range: shiftRange(baseRange, selection.offset),
    selectUnit,
    stepPeriod: (direction: 1 | -1) =>
      setSelection((current) => ({ ...current, offset: current.offset + direction })),
  };
}
