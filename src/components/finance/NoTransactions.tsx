import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { EmptyState } from '../ui/EmptyState';

export function NoTransactions({ hint, onAdd }: { hint: string; onAdd?(): void }) {
  return (
    <EmptyState
      icon={ReceiptText}
      color="cyan"
      title="No transactions yet"
      hint={hint}
      action={onAdd && { label: 'Add transaction', onPress: onAdd }}
    />
  );
}
