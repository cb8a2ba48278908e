import {
  listTransactionSummaries,
  type TransactionSummary,
} from '@/database/repositories/transactionRepository';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LEDGER_TOPICS } from '@/hooks/useFinance';
import type { Selection } from '@/hooks/useSelection';
import { useShowSnackbar } from '@/stores/snackbarStore';

export type TransactionSelectionOptions = {
  filter: TransactionFilter;
  loadedTransactions: readonly TransactionSummary[];
  selection: Selection;
};

/** The selected matches of `filter`. All matches are read only if the selection exceeds the page. */
export function useSelectedTransactions({
  filter,
  loadedTransactions,
  selection,
}: TransactionSelectionOptions) {
  const showSnackbar = useShowSnackbar();
  const selectedIds = new Set(selection.selectedIds);
  const isSelected = ({ id }: TransactionSummary) => selectedIds.has(id);
  const loadedSelection = loadedTransactions.filter(isSelected);
  const exceedsPage = loadedSelection.length < selectedIds.size;
  const query = useDatabaseQuery({
    key: ['transactionSummaries', filter],
    topics: LEDGER_TOPICS,
    isEnabled: exceedsPage,
    read: (db) => listTransactionSummaries(db, filter),
  });

  async function selectAll() {
    const { data, isSuccess } = await query.refetch();
    if (isSuccess) selection.selectIds(data.map(({ id }) => id));
    else showSnackbar({ message: 'Couldn’t select all transactions. Try again' });
  }

  return {
    selected: exceedsPage && query.data ? query.data.filter(isSelected) : loadedSelection,
    isLoading: query.isFetching,
    selectAll,
  };
}
