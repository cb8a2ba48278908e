import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';

import { AmountField } from '@/components/finance/AmountField';
import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { ClearableRow } from '@/components/forms/ClearableRow';
import { FieldError } from '@/components/forms/FieldError';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TRANSACTION_TYPE_CHOICES } from '@/domain/automations/describeAutomation';
import { formatCategoryPath } from '@/domain/finance/categoryTree';
import { useCategoryTree } from '@/hooks/useFinance';

import type { ActionFieldsProps } from './actionFieldsProps';
import { getAccountCurrency } from './automationForm';
import { VariableTextField } from './VariableTextField';

export function TransactionActionFields({
  action,
  triggerType,
  money,
  getError,
  onChange,
}: ActionFieldsProps<'create_transaction'>) {
  const pickAccount = useAccountPicker();
  const pickCategory = useCategoryPicker();
  const tree = useCategoryTree().data;
  const { transactionType } = action;

  function getAccountRowProps(field: 'accountId' | 'toAccountId') {
    return {
      value: money.accounts.find(({ id }) => id === action[field])?.name ?? 'Choose',
      hasChevron: true,
      async onPress() {
        const accountId = await pickAccount({ selectedId: action[field] });
        if (accountId) onChange({ ...action, [field]: accountId });
      },
    };
  }

  async function changeCategory(kind: 'expense' | 'income') {
    const categoryId = await pickCategory({ kind, selectedId: action.categoryId });
    if (categoryId) onChange({ ...action, categoryId });
  }

  return (
    <>
      <SegmentedControl
        label="Transaction type"
        options={TRANSACTION_TYPE_CHOICES}
        value={transactionType}
        onChange={(type) =>
          onChange({ ...action, transactionType: type, categoryId: null, toAccountId: null })
        }
      />
      <AmountField
        label="Amount"
        currency={getAccountCurrency(money, action.accountId)}
        value={action.amountText}
        onChangeText={(amountText) => onChange({ ...action, amountText })}
        error={getError('amountMinor')}
      />
      <RowGroup>
        <Row
          icon={Wallet}
          title={transactionType === 'income' ? 'Into' : 'From'}
          {...getAccountRowProps('accountId')}
        />
        {transactionType === 'transfer' ? (
          <Row icon={ArrowRight} title="To" {...getAccountRowProps('toAccountId')} />
        ) : (
          <ClearableRow
            icon={Tag}
            title="Category"
            value={tree && formatCategoryPath(tree, action.categoryId)}
            onPress={() => changeCategory(transactionType)}
            onClear={() => onChange({ ...action, categoryId: null })}
          />
        )}
      </RowGroup>
      <FieldError
        message={getError('accountId') ?? getError('toAccountId') ?? getError('categoryId')}
      />
      <VariableTextField
        label="Note"
        triggerType={triggerType}
        value={action.note}
        onChangeText={(note) => onChange({ ...action, note })}
        error={getError('note')}
      />
    </>
  );
}
