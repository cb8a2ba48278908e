import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { NoTransactions } from '@/components/finance/NoTransactions';
import { RowAmount } from '@/components/finance/RowAmount';
import { TransactionList } from '@/components/finance/TransactionList';
import { useGoBackWhenDeleted } from '@/components/finance/useGoBackWhenDeleted';
import { Card, RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/Screen';
import { getValuedHolding } from '@/database/repositories/holdingRepository';
import type { ValuedHolding } from '@/domain/finance/portfolio';
import { formatQuantity } from '@/domain/finance/quantity';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { ACCOUNT_TOPICS } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';

import { useHoldingFormatters } from './useHoldingFormatters';
import { ValuationSummary } from './ValuationSummary';

function HoldingSummary({ holding }: { holding: ValuedHolding }) {
  const navigation = useNavigation();
  const { locale, formatAmount, formatPriceAge } = useHoldingFormatters();
  return (
    <>
      <Card>
        <ValuationSummary title="Market value" valuation={holding} />
      </Card>
      <RowGroup>
        <Row
          title="Quantity"
          trailing={<RowAmount text={formatQuantity(holding.quantity, locale)} />}
        />
        <Row
          title="Price per unit"
          subtitle={`Priced ${formatPriceAge(holding.priceUpdatedAt)}`}
          trailing={<RowAmount text={formatAmount(holding.currentPriceMinor, holding.currency)} />}
        />
        <Row
          title="Account"
          value={holding.accountName}
          hasChevron
          onPress={() => navigation.navigate('AccountDetail', { accountId: holding.accountId })}
        />
      </RowGroup>
    </>
  );
}

export function HoldingDetailScreen({ route }: ScreenProps<'HoldingDetail'>) {
  const { holdingId } = route.params;
  const navigation = useNavigation();
  const query = useDatabaseQuery({
    key: ['valuedHolding', holdingId],
    topics: ACCOUNT_TOPICS,
    read: (db) => getValuedHolding(db, holdingId),
  });
  useGoBackWhenDeleted(query);
  const editHolding = () => navigation.navigate('HoldingEdit', { holdingId });
  const addTransaction = ({ accountId }: ValuedHolding) =>
    navigation.navigate('TransactionEdit', { initialValues: { holdingId, accountId } });

  return (
    <StackScreen
      title={query.data?.symbol ?? 'Holding'}
      headerActions={
        query.isSuccess && (
          <IconButton icon={Pencil} size={20} label="Edit holding" onPress={editHolding} />
        )
      }
    >
      <QueryView query={query}>
        {(holding) => (
          <TransactionList
            filter={{ holdingId }}
            header={<HoldingSummary holding={holding} />}
            empty={
              <NoTransactions hint="Purchases, sales and dividends linked to this holding show here." />
            }
            onAdd={() => addTransaction(holding)}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
