import { z } from 'zod';

import { AmountField } from '@/components/finance/AmountField';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import type { AccountWithBalance } from '@/domain/finance/account';
import { formatAmountInput } from '@/domain/money/formatAmount';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { adjustAccountBalance } from '@/services/finance/accounts';

export function AdjustBalanceSheet({
  account,
  onClose,
}: {
  account: AccountWithBalance;
  onClose(): void;
}) {
  const execute = useExecuteCommand();
  const { locale } = useFormatters();
  const { id, currency } = account;
  const form = useValidatedForm({
    schema: z.object({ text: z.string() }).transform(({ text }, context) => ({
      balanceMinor: parseAmountField(context, { text, currency, locale, field: 'text' }),
    })),
    defaultValues: { text: formatAmountInput(account.balanceMinor, currency, locale) },
    async onSubmit({ balanceMinor }) {
      await execute((tx) => adjustAccountBalance(tx, id, balanceMinor), {
        undoMessage: 'Balance adjusted',
      });
      onClose();
    },
  });

  return (
    <Sheet
      title="Adjust balance"
      message="The opening balance changes by the difference, so nothing counts as income or spending."
      footer={<Button label="Set balance" isFlexible onPress={form.submit} />}
    >
      <AmountField
        label="Actual balance"
        currency={currency}
        allowsNegative
        selectTextOnFocus
        value={form.values.text}
        onChangeText={(text) => form.setValues({ text })}
        error={form.getError('text') ?? form.formError}
      />
    </Sheet>
  );
}
