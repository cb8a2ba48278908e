import Archive from 'lucide-react-native/icons/archive';
import Coins from 'lucide-react-native/icons/coins';
import { StyleSheet } from 'react-native';

import { ACCOUNT_ICONS } from '@/components/finance/accountIcons';
import { AmountField } from '@/components/finance/AmountField';
import { EditorLoader } from '@/components/forms/EditorLoader';
import { FieldError } from '@/components/forms/FieldError';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { useCurrencyPicker } from '@/components/sheets/useCurrencyPicker';
import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { isAccountUsed } from '@/database/repositories/accountRepository';
import {
  ACCOUNT_TYPE_LABELS,
  accountFieldsSchema,
  type Account,
  type AccountInput,
} from '@/domain/finance/account';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ACCOUNT_TOPICS } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

import { useAccountActions } from './useAccountActions';
import { useAccountForm } from './useAccountForm';

const ACCOUNT_TYPES = accountFieldsSchema.shape.type.unwrap().options;

type FormProps = { account: Account | null; initialValues?: Partial<AccountInput> };

function AccountForm({ account, initialValues }: FormProps) {
  const pickCurrency = useCurrencyPicker();
  const { requestDelete } = useAccountActions();
  const form = useAccountForm(account, initialValues);
  const { values, setValues, getError } = form;
  const { data: isUsed = false } = useDatabaseQuery({
    key: ['isAccountUsed', account?.id],
    topics: ACCOUNT_TOPICS,
    read: async (db) => account !== null && isAccountUsed(db, account.id),
  });

  async function changeCurrency() {
    const currency = await pickCurrency(values.currency);
    if (currency) setValues({ currency });
  }

  async function deleteAndClose() {
    if (account && (await requestDelete(account))) form.closeEditor();
  }

  return (
    <StackScreen title={account ? 'Edit account' : 'New account'} isForm>
      <FormBody
        form={form}
        saveLabel="Save account"
        deleteAction={account ? { label: 'Delete account', onPress: deleteAndClose } : undefined}
      >
        <TextField
          label="Name"
          placeholder="Everyday account"
          autoFocus={!account}
          value={values.name}
          onChangeText={(name) => setValues({ name })}
          error={getError('name')}
        />
        <VStack>
          <Text aria-hidden variant="caption" color="textSecondary">
            Type
          </Text>
          <HStack role="radiogroup" aria-label="Type" isWrapping style={styles.types}>
            {ACCOUNT_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                label={ACCOUNT_TYPE_LABELS[type]}
                icon={ACCOUNT_ICONS[type].icon}
                iconColor={ACCOUNT_ICONS[type].color}
                isSelected={type === values.type}
                onPress={() => setValues({ type })}
              />
            ))}
          </HStack>
        </VStack>
        <AmountField
          label="Opening balance"
          currency={values.currency}
          allowsNegative
          value={values.balanceText}
          onChangeText={(balanceText) => setValues({ balanceText })}
          error={getError('openingBalanceMinor')}
        />
        <RowGroup>
          <Row
            icon={Coins}
            title="Currency"
            subtitle={isUsed ? 'Fixed once in use' : undefined}
            value={values.currency}
            hasChevron={!isUsed}
            onPress={isUsed ? undefined : changeCurrency}
          />
          {account && (
            <Row
              icon={Archive}
              title="Archived"
              subtitle="Leaves the pickers, stays in net worth"
              trailingControl={
                <Switch
                  label="Archived"
                  value={values.archived}
                  onChange={(archived) => setValues({ archived })}
                />
              }
            />
          )}
        </RowGroup>
        <FieldError message={getError('currency')} />
      </FormBody>
    </StackScreen>
  );
}

export function AccountEditScreen({ route: { params } }: ScreenProps<'AccountEdit'>) {
  return (
    <EditorLoader title="Account" type="account" id={params.accountId}>
      {(account) => <AccountForm account={account} initialValues={params.initialValues} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({ types: { columnGap: SPACING.sm } });
