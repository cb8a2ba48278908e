import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { FieldError } from '@/components/forms/FieldError';
import { FormContent, FormFooter } from '@/components/forms/FormBody';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { HStack, VStack } from '@/components/ui/Stack';
import { TRANSACTION_TYPE_OPTIONS, type TransactionType } from '@/domain/finance/transaction';
import { useRunCommand } from '@/hooks/useCommand';
import { deleteTransactions } from '@/services/finance/transactions';
import { SPACING } from '@/theme';

import { AmountDisplay } from './AmountDisplay';
import { AmountKeypad } from './AmountKeypad';
import { BudgetEffectBadge } from './BudgetEffectBadge';
import { CategoryChips } from './CategoryChips';
import { TransactionFields } from './TransactionFields';
import { useTransactionForm, type TransactionFormOptions } from './useTransactionForm';
import { useTransactionMenu } from './useTransactionMenu';

export function TransactionForm(options: TransactionFormOptions) {
  const runCommand = useRunCommand();
  const isKeyboardOpen = useKeyboardState(({ height }) => height > 0);
  const form = useTransactionForm(options);
  const openMenu = useTransactionMenu(form);
  const { values, setValues, getError, baseline, isRefund } = form;
  const amountError = getError('amountMinor');
  const amountProps = {
    text: values.amountText,
    currency: form.currency,
    onChange: (amountText: string) => setValues({ amountText }),
  };
  const title = baseline ? 'Transaction' : 'New transaction';

  function changeType(type: TransactionType) {
    if (type === values.type) return;
    setValues({ type, categoryId: type === baseline?.type ? baseline.categoryId : null });
  }

  async function deleteAndClose(id: string) {
    const undoMessage = 'Transaction deleted';
    if (await runCommand((tx) => deleteTransactions(tx, [id]), { undoMessage })) form.closeEditor();
  }

  return (
    <StackScreen
      title={isRefund ? 'Refund' : title}
      isForm
      headerActions={
        openMenu && <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />
      }
    >
      <FormContent>
        <SegmentedControl
          label="Type"
          options={TRANSACTION_TYPE_OPTIONS}
          value={values.type}
          onChange={changeType}
        />
        <VStack justify="center" style={styles.amount}>
          <AmountDisplay {...amountProps} />
          <HStack justify="center" style={styles.amountStatus}>
            {amountError === undefined ? (
              <BudgetEffectBadge form={form} />
            ) : (
              <FieldError message={amountError} />
            )}
          </HStack>
        </VStack>
        <VStack gap="sm" style={styles.fields}>
          {values.type !== 'transfer' && <CategoryChips key={values.type} form={form} />}
          <FieldError message={getError('categoryId')} />
          <TransactionFields form={form} />
        </VStack>
      </FormContent>
      {!isKeyboardOpen && <AmountKeypad {...amountProps} />}
      <FormFooter error={form.formError}>
        {baseline && (
          <IconButton
            icon={Trash2}
            color="red"
            isFilled
            label="Delete transaction"
            onPress={() => deleteAndClose(baseline.id)}
          />
        )}
        <Button
          label={`Save ${isRefund ? 'refund' : values.type}`}
          isFlexible
          onPress={form.submit}
        />
      </FormFooter>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
  // Reserved even when empty, so the chips do not move under a finger when the badge appears.
  amountStatus: { minHeight: SPACING.xl },
  fields: { marginVertical: -SPACING.sm },
});
