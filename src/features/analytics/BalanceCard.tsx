import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';

import { FittedText } from '@/components/ui/FittedText';
import { VStack } from '@/components/ui/Stack';
import { getPointDate } from '@/domain/finance/balanceTrend';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { listAmountTicks } from '@/domain/money/amountAxis';
import { formatDate } from '@/domain/time/formatTime';
import { addDays } from '@/domain/time/localTime';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import type { Analytics } from '@/services/finance/analytics';

import { ChartCard, ChartNote, EmptyChartCard } from './ChartCard';
import { LineChart } from './charts/LineChart';
import { FigureRow } from './FigureRow';
import { useOpenTransactions } from './useOpenTransactions';

const TITLE = 'Balance trend';

export function BalanceCard({ analytics: { balanceTrend, filter } }: { analytics: Analytics }) {
  const { balancesMinor, openingMinor, daysPerPoint } = balanceTrend;
  const { currency } = filter;
  const today = useToday();
  const formatters = useFormatters();
  const openTransactions = useOpenTransactions(filter);
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const yTicks = useMemo(() => {
    // A constant balance has no range of its own, so its axis runs from zero.
    const isConstant = new Set(balancesMinor).size === 1;
    return listAmountTicks(
      isConstant ? [0, ...balancesMinor] : balancesMinor,
      currency,
      formatters,
    );
  }, [balancesMinor, currency, formatters]);
  if (openingMinor === 0 && balancesMinor.every((amountMinor) => amountMinor === 0)) {
    return <EmptyChartCard title={TITLE} icon={ChartLine} hint="No balance in this period" />;
  }

  const formatBalance = (amountMinor: number) => formatters.formatAmount(amountMinor, currency);
  const selectedIndex = Math.min(touchedIndex, balancesMinor.length - 1);
  const balanceMinor = balancesMinor[selectedIndex] ?? openingMinor;
  const date = getPointDate(balanceTrend, selectedIndex);
  const dateText = `${formatters.formatDay(date)}${date > today ? ' (upcoming)' : ''}`;
  const range = { from: filter.range.from, to: addDays(date, 1) };
  const summary = [
    TITLE,
    `opening ${formatBalance(openingMinor)}`,
    `lowest ${formatBalance(Math.min(...balancesMinor))}`,
    `highest ${formatBalance(Math.max(...balancesMinor))}`,
  ];

  return (
    <ChartCard
      title={TITLE}
      rows={
        <FigureRow
          title={`Change from ${formatBalance(openingMinor)}`}
          subtitle={formatDateRange(range, today)}
          figure={formatters.formatAmount(balanceMinor - openingMinor, currency, {
            showsPlusSign: true,
          })}
          onPress={() => openTransactions('Balance change', { range })}
        />
      }
    >
      <VStack>
        <FittedText variant="title" color={balanceMinor < 0 ? 'red' : 'text'}>
          {formatBalance(balanceMinor)}
        </FittedText>
        <ChartNote>{`${dateText} · excludes holdings`}</ChartNote>
      </VStack>
      <LineChart
        label={summary.join(', ')}
        values={balancesMinor}
        yTicks={yTicks}
        getAxisLabel={(index) =>
          formatDate(getPointDate(balanceTrend, index), daysPerPoint > 1 ? 'MMM ’YY' : 'D MMM')
        }
        selectedIndex={selectedIndex}
        selectedText={`${dateText}, ${formatBalance(balanceMinor)}`}
        onSelect={setTouchedIndex}
      />
      {balancesMinor.length === 1 && <ChartNote>A line appears once there are two days.</ChartNote>}
    </ChartCard>
  );
}
