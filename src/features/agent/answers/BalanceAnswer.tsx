import { useNavigation } from '@react-navigation/native';

import type { QueryOf } from '@/api/agentApi';
import { ACCOUNT_ICONS } from '@/components/finance/accountIcons';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { AccountWithBalance } from '@/domain/finance/account';
import { sumByCurrency } from '@/domain/money/currencyAmounts';
import { formatList } from '@/domain/text';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useAccountBalances } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';

import { AnswerRow, AnswerRows } from './AnswerRows';

export function BalanceAnswer({ accountId }: QueryOf<'balance'>) {
  const { navigate } = useNavigation();
  const { formatAmount } = useFormatters();
  const formatAmounts = useAmountsFormatter();
  const balancesQuery = useAccountBalances();

  function renderBalances(allAccounts: AccountWithBalance[]) {
    const accounts = allAccounts.filter(({ id, archived, valueMinor }) =>
      accountId === null ? !archived || valueMinor !== 0 : id === accountId,
    );
    if (accounts.length === 0) {
      return (
        <Text>
          {accountId
            ? 'That account has been deleted.'
            : 'You have no accounts yet. Ask me to add one.'}
        </Text>
      );
    }
    const totals = formatAmounts(sumByCurrency(accounts, ({ valueMinor }) => valueMinor));
    return (
      <>
        <Text>
          {accountId ? 'The balance is ' : 'In total you have '}
          <Text weight="bold">{formatList(totals)}</Text>.
        </Text>
        <AnswerRows items={accounts}>
          {({ id, name, type, valueMinor, currency }) => (
            <AnswerRow
              key={id}
              {...ACCOUNT_ICONS[type]}
              title={name}
              value={formatAmount(valueMinor, currency)}
              onPress={() => navigate('AccountDetail', { accountId: id })}
            />
          )}
        </AnswerRows>
      </>
    );
  }

  return (
    <QueryView query={balancesQuery} isInline>
      {renderBalances}
    </QueryView>
  );
}
