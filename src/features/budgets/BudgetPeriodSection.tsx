import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BudgetCard } from '@/components/finance/BudgetCard';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { BudgetPeriod } from '@/domain/finance/budget';
import { getPeriodStart } from '@/domain/finance/budgetWindow';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

import { BudgetSummaryCard } from './BudgetSummaryCard';
import { useBudgetPeriod } from './useBudgetPeriod';
import { WindowStepper } from './WindowStepper';

/** The weekly, monthly or yearly budgets under their own stepper. */
export function BudgetPeriodSection({ period }: { period: BudgetPeriod }) {
  const navigation = useNavigation();
  const { weekStart } = useSettings();
  const startDate = getPeriodStart(period, useToday(), weekStart);
  const [windowOffset, setWindowOffset] = useState(0);
  const query = useBudgetPeriod(period, windowOffset);

  return (
    <VStack gap="md">
      <WindowStepper
        schedule={{ period, startDate }}
        windowOffset={windowOffset}
        onChange={setWindowOffset}
      />
      <QueryView query={query} isInline>
        {({ summaries, progressList }) => (
          <>
            {summaries.map((summary) => (
              <BudgetSummaryCard
                key={summary.currency}
                summary={summary}
                hasEnded={windowOffset < 0}
              />
            ))}
            {progressList.map((progress) => (
              <BudgetCard
                key={progress.budget.id}
                progress={progress}
                showsDates={
                  progress.window.from !== getPeriodStart(period, progress.window.from, weekStart)
                }
                onPress={() =>
                  navigation.navigate('BudgetDetail', {
                    budgetId: progress.budget.id,
                    windowOffset,
                  })
                }
              />
            ))}
            {progressList.length === 0 && (
              <Card>
                <Text color="textSecondary" align="center">
                  Your {period} budgets start later.
                </Text>
              </Card>
            )}
          </>
        )}
      </QueryView>
    </VStack>
  );
}
