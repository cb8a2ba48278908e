import CheckCheck from 'lucide-react-native/icons/check-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { TransactionSummary } from '@/database/repositories/transactionRepository';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { formatCount } from '@/domain/text';
import { useRunCommand } from '@/hooks/useCommand';
import type { Command } from '@/services/executeCommand';
import { categorizeTransactions, deleteTransactions } from '@/services/finance/transactions';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { useCategoryPicker } from './useCategoryPicker';
import {
  useSelectedTransactions,
  type TransactionSelectionOptions,
} from './useSelectedTransactions';
import { useConfirm } from '../sheets/useConfirm';
import { IconButton } from '../ui/IconButton';
import { SelectionBar } from '../ui/SelectionBar';

// The snackbar's Undo is brief, and Recently deleted restores one record at a time.
const MAX_UNCONFIRMED_DELETE_COUNT = 20;

type Props = TransactionSelectionOptions & {
  /** Keeps multi-select active after a bulk action. */
  staysActive?: boolean;
};

export function TransactionSelectionBar({ staysActive = false, ...options }: Props) {
  const { selection } = options;
  const runCommand = useRunCommand();
  const showSnackbar = useShowSnackbar();
  const pickCategory = useCategoryPicker();
  const confirm = useConfirm();
  const { selected, isLoading, selectAll } = useSelectedTransactions(options);
  const categorizable = selected.filter(({ flow }) => flow !== null);
  const getIds = (items: readonly TransactionSummary[]) => items.map(({ id }) => id);

  async function runBulkCommand(command: Command<void>, undoMessage: string) {
    if (!(await runCommand(command, { undoMessage }))) return;
    if (staysActive) selection.selectIds([]);
    else selection.clearSelection();
  }

  async function categorizeSelection() {
    const hasSpending = categorizable.some(({ flow }) => flow === 'spending');
    if (hasSpending && categorizable.some(({ flow }) => flow === 'income')) {
      return showSnackbar({ message: 'Select only expenses or only income to categorise them' });
    }
    // A refund without a category would count as income.
    const hasRefund = hasSpending && categorizable.some(({ type }) => type === 'income');
    const countLabel = formatCount(categorizable.length, 'transaction');
    const categoryId = await pickCategory({
      title: `Categorise ${countLabel}`,
      kind: hasSpending ? 'expense' : 'income',
      noneLabel: hasRefund ? undefined : UNCATEGORIZED_LABEL,
    });
    if (categoryId === undefined) return;
    await runBulkCommand(
      (tx) => categorizeTransactions(tx, getIds(categorizable), categoryId),
      `${countLabel} categorised`,
    );
  }

  async function deleteSelection() {
    const countLabel = formatCount(selected.length, 'transaction');
    const isConfirmed =
      selected.length <= MAX_UNCONFIRMED_DELETE_COUNT ||
      (await confirm({
        title: `Delete ${countLabel}?`,
        message: 'They will no longer count in your balances, budgets and analytics.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await runBulkCommand((tx) => deleteTransactions(tx, getIds(selected)), `${countLabel} deleted`);
  }

  return (
    <SelectionBar selectedCount={selected.length} onCancel={selection.clearSelection}>
      <IconButton icon={CheckCheck} color="text" label="Select all" onPress={selectAll} />
      <IconButton
        icon={Tag}
        color="accent"
        label="Categorise selected"
        isDisabled={isLoading || categorizable.length === 0}
        onPress={categorizeSelection}
      />
      <IconButton
        icon={Trash2}
        color="red"
        label="Delete selected"
        isDisabled={isLoading || selected.length === 0}
        onPress={deleteSelection}
      />
    </SelectionBar>
  );
}
