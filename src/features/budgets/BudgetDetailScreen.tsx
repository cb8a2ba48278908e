import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { BudgetCard } from '@/components/finance/BudgetCard';
import { NoTransactions } from '@/components/finance/NoTransactions';
import { TransactionList } from '@/components/finance/TransactionList';
import { useGoBackWhenDeleted } from '@/components/finance/useGoBackWhenDeleted';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/Screen';
import { getRecord } from '@/database/readRecords';
import { listBudgetProgress } from '@/database/repositories/budgetRepository';
import { getBudgetWindow } from '@/domain/finance/budgetWindow';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS } from '@/hooks/useFinance';
import type { ScreenProps } from '@/navigation/types';

import { WindowStepper } from './WindowStepper';

export function BudgetDetailScreen({ route }: ScreenProps<'BudgetDetail'>) {
  const { budgetId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const [windowOffset, setWindowOffset] = useState(route.params.windowOffset ?? 0);
  const query = useDatabaseQuery({
    key: ['budgetDetail', budgetId, windowOffset, today],
    topics: BUDGET_TOPICS,
    keepsPreviousData: true,
    async read(db) {
      const [progress] = await listBudgetProgress(db, today, {
        windowOffset,
        isIncluded: ({ budget }) => budget.id === budgetId,
      });
      return { progress, budget: await getRecord(db, 'budget', budgetId) };
    },
  });
  useGoBackWhenDeleted(query);

  return (
    <StackScreen
      title="Budget"
      headerActions={
        <IconButton
          icon={Pencil}
          size={20}
          label="Edit budget"
          onPress={() => navigation.navigate('BudgetEdit', { budgetId })}
        />
      }
    >
      <QueryView query={query}>
        {({ budget, progress }) => (
          <TransactionList
            filter={{
              categoryId: budget.categoryId,
              currency: budget.currency,
              range: getBudgetWindow(budget, today, windowOffset),
            }}
            header={
              <>
                <WindowStepper
                  schedule={budget}
                  windowOffset={windowOffset}
                  onChange={setWindowOffset}
                />
                {progress ? (
                  <BudgetCard progress={progress} />
                ) : (
                  <Banner color="blue" title="This budget starts later" />
                )}
              </>
            }
            empty={<NoTransactions hint="Nothing was spent in this period." />}
            onAdd={() =>
              navigation.navigate('TransactionEdit', {
                initialValues: { categoryId: budget.categoryId },
              })
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
