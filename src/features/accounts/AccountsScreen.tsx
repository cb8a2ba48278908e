import { useNavigation } from '@react-navigation/native';

import { ACCOUNT_ICONS } from '@/components/finance/accountIcons';
import { NoAccounts } from '@/components/finance/NoAccounts';
import { RowAmount } from '@/components/finance/RowAmount';
import { RowGroup } from '@/components/ui/Card';
import { Fab } from '@/components/ui/Fab';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { HStack, VStack } from '@/components/ui/Stack';
import { ACCOUNT_TYPE_LABELS, type AccountWithBalance } from '@/domain/finance/account';
import { formatCount } from '@/domain/text';
import { useFormatters } from '@/hooks/useFormatters';

import { CashFlowTile } from './CashFlowTile';
import { NetWorthCard } from './NetWorthCard';
import { useAccountOverview, type AccountOverview } from './useAccountOverview';

const MAX_COLUMN_FIGURE_LENGTH = 14;

export function AccountsScreen() {
  const { navigate } = useNavigation();
  const { formatAmount } = useFormatters();
  const query = useAccountOverview();

  function renderAccount({
    id,
    name,
    type,
    holdingCount,
    valueMinor,
    currency,
  }: AccountWithBalance) {
    const amountText = formatAmount(valueMinor, currency);
    return (
      <Row
        key={id}
        aria-label={`${name}, ${amountText}`}
        title={name}
        subtitle={
          holdingCount > 0 ? formatCount(holdingCount, 'holding') : ACCOUNT_TYPE_LABELS[type]
        }
        leading={<IconTile {...ACCOUNT_ICONS[type]} />}
        trailing={<RowAmount text={amountText} />}
        onPress={() => navigate('AccountDetail', { accountId: id })}
      />
    );
  }

  function renderOverview(overview: AccountOverview) {
    const { accounts, netWorth } = overview;
    if (accounts.length === 0)
      return <NoAccounts hint="Add your bank, your card or the cash in your pocket." />;
    const archivedAccounts = accounts.filter(({ archived }) => archived);
    const hasLongFigure = [overview.incomeMinor, overview.spendingMinor].some(
      (amountMinor) =>
        formatAmount(amountMinor, netWorth.currency).length > MAX_COLUMN_FIGURE_LENGTH,
    );
    const TileLayout = hasLongFigure ? VStack : HStack;
    return (
      <>
        <NetWorthCard overview={overview} />
        <TileLayout gap="md" align="stretch">
          <CashFlowTile
            flow="income"
            amountMinor={overview.incomeMinor}
            currency={netWorth.currency}
            isFullWidth={hasLongFigure}
          />
          <CashFlowTile
            flow="spending"
            amountMinor={overview.spendingMinor}
            currency={netWorth.currency}
            isFullWidth={hasLongFigure}
          />
        </TileLayout>
        <Section
          title="Accounts"
          action={{ label: 'Add account', onPress: () => navigate('AccountEdit', {}) }}
        >
          <RowGroup>{accounts.filter(({ archived }) => !archived).map(renderAccount)}</RowGroup>
        </Section>
        {archivedAccounts.length > 0 && (
          <Section title="Archived">
            <RowGroup>{archivedAccounts.map(renderAccount)}</RowGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <VStack isFlexible>
      <QueryView query={query}>
        {(overview) => <ScrollContent>{renderOverview(overview)}</ScrollContent>}
      </QueryView>
      <Fab label="New transaction" onPress={() => navigate('TransactionEdit', {})} />
    </VStack>
  );
}
