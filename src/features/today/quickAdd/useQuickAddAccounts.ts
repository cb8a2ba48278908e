import { findDefaultAccount, listAccounts } from '@/database/repositories/accountRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useQuickAddAccounts() {
  return useDatabaseQuery({
    key: ['quickAddAccounts'],
    topics: ['account', 'device_value'],
    read: async (db) => ({
      accounts: await listAccounts(db),
      defaultAccount: await findDefaultAccount(db),
    }),
  });
}
