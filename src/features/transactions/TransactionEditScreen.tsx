import { useId } from 'react';

import { NoAccounts } from '@/components/finance/NoAccounts';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { findDefaultAccount, listAccountBalances } from '@/database/repositories/accountRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

import { TransactionForm } from './TransactionForm';

export function TransactionEditScreen({ route }: ScreenProps<'TransactionEdit'>) {
  const { transactionId, initialValues } = route.params;
  const query = useDatabaseQuery({
    // A key per mount, because the form takes its defaults from the first result.
    key: ['transactionFormOptions', useId()],
    topics: ['account', 'category'],
    read: async (db) => ({
      accounts: await listAccountBalances(db),
      defaultAccountId: (await findDefaultAccount(db))?.id,
      tree: await getCategoryTree(db),
    }),
  });
  const options = query.data;
  const isNew = transactionId === undefined;

  if (!options || (isNew && options.defaultAccountId === undefined)) {
    return (
      <StackScreen title={isNew ? 'New transaction' : 'Transaction'} isForm>
        <QueryView query={query}>
          {() => <NoAccounts hint="A transaction needs an account. Add one first." />}
        </QueryView>
      </StackScreen>
    );
  }
  return (
    <EditorLoader title="Transaction" type="transaction" id={transactionId}>
      {(baseline) => (
        <TransactionForm {...options} baseline={baseline} initialValues={initialValues} />
      )}
    </EditorLoader>
  );
}
