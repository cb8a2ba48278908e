import { useId } from 'react';

import { BUDGET_STATE_COLORS, formatRemaining } from '@/components/finance/BudgetCard';
import { Badge } from '@/components/ui/Badge';
import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getBudgetState } from '@/domain/finance/budgetProgress';
import { isWithinCategory } from '@/domain/finance/categoryTree';
import { parseAmount } from '@/domain/money/parseAmount';
import { getDatePart } from '@/domain/time/localTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import type { TransactionEditor } from './useTransactionForm';

/** Shows what the draft leaves of the budget that has the least left, of those that count it. */
export function BudgetEffectBadge({
  form: { values, currency, baseline },
}: {
  form: TransactionEditor;
}) {
  const { formatAmount, locale } = useFormatters();
  const date = getDatePart(values.occurredAt);
  const { data: progressList = [] } = useDatabaseQuery({
    // A key per mount and no transaction topic: a read after saving would count the draft twice.
    key: ['budgetEffect', useId(), values.categoryId, currency, date],
    topics: ['budget', 'category'],
    read: (db) =>
      listBudgetProgress(db, date, {
        excludedTransactionId: baseline?.id,
        isIncluded: ({ budget, category }, tree) =>
          budget.currency === currency && isWithinCategory(tree, values.categoryId, category.id),
      }),
  });
  const [progress] = [...progressList].sort(
    (first, second) => first.remainingMinor - second.remainingMinor,
  );
  if (!progress) return null;

  const parsed = parseAmount(values.amountText, currency, locale);
  const draftMinor = 'error' in parsed ? 0 : parsed.amountMinor;
  const { amountMinor, category } = progress;
  const spentMinor = progress.spentMinor + (values.type === 'expense' ? draftMinor : -draftMinor);
  const remainingText = formatRemaining(formatAmount, amountMinor - spentMinor, currency);
  return (
    <Badge
      color={BUDGET_STATE_COLORS[getBudgetState({ spentMinor, amountMinor })]}
      label={`${category.name}: ${remainingText}${draftMinor === 0 ? '' : ' after this'}`}
    />
  );
}
