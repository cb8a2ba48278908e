import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';

import type { AccountWithBalance } from '@/domain/finance/account';
import { useAccountBalances } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { useShowSheet } from '@/stores/sheetStore';

import { ACCOUNT_ICONS } from './accountIcons';
import { Sheet } from '../sheets/Sheet';
import { OptionRow } from '../sheets/useOptionPicker';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { QueryView } from '../ui/QueryView';
import { Row } from '../ui/Row';

type AccountPickerOptions = {
  title?: string;
  selectedId?: string | null;
  excludedId?: string | null;
  /** Makes the picker a filter: it lists archived accounts, and this option resolves to null. */
  allLabel?: string;
};

function AccountSheet({
  title = 'Account',
  selectedId,
  excludedId,
  allLabel,
  onClose,
}: AccountPickerOptions & { onClose(accountId?: string | null): void }) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const query = useAccountBalances();
  const isFilter = allLabel !== undefined;

  function describeAccount({ archived, balanceMinor, currency, holdingCount }: AccountWithBalance) {
    if (archived) return 'Archived';
    const balanceText = formatAmount(balanceMinor, currency);
    return holdingCount > 0 ? `${balanceText} in cash` : balanceText;
  }

  function addAccount() {
    onClose();
    navigation.navigate('AccountEdit', {});
  }

  return (
    <Sheet title={title}>
      <QueryView query={query} isInline>
        {(accounts) => (
          <RowGroup>
            {isFilter && (
              <OptionRow
                label={allLabel}
                icon={Wallet}
                color="textSecondary"
                isSelected={!selectedId}
                onPress={() => onClose(null)}
              />
            )}
            {accounts
              .filter(({ id, archived }) => id !== excludedId && (isFilter || !archived))
              .map((account) => (
                <OptionRow
                  key={account.id}
                  label={account.name}
                  description={describeAccount(account)}
                  {...ACCOUNT_ICONS[account.type]}
                  isSelected={account.id === selectedId}
                  onPress={() => onClose(account.id)}
                />
              ))}
            {!isFilter && (
              <Row
                title="Add account"
                titleColor="accent"
                leading={<IconTile icon={Plus} />}
                onPress={addAccount}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

/** The returned function resolves to an account id, to null for `allLabel`, or to undefined. */
export function useAccountPicker() {
  const showSheet = useShowSheet();
  return (options: AccountPickerOptions = {}) =>
    showSheet<string | null>((close) => <AccountSheet {...options} onClose={close} />);
}
