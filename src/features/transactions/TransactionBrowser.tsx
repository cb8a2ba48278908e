import { useState, type ReactNode } from 'react';

import { TransactionList } from '@/components/finance/TransactionList';
import { SearchField } from '@/components/forms/SearchField';
import { NoResults } from '@/components/ui/EmptyState';
import { Toolbar } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { getChangedFields } from '@/domain/collections';
import type { TransactionFilter } from '@/domain/finance/transactionFilter';
import { useFormatters } from '@/hooks/useFormatters';

import { TransactionFilterBar } from './TransactionFilterBar';

type Props = {
  initialFilter?: TransactionFilter;
  /** Shown when `initialFilter` itself matches nothing. */
  empty: ReactNode;
  isInitiallySelecting?: boolean;
  onAdd?(): void;
};

/** A transaction list below its filters and search. */
export function TransactionBrowser({ initialFilter = {}, empty, ...listProps }: Props) {
  const { locale } = useFormatters();
  const [chipFilter, setChipFilter] = useState(initialFilter);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const filter = {
    ...chipFilter,
    search: searchText?.trim() ? { text: searchText, locale } : undefined,
  };
  const isFiltered = Object.keys(getChangedFields(initialFilter, filter)).length > 0;

  function clearFilters() {
    setChipFilter(initialFilter);
    setSearchText(null);
  }

  return (
    <VStack isFlexible>
      <TransactionFilterBar
        filter={chipFilter}
        onChange={setChipFilter}
        onToggleSearch={() => setSearchText(searchText === null ? '' : null)}
      />
      {searchText !== null && (
        <Toolbar>
          <VStack isFlexible>
            <SearchField
              label="Note, category or amount"
              autoFocus
              value={searchText}
              onChange={setSearchText}
            />
          </VStack>
        </Toolbar>
      )}
      <TransactionList
        {...listProps}
        filter={filter}
        empty={isFiltered ? <NoResults onClearFilters={clearFilters} /> : empty}
      />
    </VStack>
  );
}
