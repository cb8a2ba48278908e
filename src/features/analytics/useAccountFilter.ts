import { useState } from 'react';

import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { useOptionPicker } from '@/components/sheets/useOptionPicker';
import type { Account } from '@/domain/finance/account';
import { listCurrencies } from '@/domain/money/currencyAmounts';
import { useSettings } from '@/hooks/useSettings';

/** An account implies its currency, so choosing another currency clears the account. */
export function useAccountFilter(accounts: readonly Account[]) {
  const { defaultCurrency } = useSettings();
  const pickAccount = useAccountPicker();
  const pickOption = useOptionPicker();
  const [selection, setSelection] = useState<{ accountId?: string | null; currency?: string }>({});
  const currencies = listCurrencies(accounts, defaultCurrency);
  const account = accounts.find(({ id }) => id === selection.accountId);
  const currency =
    account?.currency ??
    currencies.find((code) => code === selection.currency) ??
    currencies[0] ??
    defaultCurrency;

  async function changeAccount() {
    const accountId = await pickAccount({ selectedId: account?.id, allLabel: 'All accounts' });
    if (accountId !== undefined) setSelection({ accountId, currency });
  }

  async function changeCurrency() {
    const options = currencies.map((code) => ({ value: code, label: code }));
    const code = await pickOption({ title: 'Currency', options, selectedValue: currency });
    if (code !== undefined && code !== currency) setSelection({ currency: code });
  }

  return {
    account,
    currency,
    hasSeveralCurrencies: currencies.length > 1,
    changeAccount,
    changeCurrency,
  };
}
