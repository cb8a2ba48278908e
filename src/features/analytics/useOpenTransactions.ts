import { useNavigation } from '@react-navigation/native';

import type { TransactionFilter } from '@/domain/finance/transactionFilter';

/** The returned function opens the transactions that match `baseFilter` with `overrides` applied. */
export function useOpenTransactions(baseFilter: TransactionFilter) {
  const navigation = useNavigation();
  return (title: string, overrides: TransactionFilter) =>
    navigation.navigate('TransactionList', { title, filter: { ...baseFilter, ...overrides } });
}
