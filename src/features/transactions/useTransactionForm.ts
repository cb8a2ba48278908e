import { useState } from 'react';
import { z } from 'zod';

import { useEditorForm } from '@/components/forms/useEditorForm';
import { setDeviceValue } from '@/database/deviceValues';
import { LAST_ACCOUNT_ID } from '@/database/repositories/accountRepository';
import type { WriteTransaction } from '@/database/types';
import type { AccountWithBalance } from '@/domain/finance/account';
import type { CategoryTree } from '@/domain/finance/categoryTree';
import {
  transactionFieldsSchema,
  type Transaction,
  type TransactionFields,
  type TransactionInput,
} from '@/domain/finance/transaction';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { useLocalNow } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createTransaction, updateTransaction } from '@/services/finance/transactions';

type TransactionValues = Omit<TransactionFields, 'amountMinor'> & { amountText: string };

export type TransactionFormOptions = {
  baseline: Transaction | null;
  initialValues?: Partial<TransactionInput>;
  accounts: readonly AccountWithBalance[];
  defaultAccountId: string | undefined;
  tree: CategoryTree;
};

async function saveTransaction(
  tx: WriteTransaction,
  baseline: Transaction | null,
  fields: TransactionFields,
) {
  if (baseline) {
    return updateTransaction(
      tx,
      baseline.id,
      await resolveEditorChanges(tx, 'transaction', baseline, fields),
    );
  }
  await setDeviceValue(tx, LAST_ACCOUNT_ID, fields.accountId);
  return createTransaction(tx, fields);
}

export function useTransactionForm({
  baseline,
  initialValues = {},
  accounts,
  defaultAccountId = '',
  tree,
}: TransactionFormOptions) {
  const execute = useExecuteCommand();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const [openedAt] = useState(useLocalNow());
  const getCurrency = (id: string) =>
    accounts.find((account) => account.id === id)?.currency ?? defaultCurrency;
  const source = baseline ?? initialValues;
  const accountId = source.accountId || defaultAccountId;

  const form = useEditorForm<TransactionValues, TransactionFields>({
    schema: z.preprocess(
      (values: TransactionValues, context) => ({
        ...values,
        amountMinor: parseAmountField(context, {
          text: values.amountText,
          currency: getCurrency(values.accountId),
          locale,
          field: 'amountMinor',
        }),
      }),
      transactionFieldsSchema,
    ),
    defaultValues: {
      type: source.type ?? 'expense',
      amountText: source.amountMinor
        ? formatAmountInput(source.amountMinor, getCurrency(accountId), locale)
        : '',
      accountId,
      toAccountId: source.toAccountId ?? null,
      categoryId: source.categoryId ?? null,
      occurredAt: source.occurredAt ?? openedAt,
      note: source.note ?? '',
      holdingId: source.holdingId ?? null,
      automationRunId: baseline?.automationRunId ?? null,
    },
    onSubmit: (fields) =>
      execute((tx) => saveTransaction(tx, baseline, fields), {
        undoMessage: baseline ? 'Transaction saved' : 'Transaction added',
      }),
  });

  const { type, categoryId } = form.values;
  const isRefund =
    type === 'income' && categoryId !== null && tree.storedById.get(categoryId)?.kind === 'expense';
  return {
    ...form,
    baseline,
    accounts,
    tree,
    isRefund,
    currency: getCurrency(form.values.accountId),
  };
}

export type TransactionEditor = ReturnType<typeof useTransactionForm>;
