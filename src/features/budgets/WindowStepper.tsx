import { StyleSheet, View } from 'react-native';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { BUDGET_PERIOD_LABELS, type Budget } from '@/domain/finance/budget';
import { getBudgetWindow } from '@/domain/finance/budgetWindow';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { formatDate } from '@/domain/time/formatTime';
import { getDayOfMonth } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { SPACING } from '@/theme';

type Props = {
  schedule: Pick<Budget, 'period' | 'startDate'>;
  /** 0 is the window that contains today. Pressing the title returns to it. */
  windowOffset: number;
  onChange(windowOffset: number): void;
};

export function WindowStepper({ schedule, windowOffset, onChange }: Props) {
  const today = useToday();
  const range = getBudgetWindow(schedule, today, windowOffset);
  const isCalendarMonth = schedule.period === 'monthly' && getDayOfMonth(range.from) === 1;
  return (
    <View style={styles.stepper}>
      <PeriodStepper
        title={
          isCalendarMonth ? formatDate(range.from, 'MMMM YYYY') : formatDateRange(range, today)
        }
        unitName={BUDGET_PERIOD_LABELS[schedule.period].unit}
        onStep={(direction) => onChange(windowOffset + direction)}
        onPressTitle={windowOffset === 0 ? undefined : () => onChange(0)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { margin: -SPACING.sm } });
