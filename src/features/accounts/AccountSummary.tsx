import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { ACCOUNT_ICONS } from '@/components/finance/accountIcons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ACCOUNT_TYPE_LABELS, type AccountWithBalance } from '@/domain/finance/account';
import { useFormatters } from '@/hooks/useFormatters';
import { useShowSheet } from '@/stores/sheetStore';

import { AdjustBalanceSheet } from './AdjustBalanceSheet';
import { useAccountActions } from './useAccountActions';

export function AccountSummary({ account }: { account: AccountWithBalance }) {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const { formatAmount } = useFormatters();
  const { toggleArchived } = useAccountActions();
  const { id, type, currency, balanceMinor, valueMinor, archived } = account;

  const adjustBalance = () =>
    showSheet((close) => <AdjustBalanceSheet account={account} onClose={close} />);
  const startTransfer = () =>
    navigation.navigate('TransactionEdit', { initialValues: { type: 'transfer', accountId: id } });

  return (
    <>
      {archived && (
        <Banner
          icon={Archive}
          title="This account is archived"
          message="It still counts in your net worth."
          action={{ label: 'Restore', onPress: () => toggleArchived(account) }}
        />
      )}
      <Card>
        <HStack gap="md">
          <VStack isFlexible>
            <Text variant="caption" color="textSecondary">
              {ACCOUNT_TYPE_LABELS[type]} · {currency}
            </Text>
            <FittedText variant="display">{formatAmount(valueMinor, currency)}</FittedText>
          </VStack>
          <IconTile {...ACCOUNT_ICONS[type]} size={48} />
        </HStack>
        {account.holdingCount > 0 && (
          <Text variant="caption" color="textSecondary" isTabular>
            {formatAmount(balanceMinor, currency)} in cash and{' '}
            {formatAmount(valueMinor - balanceMinor, currency)} in holdings
          </Text>
        )}
        {!archived && (
          <HStack gap="sm">
            <Button
              label="Adjust balance"
              variant="secondary"
              isCompact
              isFlexible
              onPress={adjustBalance}
            />
            <Button
              label="Transfer"
              variant="secondary"
              isCompact
              isFlexible
              onPress={startTransfer}
            />
          </HStack>
        )}
      </Card>
    </>
  );
}
