import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { BUDGET_PERIOD_LABELS } from '@/domain/finance/budget';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { formatDate } from '@/domain/time/formatTime';
import { useToday } from '@/hooks/useClock';

import type { AnalyticsPeriod } from './useAnalyticsPeriod';

const UNIT_OPTIONS = [
  { value: 'weekly', label: 'Week' },
  { value: 'monthly', label: 'Month' },
  { value: 'yearly', label: 'Year' },
  { value: 'custom', label: 'Custom' },
] as const;

/** Pressing the title returns to the current period, or picks another custom range. */
export function PeriodPicker({ period }: { period: AnalyticsPeriod }) {
  const { unit, range, selectUnit, stepPeriod } = period;
  const today = useToday();
  return (
    <>
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={selectUnit} />
      <PeriodStepper
        title={
          unit === 'monthly' ? formatDate(range.from, 'MMMM YYYY') : formatDateRange(range, today)
        }
        unitName={unit === 'custom' ? 'period' : BUDGET_PERIOD_LABELS[unit].unit}
        onStep={stepPeriod}
        onPressTitle={() => selectUnit(unit)}
      />
    </>
  );
}
