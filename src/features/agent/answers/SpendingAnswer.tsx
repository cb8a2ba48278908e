import { useNavigation } from '@react-navigation/native';

import type { QueryOf } from '@/api/agentApi';
import { QueryView } from '@/components/ui/QueryView';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { formatCount, formatList } from '@/domain/text';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { readSpendingAnswer, type SpendingSummary } from '@/services/agent/answerQueries';

import { BudgetBar } from './BudgetAnswer';

type Props = {
  query: QueryOf<'spending'>;
  /** The server's text, which says when a category or account was not recognized. */
  reply: string;
};

export function SpendingAnswer({ query, reply }: Props) {
  const { navigate } = useNavigation();
  const today = useToday();
  const { formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const spendingQuery = useDatabaseQuery({
    key: ['spendingAnswer', query],
    topics: BUDGET_TOPICS,
    read: (db) => readSpendingAnswer(db, query),
  });

  function renderSummary({
    filter,
    amounts,
    category,
    account,
    progress,
    transactionCount,
  }: SpendingSummary) {
    const categoryName = query.categoryId && (category?.name ?? 'Deleted category');
    const title = [categoryName, account?.name, formatDateRange(query.range, today)]
      .filter(Boolean)
      .join(' · ');
    return (
      <Touchable onPress={() => navigate('TransactionList', { title, filter })}>
        <VStack gap="sm">
          {!progress && <Text color="textSecondary">{reply}</Text>}
          <Text>
            You’ve spent <Text weight="bold">{formatList(formatAmounts(amounts))}</Text>
            {progress && ` of ${formatAmount(progress.amountMinor, progress.budget.currency)}`}.
          </Text>
          {progress && <BudgetBar progress={progress} />}
          <Text variant="caption" color="textSecondary">
            {title} · {formatCount(transactionCount, 'transaction')}
          </Text>
        </VStack>
      </Touchable>
    );
  }

  return (
    <QueryView query={spendingQuery} isInline>
      {renderSummary}
    </QueryView>
  );
}
