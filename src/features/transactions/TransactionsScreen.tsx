import { useNavigation } from '@react-navigation/native';

import { NoTransactions } from '@/components/finance/NoTransactions';

import { TransactionBrowser } from './TransactionBrowser';

export function TransactionsScreen() {
  const navigation = useNavigation();
  const addTransaction = () => navigation.navigate('TransactionEdit', {});
  return (
    <TransactionBrowser
      empty={<NoTransactions hint="Record what you spend, earn and move." onAdd={addTransaction} />}
      onAdd={addTransaction}
    />
  );
}
