import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { RowAmount } from '@/components/finance/RowAmount';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { IconTile } from '@/components/ui/IconTile';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionHeader';
import { VStack } from '@/components/ui/Stack';
import { listCategoryBudgets } from '@/database/repositories/budgetRepository';
import { getCategoryTree } from '@/database/repositories/categoryRepository';
import { BUDGET_PERIOD_LABELS } from '@/domain/finance/budget';
import type { CategoryBudget } from '@/domain/finance/budgetProgress';
import { formatDateWithYear } from '@/domain/time/formatTime';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatters } from '@/hooks/useFormatters';

import { BudgetPeriodSection } from './BudgetPeriodSection';

const SECTION_ORDER = ['monthly', 'weekly', 'yearly'] as const;

function UpcomingBudgets({ items }: { items: readonly CategoryBudget[] }) {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useFormatters();
  if (items.length === 0) return null;
  return (
    <Section title="Starting later">
      <RowGroup>
        {items.map(({ budget, category }) => (
          <Row
            key={budget.id}
            title={category.name}
            subtitle={`${BUDGET_PERIOD_LABELS[budget.period].adjective} from ${formatDateWithYear(budget.startDate, today, 'D MMM')}`}
            leading={<IconTile {...getCategoryIcon(category)} />}
            trailing={<RowAmount text={formatAmount(budget.amountMinor, budget.currency)} />}
            onPress={() => navigation.navigate('BudgetEdit', { budgetId: budget.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function BudgetsScreen() {
  const navigation = useNavigation();
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['categoryBudgets'],
    topics: ['budget', 'category'],
    read: async (db) => listCategoryBudgets(db, await getCategoryTree(db)),
  });
  const addBudget = () => navigation.navigate('BudgetEdit', {});

  return (
    <VStack isFlexible>
      <QueryView query={query}>
        {(items) => (
          <ScrollContent>
            {items.length === 0 && (
              <EmptyState
                icon={Gauge}
                color="amber"
                title="No budgets yet"
                hint="Set a limit for a category and see what’s left."
                action={{ label: 'Add budget', onPress: addBudget }}
              />
            )}
            {SECTION_ORDER.filter((period) =>
              items.some(({ budget }) => budget.period === period && budget.startDate <= today),
            ).map((period) => (
              <BudgetPeriodSection key={period} period={period} />
            ))}
            <UpcomingBudgets items={items.filter(({ budget }) => budget.startDate > today)} />
          </ScrollContent>
        )}
      </QueryView>
      <Fab label="New budget" onPress={addBudget} />
    </VStack>
  );
}
