import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { BUDGET_PERIOD_LABELS, type BudgetPeriod } from '@/domain/finance/budget';
import type { AdherencePoint } from '@/domain/finance/budgetAdherence';
import {
  getBudgetPercent,
  getBudgetState,
  type BudgetProgress,
} from '@/domain/finance/budgetProgress';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { listTickValues } from '@/domain/money/amountAxis';
import { formatPercent } from '@/domain/money/percent';
import { formatDate } from '@/domain/time/formatTime';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { Analytics } from '@/services/finance/analytics';

import { ChartCard, ChartNote, EmptyChartCard } from './ChartCard';
import { BarChart } from './charts/BarChart';
import { FigureRow } from './FigureRow';
import { useOpenTransactions } from './useOpenTransactions';

const TITLE = 'Budget adherence';
const LIMIT_PERCENT = 100;
const AXIS_PATTERNS = { weekly: 'D MMM', monthly: 'MMM', yearly: 'YYYY' };
const BAR_COLORS = { normal: 'green', amber: 'amberBar', red: 'red' } as const;

function getUsedPercent({ spentMinor, amountMinor }: AdherencePoint): number {
  return (100 * spentMinor) / amountMinor;
}

function AdherenceBadge({ progressList }: Pick<AdherencePoint, 'progressList'>) {
  const withinCount = progressList.filter(({ state }) => state !== 'red').length;
  return (
    <Badge
      color={withinCount === progressList.length ? 'green' : 'amber'}
      label={`${withinCount} of ${progressList.length} kept`}
    />
  );
}

export function AdherenceCard({ analytics: { adherence, filter } }: { analytics: Analytics }) {
  const { currency } = filter;
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount, locale } = useFormatters();
  const openTransactions = useOpenTransactions({ currency, flow: 'spending' });
  const [selection, setSelection] = useState<{ period: BudgetPeriod; index?: number }>({
    period: 'monthly',
  });
  const series = adherence.find(({ period }) => period === selection.period) ?? adherence[0];
  const points = series?.points ?? [];
  const selectedIndex = Math.min(selection.index ?? Infinity, points.length - 1);
  const selected = points[selectedIndex];
  if (!series || !selected) {
    return (
      <EmptyChartCard title={TITLE} icon={Gauge} hint={`No ${currency} budgets in this period`}>
        <TextButton
          label="Add budget"
          onPress={() => navigation.navigate('BudgetEdit', { initialValues: { currency } })}
        />
      </EmptyChartCard>
    );
  }

  const formatUsage = ({ spentMinor, amountMinor }: AdherencePoint | BudgetProgress) =>
    `${formatAmount(spentMinor, currency)} of ${formatAmount(amountMinor, currency)}`;
  const describePoint = (point: AdherencePoint) =>
    `${formatDateRange(point.range, today)}: ${getBudgetPercent(point)}% used, ${formatUsage(point)}`;
  const groups = points.map((point) => ({
    axisLabel: formatDate(point.range.from, AXIS_PATTERNS[series.period]),
    accessibilityLabel: describePoint(point),
    bars: [{ value: getUsedPercent(point), color: BAR_COLORS[getBudgetState(point)] }],
  }));
  const yTicks = listTickValues([0, LIMIT_PERCENT, ...points.map(getUsedPercent)], 1).map(
    (value) => ({ value, label: formatPercent(value, locale) }),
  );
  const rows = [...selected.progressList]
    .sort((first, second) => getBudgetPercent(second) - getBudgetPercent(first))
    .map((progress) => {
      const { budget, category, window: range, state } = progress;
      const ownDates =
        range.from === selected.range.from ? '' : ` · ${formatDateRange(range, today)}`;
      return (
        <FigureRow
          key={budget.id}
          title={category.name}
          subtitle={formatUsage(progress) + ownDates}
          figure={`${getBudgetPercent(progress)}%`}
          swatchColor={BAR_COLORS[state]}
          onPress={() => openTransactions(category.name, { categoryId: category.id, range })}
        />
      );
    });

  return (
    <ChartCard
      title={TITLE}
      badge={<AdherenceBadge progressList={selected.progressList} />}
      rows={rows}
    >
      {adherence.length > 1 && (
        <SegmentedControl
          label="Budget period"
          options={adherence.map(({ period }) => ({
            value: period,
            label: BUDGET_PERIOD_LABELS[period].adjective,
          }))}
          value={series.period}
          onChange={(period) => setSelection({ period })}
        />
      )}
      <BarChart
        label="Share of budgets used"
        groups={groups}
        yTicks={yTicks}
        limit={LIMIT_PERCENT}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelection({ period: series.period, index })}
      />
      <ChartNote>{describePoint(selected)}</ChartNote>
      {filter.accountId !== undefined && <ChartNote>Budgets count all accounts.</ChartNote>}
    </ChartCard>
  );
}
