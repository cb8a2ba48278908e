import { z } from 'zod';

import { useEditorForm } from '@/components/forms/useEditorForm';
import { budgetFieldsSchema, type Budget, type BudgetFields } from '@/domain/finance/budget';
import { getPeriodStart } from '@/domain/finance/budgetWindow';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { useToday } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createBudget, updateBudget } from '@/services/finance/budgets';

type BudgetValues = Omit<BudgetFields, 'amountMinor' | 'amountHistory'> & { amountText: string };

export function useBudgetForm(budget: Budget | null, initialValues: Partial<BudgetFields> = {}) {
  const execute = useExecuteCommand();
  const today = useToday();
  const { locale } = useFormatters();
  const { defaultCurrency, weekStart } = useSettings();
  const {
    categoryId = '',
    amountMinor,
    currency = defaultCurrency,
    period = 'monthly',
    startDate = getPeriodStart(period, today, weekStart),
  } = budget ?? initialValues;
  const amountText = amountMinor ? formatAmountInput(amountMinor, currency, locale) : '';

  function parseValues(values: BudgetValues, context: z.RefinementCtx) {
    // An invalid amount skips budgetFieldsSchema, so the category is checked here to report both.
    const { error } = budgetFieldsSchema.pick({ categoryId: true }).safeParse(values);
    for (const issue of error?.issues ?? []) context.addIssue({ ...issue });
    const input = { text: values.amountText, currency: values.currency, locale };
    return {
      ...values,
      amountMinor: parseAmountField(context, { ...input, field: 'amountMinor' }),
    };
  }

  return useEditorForm<BudgetValues, BudgetFields>({
    schema: z.preprocess(parseValues, budgetFieldsSchema),
    defaultValues: { ...budget, categoryId, amountText, currency, period, startDate },
    onSubmit: (fields) =>
      execute(
        async (tx) => {
          if (!budget) return createBudget(tx, fields);
          const changes = await resolveEditorChanges(tx, 'budget', budget, fields);
          return updateBudget(tx, budget.id, changes);
        },
        { undoMessage: budget ? 'Budget saved' : 'Budget added' },
      ),
  });
}
