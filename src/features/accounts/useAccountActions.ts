import { useConfirm } from '@/components/sheets/useConfirm';
import { isAccountUsed } from '@/database/repositories/accountRepository';
import type { Account } from '@/domain/finance/account';
import { quoteTitle } from '@/domain/text';
import { useRunCommand } from '@/hooks/useCommand';
import { deleteAccount, setAccountArchived } from '@/services/finance/accounts';
import { useShowSnackbar } from '@/stores/snackbarStore';

/** Each action resolves to true when it has changed the account. */
export function useAccountActions() {
  const runCommand = useRunCommand();
  const confirm = useConfirm();
  const showSnackbar = useShowSnackbar();

  async function toggleArchived({ id, name, archived }: Account): Promise<boolean> {
    const undoMessage = `${quoteTitle(name)} ${archived ? 'restored' : 'archived'}`;
    return Boolean(
      await runCommand((tx) => setAccountArchived(tx, id, !archived), { undoMessage }),
    );
  }

  async function requestDelete(account: Account): Promise<boolean> {
    const name = quoteTitle(account.name);
    const usage = await runCommand((tx) => isAccountUsed(tx.db, account.id));
    if (!usage?.result) {
      const undoMessage = `${name} deleted`;
      return Boolean(await runCommand((tx) => deleteAccount(tx, account.id), { undoMessage }));
    }
    if (account.archived) {
      showSnackbar({ message: `${name} has transactions or holdings, so it stays archived` });
      return false;
    }
    const shouldArchive = await confirm({
      title: `${name} can’t be deleted`,
      message:
        'It has transactions or holdings. Archive it to keep its history and take it out of the account pickers.',
      confirmLabel: 'Archive',
    });
    return shouldArchive && toggleArchived(account);
  }

  return { toggleArchived, requestDelete };
}
