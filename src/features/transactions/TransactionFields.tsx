import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';

import { useAccountPicker } from '@/components/finance/useAccountPicker';
import { FieldError } from '@/components/forms/FieldError';
import { PlainInput } from '@/components/forms/PlainInput';
import { useDatePicker } from '@/components/sheets/useDatePicker';
import { useTimePicker } from '@/components/sheets/useTimePicker';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { combineDateTime, getDatePart, getTimePart } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { FONT_FAMILIES, SIZES, SPACING } from '@/theme';

import { useHoldingLink } from './useHoldingLink';
import type { TransactionEditor } from './useTransactionForm';

const ACCOUNT_FIELDS = {
  accountId: { direction: 'From', icon: Wallet },
  toAccountId: { direction: 'To', icon: CornerDownRight },
};

function AccountRow({
  form,
  field,
}: {
  form: TransactionEditor;
  field: keyof typeof ACCOUNT_FIELDS;
}) {
  const pickAccount = useAccountPicker();
  const { formatAmount } = useFormatters();
  const { direction, icon } = ACCOUNT_FIELDS[field];
  const isTransfer = form.values.type === 'transfer';
  const label = isTransfer ? `${direction} account` : 'Account';
  const account = form.accounts.find(({ id }) => id === form.values[field]);
  const title = account && isTransfer ? `${direction} ${account.name}` : account?.name;
  const error = form.getError(field);

  async function changeAccount() {
    const excludedId = field === 'toAccountId' ? form.values.accountId : null;
    const id = await pickAccount({ title: label, selectedId: account?.id, excludedId });
    if (id) form.setValues({ [field]: id });
  }

  return (
    <VStack>
      <Row
        aria-label={`${label}, ${account?.name ?? 'Choose'}`}
        icon={icon}
        title={title ?? label}
        trailing={
          <Text variant="caption" color="textSecondary" isTabular>
            {account ? formatAmount(account.balanceMinor, account.currency) : 'Choose'}
          </Text>
        }
        hasChevron
        onPress={changeAccount}
      />
      {error !== undefined && (
        <VStack style={styles.rowError}>
          <FieldError message={error} />
        </VStack>
      )}
    </VStack>
  );
}

export function TransactionFields({ form }: { form: TransactionEditor }) {
  const { values, setValues, getError } = form;
  const { formatDateTime } = useFormatters();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const { holding, changeHolding } = useHoldingLink(form);
  const date = getDatePart(values.occurredAt);
  const time = getTimePart(values.occurredAt);
  const hasHoldings = form.accounts.some(
    ({ id, holdingCount }) => id === values.accountId && holdingCount > 0,
  );

  const changeDate = async () =>
    setValues({
      occurredAt: combineDateTime((await pickDate({ title: 'Date', value: date })) ?? date, time),
    });
  const changeTime = async () =>
    setValues({ occurredAt: combineDateTime(date, (await pickTime(time)) ?? time) });

  return (
    <>
      <RowGroup>
        <AccountRow form={form} field="accountId" />
        {values.type === 'transfer' && <AccountRow form={form} field="toAccountId" />}
        <Row
          aria-label={`Date, ${formatDateTime(values.occurredAt)}`}
          icon={Calendar}
          title={formatDateTime(values.occurredAt)}
          onPress={changeDate}
          trailingControl={
            <IconButton icon={Clock} size={18} label="Change time" onPress={changeTime} />
          }
        />
        {values.type !== 'transfer' && (hasHoldings || values.holdingId !== null) && (
          <Row
            icon={ChartLine}
            title="Investment"
            value={holding?.symbol ?? 'None'}
            hasChevron
            onPress={changeHolding}
          />
        )}
        <HStack gap="md" style={styles.noteRow}>
          <Icon icon={Pencil} />
          <PlainInput
            label="Note"
            placeholder="Note"
            variant="rowTitle"
            enterKeyHint="done"
            value={values.note}
            onChangeText={(note) => setValues({ note })}
            style={styles.noteInput}
          />
        </HStack>
      </RowGroup>
      <FieldError message={getError('holdingId') ?? getError('note')} />
    </>
  );
}

const styles = StyleSheet.create({
  rowError: {
    paddingLeft: SPACING.lg + SIZES.icon + SPACING.md,
    paddingBottom: SPACING.sm,
    marginTop: -SPACING.md,
  },
  noteRow: { paddingHorizontal: SPACING.lg },
  noteInput: { flex: 1, minHeight: SIZES.row, fontFamily: FONT_FAMILIES.medium },
});
