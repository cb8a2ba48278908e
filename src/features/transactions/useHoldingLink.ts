import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import { useRecords } from '@/hooks/useRecords';

import type { TransactionEditor } from './useTransactionForm';

export function useHoldingLink({ values, setValues, accounts }: TransactionEditor) {
  const pickOption = useOptionPicker();
  const { data: holdings = [] } = useRecords('holding');

  async function changeHolding() {
    const holdingOptions = holdings.map(({ id, symbol, accountId }) => ({
      value: id,
      label: symbol,
      description: accounts.find((account) => account.id === accountId)?.name,
    }));
    const holdingId = await pickOption<string | null>({
      title: 'Investment',
      message:
        holdings.length === 0
          ? 'Add holdings in the Investments tab.'
          : 'Without a category, a linked transaction is neither spending nor income.',
      options: [{ value: null, label: 'None' }, ...holdingOptions],
      selectedValue: values.holdingId,
    });
    if (holdingId !== undefined) setValues({ holdingId });
  }

  return { holding: holdings.find(({ id }) => id === values.holdingId), changeHolding };
}
