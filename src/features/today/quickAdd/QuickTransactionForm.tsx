import { useNavigation } from '@react-navigation/native';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { z } from 'zod';

import { AmountField } from '@/components/finance/AmountField';
import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { FieldError } from '@/components/forms/FieldError';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { QueryView } from '@/components/ui/QueryView';
import { HStack, VStack } from '@/components/ui/Stack';
import { setDeviceValue } from '@/database/deviceValues';
import { LAST_ACCOUNT_ID } from '@/database/repositories/accountRepository';
import type { Account } from '@/domain/finance/account';
import { parseAmountField } from '@/domain/money/parseAmountField';
import { useLocalNow } from '@/hooks/useClock';
import { useExecuteCommand } from '@/hooks/useCommand';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecords';
import { createTransaction } from '@/services/finance/transactions';

import { QuickAddBody, type QuickFormProps } from './QuickAddBody';
import { QuickTextField } from './QuickTextField';
import { useQuickAddAccounts } from './useQuickAddAccounts';

const TYPE_OPTIONS = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
] as const;

type Values = {
  type: 'expense' | 'income';
  amountText: string;
  accountId: string;
  categoryId: string | null;
  note: string;
};

type FieldsProps = QuickFormProps & { accounts: Account[]; defaultAccount: Account };

function TransactionFields({ accounts, defaultAccount, text, onChangeText, onClose }: FieldsProps) {
  const { navigate } = useNavigation();
  const occurredAt = useLocalNow();
  const execute = useExecuteCommand();
  const pickAccount = useAccountPicker();
  const pickCategory = useCategoryPicker();
  const { locale } = useFormatters();
  const getAccount = (accountId: string) =>
    accounts.find(({ id }) => id === accountId) ?? defaultAccount;

  const schema = z.custom<Values>().transform(({ amountText, ...fields }, context) => {
    const { currency } = getAccount(fields.accountId);
    const amountMinor = parseAmountField(context, {
      text: amountText,
      currency,
      locale,
      field: 'amountText',
    });
    return { ...fields, amountMinor, occurredAt };
  });
  const defaultValues: Values = {
    type: 'expense',
    amountText: '',
    accountId: defaultAccount.id,
    categoryId: null,
    note: text,
  };
  const form = useValidatedForm({
    schema,
    defaultValues,
    onSubmit: (input) =>
      execute(
        async (tx) => {
          await setDeviceValue(tx, LAST_ACCOUNT_ID, input.accountId);
          return createTransaction(tx, input);
        },
        { undoMessage: 'Transaction added' },
      ).then(onClose),
  });
  const { amountText, ...fields } = form.values;
  const account = getAccount(fields.accountId);
  const category = useRecord('category', fields.categoryId).data;

  async function changeCategory() {
    const categoryId = await pickCategory({ kind: fields.type, selectedId: fields.categoryId });
    if (categoryId !== undefined) form.setValues({ categoryId });
  }

  async function changeAccount() {
    const accountId = await pickAccount({ selectedId: account.id });
    if (accountId) form.setValues({ accountId });
  }

  function openEditor() {
    const input = amountText === '' ? fields : schema.safeParse(form.values).data;
    // An unreadable amount cannot be carried over, so its error is shown instead.
    if (!input) return form.submit();
    onClose();
    navigate('TransactionEdit', { initialValues: input });
  }

  return (
    <QuickAddBody form={form} submitLabel={`Add ${fields.type}`} onMoreOptions={openEditor}>
      <HStack gap="sm" align="flex-start">
        <VStack isFlexible>
          <AmountField
            label="Amount"
            isLabelHidden
            autoFocus
            currency={account.currency}
            value={amountText}
            onChangeText={(value) => form.setValues({ amountText: value })}
            error={form.getError('amountText')}
          />
        </VStack>
        <VStack isFlexible>
          <QuickTextField
            form={form}
            name="note"
            label="Description"
            placeholder="For what?"
            autoFocus={false}
            onChangeText={onChangeText}
          />
        </VStack>
      </HStack>
      <ChipRadioGroup
        isFullBleed
        options={TYPE_OPTIONS}
        value={fields.type}
        onChange={(type) => form.setValues({ type, categoryId: null })}
      >
        <Chip
          icon={Tag}
          label={category?.name ?? 'Category'}
          isSelected={Boolean(category)}
          onPress={changeCategory}
        />
        <Chip icon={Wallet} label={account.name} onPress={changeAccount} />
      </ChipRadioGroup>
      <FieldError message={form.getError('accountId') ?? form.getError('categoryId')} />
    </QuickAddBody>
  );
}

export function QuickTransactionForm(props: QuickFormProps) {
  const { navigate } = useNavigation();
  const query = useQuickAddAccounts();

  function addAccount() {
    props.onClose();
    navigate('AccountEdit', {});
  }

  return (
    <QueryView query={query} isInline>
      {({ accounts, defaultAccount }) =>
        defaultAccount ? (
          <TransactionFields {...props} accounts={accounts} defaultAccount={defaultAccount} />
        ) : (
          <>
            <Banner
              icon={Wallet}
              color="cyan"
              title="Add an account first"
              message="Every transaction belongs to one."
            />
            <Button label="Add account" onPress={addAccount} />
          </>
        )
      }
    </QueryView>
  );
}
