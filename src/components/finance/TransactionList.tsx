import type { ReactElement, ReactNode } from 'react';

import {
  getTransactionPage,
  type TransactionListItem,
} from '@/database/repositories/transactionRepository';
import { groupBy } from '@/domain/collections';
import type { AccountWithBalance } from '@/domain/finance/account';
import { calculateRunningBalances } from '@/domain/finance/balances';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { getDatePart, type LocalDate } from '@/domain/time/localTime';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { LEDGER_TOPICS } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { usePageLimit } from '@/hooks/usePageLimit';
import { useSelection } from '@/hooks/useSelection';

import { TransactionRow } from './TransactionRow';
import { TransactionSelectionBar } from './TransactionSelectionBar';
import { Fab } from '../ui/Fab';
import { GroupedList } from '../ui/GroupedList';
import { QueryView } from '../ui/QueryView';
import type { SectionHeaderProps } from '../ui/SectionHeader';
import { VStack } from '../ui/Stack';

type Props = {
  filter: TransactionFilter;
  header?: ReactElement;
  empty: ReactNode;
  /** Shows this account's running balance. `filter` must select all of its transactions. */
  account?: AccountWithBalance;
  isInitiallySelecting?: boolean;
  /** Shows "+". */
  onAdd?(): void;
};

/** A paged list grouped by day, with swipe to delete and multi-select. */
export function TransactionList({
  filter,
  header,
  empty,
  account,
  isInitiallySelecting,
  onAdd,
}: Props) {
  const today = useToday();
  const { formatDay, formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const selection = useSelection(isInitiallySelecting);
  const { limit, loadNextPage } = usePageLimit(JSON.stringify(filter));
  const query = useDatabaseQuery({
    key: ['transactionPage', filter, limit],
    topics: LEDGER_TOPICS,
    keepsPreviousData: true,
    read: (db) => getTransactionPage(db, filter, limit),
  });
  const { items = [], dayTotals = [] } = query.data ?? {};
  const totalsByDate = groupBy(dayTotals, ({ startDate }) => startDate);
  const runningBalances = account && calculateRunningBalances(items, account);

  function getDayHeader(date: LocalDate): SectionHeaderProps {
    const netAmounts = (totalsByDate.get(date) ?? []).map(
      ({ currency, incomeMinor, spendingMinor }) => ({
        currency,
        amountMinor: incomeMinor - spendingMinor,
      }),
    );
    // The total leaves out transfers and trades, so it would look wrong for an account or a holding.
    const detail =
      account || filter.holdingId
        ? undefined
        : formatAmounts(netAmounts, { showsPlusSign: true }).join(' · ');
    const title = formatDay(date, 'ddd D MMMM');
    return date > today
      ? { title: `Upcoming · ${title}`, titleColor: 'cyan', detail }
      : { title, detail };
  }

  function renderRow(transaction: TransactionListItem) {
    const balanceMinor = runningBalances?.get(transaction.id);
    return (
      <TransactionRow
        transaction={transaction}
        caption={
          balanceMinor === undefined ? undefined : formatAmount(balanceMinor, transaction.currency)
        }
        viewedAccountId={account?.id}
        selection={selection}
      />
    );
  }

  const sections = [...groupBy(items, ({ occurredAt }) => getDatePart(occurredAt))].map(
    ([date, dayItems]) => ({
      key: date,
      header: getDayHeader(date),
      items: dayItems,
    }),
  );

  return (
    <VStack isFlexible>
      <QueryView query={query}>
        {() => (
          <GroupedList
            sections={sections}
            getKey={({ id }) => id}
            renderItem={renderRow}
            header={header}
            empty={empty}
            onEndReached={() => loadNextPage(items.length)}
          />
        )}
      </QueryView>
      {selection.isSelecting && items.length > 0 ? (
        <TransactionSelectionBar
          filter={filter}
          loadedTransactions={items}
          selection={selection}
          staysActive={isInitiallySelecting}
        />
      ) : (
        onAdd && <Fab label="New transaction" onPress={onAdd} />
      )}
    </VStack>
  );
}
