import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { QueryOf } from '@/api/agentApi';
import { BUDGET_STATE_COLORS, formatRemaining } from '@/components/finance/BudgetCard';
import { ProgressBar } from '@/components/ui/Progress';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BudgetProgress } from '@/domain/finance/budgetProgress';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { listRelatedBudgets } from '@/services/agent/answerQueries';
import { SPACING } from '@/theme';

import { AnswerRows } from './AnswerRows';

export function BudgetBar({ progress }: { progress: BudgetProgress }) {
  return (
    <ProgressBar
      label={`${progress.category.name} budget`}
      fraction={progress.spentMinor / progress.amountMinor}
      color={BUDGET_STATE_COLORS[progress.state]}
    />
  );
}

function BudgetRow({ progress }: { progress: BudgetProgress }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const { id, currency } = progress.budget;
  return (
    <Touchable onPress={() => navigate('BudgetDetail', { budgetId: id })} style={styles.row}>
      <Text>
        {progress.category.name}:{' '}
        <Text weight="bold">
          {formatRemaining(formatAmount, progress.remainingMinor, currency)}
        </Text>
      </Text>
      <BudgetBar progress={progress} />
      <Text variant="caption" color="textSecondary">
        {formatAmount(progress.spentMinor, currency)} of{' '}
        {formatAmount(progress.amountMinor, currency)} · {formatDateRange(progress.window, today)}
      </Text>
    </Touchable>
  );
}

export function BudgetAnswer({ categoryId }: QueryOf<'budget'>) {
  const today = useToday();
  const budgetsQuery = useDatabaseQuery({
    key: ['budgetAnswer', categoryId, today],
    topics: BUDGET_TOPICS,
    read: (db) => listRelatedBudgets(db, categoryId, today),
  });
  const emptyText = categoryId ? 'That category has no budget yet.' : 'You have no budgets yet.';

  return (
    <QueryView query={budgetsQuery} isInline>
      {(progressList) =>
        progressList.length === 0 ? (
          <Text>{emptyText} Ask me to add one.</Text>
        ) : (
          <AnswerRows items={progressList}>
            {(progress) => <BudgetRow key={progress.budget.id} progress={progress} />}
          </AnswerRows>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs + SPACING.xxs },
});
