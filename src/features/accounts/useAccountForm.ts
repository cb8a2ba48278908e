import { z } from 'zod';

import { useEditorForm } from '@/components/forms/useEditorForm';
import {
  accountFieldsSchema,
  type Account,
  type AccountFields,
  type AccountInput,
} from '@/domain/finance/account';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';
import { resolveEditorChanges } from '@/services/editorChanges';
import { createAccount, updateAccount } from '@/services/finance/accounts';

type AccountValues = Omit<AccountFields, 'openingBalanceMinor'> & { balanceText: string };

export function useAccountForm(account: Account | null, initialValues: Partial<AccountInput> = {}) {
  const execute = useExecuteCommand();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const {
    name = '',
    type = 'bank',
    currency = defaultCurrency,
    openingBalanceMinor,
    archived = false,
  } = account ?? initialValues;
  const balanceText = openingBalanceMinor
    ? formatAmountInput(openingBalanceMinor, currency, locale)
    : '';

  return useEditorForm<AccountValues, AccountFields>({
    schema: z.preprocess(
      (values: AccountValues, context) => ({
        ...values,
        openingBalanceMinor: parseAmountField(context, {
          text: values.balanceText.trim() || '0',
          currency: values.currency,
          locale,
          field: 'openingBalanceMinor',
        }),
      }),
      accountFieldsSchema,
    ),
    defaultValues: { name, type, currency, archived, balanceText },
    onSubmit: (fields) =>
      account
        ? execute(
            async (tx) =>
              updateAccount(
                tx,
                account.id,
                await resolveEditorChanges(tx, 'account', account, fields),
              ),
            { undoMessage: 'Account saved' },
          )
        : execute((tx) => createAccount(tx, fields)),
  });
}
