import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Workflow from 'lucide-react-native/icons/workflow';
import { StyleSheet } from 'react-native';

import type { TransactionListItem } from '@/database/repositories/transactionRepository';
import { getBalanceChange } from '@/domain/finance/balances';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { useRunCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import type { Selection } from '@/hooks/useSelection';
import { deleteTransactions } from '@/services/finance/transactions';

import { ACCOUNT_ICONS } from './accountIcons';
import { getCategoryIcon } from './categoryIcons';
import { RowAmount } from './RowAmount';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { SelectableRow } from '../ui/SelectableRow';
import { HStack } from '../ui/Stack';
import { Text } from '../ui/Text';

const AMOUNT_COLORS = { expense: 'text', income: 'green', transfer: 'textSecondary' } as const;

/** `label` is the title of a transaction without a note, and `detail` precedes its account. */
function getAppearance({ type, flow, category, holdingSymbol }: TransactionListItem) {
  if (type === 'transfer')
    return { icon: ArrowLeftRight, color: 'blue' as const, label: 'Transfer', detail: null };
  if (flow === null)
    return { ...ACCOUNT_ICONS.investment, label: 'Investment', detail: holdingSymbol };
  const label = category?.name ?? UNCATEGORIZED_LABEL;
  const appearance = { ...getCategoryIcon(category), label, detail: label };
  const isRefund = type === 'income' && flow === 'spending';
  return isRefund ? { ...appearance, icon: Undo2, detail: 'Refund' } : appearance;
}

type Props = {
  transaction: TransactionListItem;
  /** Shown below the amount, such as a running balance or a date. */
  caption?: string;
  /** In one account's list, a transfer is signed from its side, and other rows omit its name. */
  viewedAccountId?: string;
  selection?: Selection;
};

export function TransactionRow({ transaction, caption, viewedAccountId, selection }: Props) {
  const navigation = useNavigation();
  const runCommand = useRunCommand();
  const { formatAmount } = useFormatters();
  const { id, type, amountMinor, currency, note, accountName, toAccountName } = transaction;
  const { icon, color, label, detail } = getAppearance(transaction);
  const title = note.trim() || label;
  const isAutomatic = transaction.automationRunId !== null;
  const showsAccount = viewedAccountId === undefined || type === 'transfer';
  const accountLabel = showsAccount && [accountName, toAccountName].filter(Boolean).join(' → ');
  const details = [isAutomatic ? 'Automatic' : detail !== title && detail, accountLabel];
  const detailsText = details.filter(Boolean).join(' · ');
  const changeMinor = getBalanceChange(transaction, viewedAccountId ?? transaction.accountId);
  const amountText =
    type === 'transfer' && viewedAccountId === undefined
      ? formatAmount(amountMinor, currency)
      : formatAmount(changeMinor, currency, { showsPlusSign: true });

  const deleteTransaction = () =>
    runCommand((tx) => deleteTransactions(tx, [id]), { undoMessage: 'Transaction deleted' });

  return (
    <SelectableRow
      recordId={id}
      selection={selection}
      rightAction={{ label: 'Delete', icon: Trash2, color: 'red', onTrigger: deleteTransaction }}
      title={title}
      subtitle={
        detailsText && (
          <HStack gap="xs">
            {isAutomatic && <Icon icon={Workflow} size={13} />}
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
              {detailsText}
            </Text>
          </HStack>
        )
      }
      leading={<IconTile icon={icon} color={color} />}
      trailing={<RowAmount text={amountText} color={AMOUNT_COLORS[type]} caption={caption} />}
      onPress={() => navigation.navigate('TransactionEdit', { transactionId: id })}
    />
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
