import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { NoTransactions } from '@/components/finance/NoTransactions';
import { TransactionList } from '@/components/finance/TransactionList';
import { useGoBackWhenDeleted } from '@/components/finance/useGoBackWhenDeleted';
import { useActionMenu } from '@/components/sheets/useActionMenu';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { getAccountBalance } from '@/database/repositories/accountRepository';
import type { Account } from '@/domain/finance/account';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ACCOUNT_TOPICS } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';

import { AccountSummary } from './AccountSummary';
import { useAccountActions } from './useAccountActions';

function AccountHeaderActions({ account }: { account: Account }) {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const { toggleArchived, requestDelete } = useAccountActions();
  const openMenu = () =>
    showMenu(account.name, [
      {
        ...(account.archived
          ? { label: 'Restore account', icon: ArchiveRestore }
          : { label: 'Archive account', icon: Archive }),
        onPress: () => toggleArchived(account),
      },
      {
        label: 'Delete account',
        icon: Trash2,
        isDestructive: true,
        onPress: () => requestDelete(account),
      },
    ]);
  return (
    <>
      <IconButton
        icon={Pencil}
        size={20}
        label="Edit account"
        onPress={() => navigation.navigate('AccountEdit', { accountId: account.id })}
      />
      <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />
    </>
  );
}

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>) {
  const { accountId } = route.params;
  const navigation = useNavigation();
  const query = useDatabaseQuery({
    key: ['accountBalance', accountId],
    topics: ACCOUNT_TOPICS,
    read: (db) => getAccountBalance(db, accountId),
  });
  useGoBackWhenDeleted(query);
  const addTransaction = () =>
    navigation.navigate('TransactionEdit', { initialValues: { accountId } });

  return (
    <StackScreen
      title={query.data?.name ?? 'Account'}
      headerActions={
        query.data?.deletedAt === null && <AccountHeaderActions account={query.data} />
      }
    >
      <QueryView query={query}>
        {(account) => (
          <TransactionList
            filter={{ accountId }}
            account={account}
            header={<AccountSummary account={account} />}
            empty={<NoTransactions hint="What goes in and out of this account shows here." />}
            onAdd={account.archived ? undefined : addTransaction}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
