import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Gauge from 'lucide-react-native/icons/gauge';
import Workflow from 'lucide-react-native/icons/workflow';

import { BudgetCard } from '@/components/finance/BudgetCard';
import { getCategoryIcon, SUBCATEGORY_TILE_SIZE } from '@/components/finance/categoryIcons';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionHeader';
import { BUDGET_PERIOD_LABELS } from '@/domain/finance/budget';

import { CategoryAmount } from './CategoryAmount';
import { CategoryTrendCard } from './CategoryTrendCard';
import { useCategoryActions } from './useCategoryActions';
import type { CategoryDetail } from './useCategoryDetail';

/** Everything that the detail screen shows above the category's transactions. */
export function CategorySummary({ detail }: { detail: CategoryDetail }) {
  const { tree, category, amountsById, progressList, automations } = detail;
  const { navigate } = useNavigation();
  const { openDetails, toggleArchived } = useCategoryActions(tree);

  return (
    <>
      {category.archived && (
        <Banner
          icon={Archive}
          title="This category is archived"
          message="Its history still counts."
          action={{ label: 'Restore', onPress: () => toggleArchived(category) }}
        />
      )}
      <CategoryTrendCard detail={detail} />
      {category.children.length > 0 && (
        <Section title="Subcategories" detail="This month">
          <RowGroup>
            {category.children.map((child) => (
              <Row
                key={child.id}
                title={child.name}
                subtitle={child.archived ? 'Archived' : undefined}
                leading={<IconTile {...getCategoryIcon(child)} size={SUBCATEGORY_TILE_SIZE} />}
                trailing={<CategoryAmount amounts={amountsById.get(child.id)} isMuted />}
                hasChevron
                onPress={() => openDetails(child)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {progressList.map((progress) => (
        <Section
          key={progress.budget.id}
          title={`${BUDGET_PERIOD_LABELS[progress.budget.period].adjective} budget`}
        >
          <BudgetCard
            progress={progress}
            onPress={() => navigate('BudgetDetail', { budgetId: progress.budget.id })}
          />
        </Section>
      ))}
      {category.kind === 'expense' && progressList.length === 0 && (
        <RowGroup>
          <Row
            icon={Gauge}
            title="Set a budget"
            hasChevron
            onPress={() => navigate('BudgetEdit', { initialValues: { categoryId: category.id } })}
          />
        </RowGroup>
      )}
      {automations.length > 0 && (
        <Section title="Automations">
          <RowGroup>
            {automations.map(({ id, name, enabled }) => (
              <Row
                key={id}
                icon={Workflow}
                title={name}
                value={enabled ? 'On' : 'Off'}
                hasChevron
                onPress={() => navigate('AutomationEdit', { automationId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
