import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { getReferenceDate } from '@/domain/finance/analyticsPeriod';
import type { PeriodCashFlow } from '@/domain/finance/cashFlow';
import { listAmountTicks } from '@/domain/money/amountAxis';
import { formatPercent } from '@/domain/money/percent';
import { formatDate } from '@/domain/time/formatTime';
import { isInRange } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { Analytics } from '@/services/finance/analytics';

import { CASH_FLOW_SERIES } from './cashFlowSeries';
import { ChartCard, EmptyChartCard } from './ChartCard';
import { BarChart } from './charts/BarChart';
import { FigureRow } from './FigureRow';
import { useOpenTransactions } from './useOpenTransactions';

const TITLE = 'Income and spending';

function formatMonth({ range }: PeriodCashFlow): string {
  return formatDate(range.from, 'MMMM YYYY');
}

function SavedBadge({ percent, monthText }: { percent: number; monthText: string }) {
  const text = formatPercent(Math.abs(percent), useFormatters().locale);
  return percent < 0 ? (
    <Badge color="red" label={`${monthText}: ${text} over`} />
  ) : (
    <Badge color="green" label={`${monthText}: ${text} saved`} />
  );
}

export function CashFlowCard({ analytics: { months, filter } }: { analytics: Analytics }) {
  const formatters = useFormatters();
  const openTransactions = useOpenTransactions(filter);
  const referenceDate = getReferenceDate(filter.range, useToday());
  const [selectedIndex, setSelectedIndex] = useState(
    months.findIndex(({ range }) => isInRange(referenceDate, range)),
  );
  const selected = months[selectedIndex];
  const amountsMinor = months.flatMap((month) => [month.incomeMinor, month.spendingMinor]);
  if (!selected || amountsMinor.every((amountMinor) => amountMinor === 0)) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon={ChartColumn}
        hint="No income or spending in these months"
      />
    );
  }

  const formatAmount = (amountMinor: number) =>
    formatters.formatAmount(amountMinor, filter.currency);
  const groups = months.map((month) => ({
    axisLabel: formatDate(month.range.from, months.length > 12 ? 'MMM ’YY' : 'MMM'),
    accessibilityLabel: `${formatMonth(month)}, income ${formatAmount(month.incomeMinor)}, spending ${formatAmount(month.spendingMinor)}`,
    bars: CASH_FLOW_SERIES.map(({ field, color }) => ({ value: month[field], color })),
  }));

  return (
    <ChartCard
      title={TITLE}
      badge={
        selected.savedPercent !== null && (
          <SavedBadge
            percent={selected.savedPercent}
            monthText={formatDate(selected.range.from, 'MMM')}
          />
        )
      }
      rows={CASH_FLOW_SERIES.map(({ flow, title, field, color }) => (
        <FigureRow
          key={flow}
          title={title}
          subtitle={formatMonth(selected)}
          figure={formatAmount(selected[field])}
          swatchColor={color}
          onPress={() => openTransactions(title, { flow, range: selected.range })}
        />
      ))}
    >
      <BarChart
        label="Income and spending by month"
        groups={groups}
        yTicks={listAmountTicks([0, ...amountsMinor], filter.currency, formatters)}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </ChartCard>
  );
}
