import CheckCheck from 'lucide-react-native/icons/check-check';

import { NoTransactions } from '@/components/finance/NoTransactions';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/navigation/types';

import { TransactionBrowser } from './TransactionBrowser';

/** The transactions behind a figure on another screen. */
export function TransactionListScreen({ route }: ScreenProps<'TransactionList'>) {
  const { title, filter, isCategorizing = false } = route.params;
  const empty = isCategorizing ? (
    <EmptyState
      icon={CheckCheck}
      color="green"
      title="All categorised"
      hint="Nothing here is missing a category."
    />
  ) : (
    <NoTransactions hint="Nothing has been recorded for these dates." />
  );
  return (
    <StackScreen title={title}>
      <TransactionBrowser
        initialFilter={filter}
        isInitiallySelecting={isCategorizing}
        empty={empty}
      />
    </StackScreen>
  );
}
