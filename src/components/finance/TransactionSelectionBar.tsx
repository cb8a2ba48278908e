import CheckCheck from 'lucide-react-native/icons/check-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { TransactionListItem } from '@/database/repositories/transactionRepository';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { formatCount } from '@/domain/text';
import { useRunCommand } from '@/hooks/useCommand';
import type { Selection } from '@/hooks/useSelection';
import type { Command } from '@/services/executeCommand';
import { categorizeTransactions, deleteTransactions } from '@/services/finance/transactions';
import { useShowSnackbar } from '@/stores/snackbarStore';

import { useCategoryPicker } from './useCategoryPicker';
import { IconButton } from '../ui/IconButton';
import { SelectionBar } from '../ui/SelectionBar';

type Props = {
  /** The loaded rows. */
  transactions: readonly TransactionListItem[];
  selection: Selection;
  /** Keeps multi-select active after a bulk action. */
  staysActive?: boolean;
};

export function TransactionSelectionBar({ transactions, selection, staysActive = false }: Props) {
  const runCommand = useRunCommand();
  const showSnackbar = useShowSnackbar();
  const pickCategory = useCategoryPicker();
  const selected = transactions.filter(({ id }) => selection.selectedIds.includes(id));
  const categorizable = selected.filter(({ flow }) => flow !== null);
  const getIds = (items: readonly TransactionListItem[]) => items.map(({ id }) => id);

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

  const deleteSelection = () =>
    runBulkCommand(
      (tx) => deleteTransactions(tx, getIds(selected)),
      `${formatCount(selected.length, 'transaction')} deleted`,
    );

  return (
    <SelectionBar selectedCount={selected.length} onCancel={selection.clearSelection}>
      <IconButton
        icon={CheckCheck}
        color="text"
        label="Select all shown"
        onPress={() => selection.selectIds(getIds(transactions))}
      />
      <IconButton
        icon={Tag}
        color="accent"
        label="Categorise selected"
        isDisabled={categorizable.length === 0}
        onPress={categorizeSelection}
      />
      <IconButton
        icon={Trash2}
        color="red"
        label="Delete selected"
        isDisabled={selected.length === 0}
        onPress={deleteSelection}
      />
    </SelectionBar>
  );
}
