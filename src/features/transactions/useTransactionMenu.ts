import { StackActions, useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { useActionMenu } from '@/components/sheets/useActionMenu';
import { resolveCategoryId } from '@/domain/finance/categoryTree';
import type { TransactionInput } from '@/domain/finance/transaction';

import { useHoldingLink } from './useHoldingLink';
import type { TransactionEditor } from './useTransactionForm';

/** Returns the function that opens the editor's menu, or undefined when it has no action. */
export function useTransactionMenu(form: TransactionEditor) {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const pickCategory = useCategoryPicker();
  const { changeHolding } = useHoldingLink(form);
  const { baseline, tree, values } = form;

  /** Replaces the editor with a draft of the stored transaction, dated now. */
  function openCopy(changes: Partial<TransactionInput>) {
    const initialValues = { ...baseline, occurredAt: undefined, ...changes };
    navigation.dispatch(StackActions.replace('TransactionEdit', { initialValues }));
  }

  async function openRefund(storedCategoryId: string | null) {
    const categoryId =
      resolveCategoryId(tree, storedCategoryId) ??
      (await pickCategory({
        kind: 'expense',
        message: 'A refund reduces the spending of a category.',
      }));
    if (categoryId) openCopy({ type: 'income', categoryId });
  }

  const actions = [
    baseline !== null && { label: 'Duplicate', icon: Copy, onPress: () => openCopy({}) },
    baseline?.type === 'expense' && {
      label: 'Refund',
      icon: Undo2,
      onPress: () => openRefund(baseline.categoryId),
    },
    values.type !== 'transfer' && {
      label: 'Link to an investment',
      icon: ChartLine,
      onPress: changeHolding,
    },
  ];
  return actions.some(Boolean) ? () => showMenu('Transaction', actions) : undefined;
}
