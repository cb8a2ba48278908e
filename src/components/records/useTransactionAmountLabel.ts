import type { Transaction } from '@/domain/finance/transaction';
import { useAccounts } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that formats a transaction's signed amount, or '' when its account is gone. */
export function useTransactionAmountLabel() {
  const { formatAmount } = useFormatters();
  const { data: accounts } = useAccounts();
  return ({ type, amountMinor, accountId }: Transaction): string => {
    const currency = accounts?.find(({ id }) => id === accountId)?.currency;
    if (currency === undefined) return '';
    return formatAmount(type === 'expense' ? -amountMinor : amountMinor, currency, {
      showsPlusSign: type === 'income',
    });
  };
}
