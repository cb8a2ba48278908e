import { listAccountBalances, listAccounts } from '@/database/repositories/accountRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The topics of a query that lists or sums transactions. */
export const LEDGER_TOPICS = ['transaction', 'account', 'category', 'holding'] as const;
export const BUDGET_TOPICS = [...LEDGER_TOPICS, 'budget'] as const;
export const ACCOUNT_TOPICS = ['account', 'transaction', 'holding'] as const;

export function useCategoryTree() {
  return useDatabaseQuery({ key: ['categoryTree'], topics: ['category'], read: getCategoryTree });
}

/** Includes archived accounts. */
export function useAccounts() {
  return useDatabaseQuery({ key: ['accounts'], topics: ACCOUNT_TOPICS, read: listAccounts });
}

/** Sums every transaction, so prefer useAccounts where no balance is shown. */
export function useAccountBalances() {
  return useDatabaseQuery({
    key: ['accountBalances'],
    topics: ACCOUNT_TOPICS,
    read: listAccountBalances,
  });
}
