import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';

import { AmountField } from '@/components/finance/AmountField';
import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { FieldError } from '@/components/forms/FieldError';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { RowGroup } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { Switch } from '@/components/ui/Switch';
import type { Account } from '@/domain/finance/account';
import type { Holding } from '@/domain/finance/holding';
import { useAccounts } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';

import { useHoldingForm } from './useHoldingForm';
import { useDeleteHolding } from './useHoldings';

function HoldingForm({ holding, accounts }: { holding: Holding | null; accounts: Account[] }) {
  const pickAccount = useAccountPicker();
  const deleteHolding = useDeleteHolding();
  const form = useHoldingForm(holding, accounts);
  const { values, setValues, getError, account, paymentAccount, currency } = form;

  const bindField = (field: 'symbol' | 'quantityText' | 'costText' | 'priceText') => ({
    value: values[field],
    error: getError(field),
    onChangeText: (text: string) => setValues({ [field]: text }),
  });

  async function changeAccount(field: 'accountId' | 'paymentAccountId', selectedId?: string) {
    const id = await pickAccount({ selectedId });
    if (id) setValues({ [field]: id });
  }

  async function deleteAndClose() {
    if (holding && (await deleteHolding(holding))) form.closeEditor();
  }

  return (
    <FormBody
      form={form}
      saveLabel="Save holding"
      deleteAction={holding && { label: 'Delete holding', onPress: deleteAndClose }}
    >
      <TextField
        label="Symbol"
        placeholder="Ticker or name"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!holding}
        {...bindField('symbol')}
      />
      <TextField
        label="Quantity"
        placeholder="0"
        inputMode="decimal"
        {...bindField('quantityText')}
      />
      <AmountField label="Total cost" currency={currency} {...bindField('costText')} />
      <AmountField label="Current price per unit" currency={currency} {...bindField('priceText')} />
      <RowGroup>
        <Row
          icon={Landmark}
          title="Account"
          value={account?.name ?? 'Choose'}
          hasChevron
          onPress={() => changeAccount('accountId', account?.id)}
        />
      </RowGroup>
      <FieldError message={getError('accountId')} />
      {!holding && (
        <RowGroup>
          <Row
            icon={ReceiptText}
            title="Record the cost"
            subtitle="So the money isn’t counted twice"
            trailingControl={
              <Switch
                label="Record the cost"
                value={values.recordsCost}
                onChange={(recordsCost) => setValues({ recordsCost })}
              />
            }
          />
          {values.recordsCost && (
            <Row
              icon={Wallet}
              title="Paid from"
              value={paymentAccount?.name ?? 'Choose'}
              hasChevron
              onPress={() => changeAccount('paymentAccountId', paymentAccount?.id)}
            />
          )}
        </RowGroup>
      )}
      <FieldError message={getError('paymentAccountId')} />
    </FormBody>
  );
}

export function HoldingEditScreen({ route }: ScreenProps<'HoldingEdit'>) {
  const accountsQuery = useAccounts();
  return (
    <EditorLoader title="Holding" type="holding" id={route.params.holdingId}>
      {(holding) => (
        <StackScreen title={holding ? 'Edit holding' : 'New holding'} isForm>
          <QueryView query={accountsQuery}>
            {(accounts) => <HoldingForm holding={holding} accounts={accounts} />}
          </QueryView>
        </StackScreen>
      )}
    </EditorLoader>
  );
}
