import type { Transaction } from './transaction';

/** Returns the signed effect of `transaction` on the balance of `accountId`, one of its accounts. */
export function getBalanceChange(
  { type, amountMinor, toAccountId }: Transaction,
  accountId: string,
): number {
  return type === 'income' || toAccountId === accountId ? amountMinor : -amountMinor;
}

/** Maps each id to the balance after it. `transactions` are the account's latest, newest first. */
export function calculateRunningBalances(
  transactions: readonly Transaction[],
  account: { id: string; balanceMinor: number },
): Map<string, number> {
  const balancesById = new Map<string, number>();
  let { balanceMinor } = account;
  for (const transaction of transactions) {
    balancesById.set(transaction.id, balanceMinor);
    balanceMinor -= getBalanceChange(transaction, account.id);
  }
  return balancesById;
}
