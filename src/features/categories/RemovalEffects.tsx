import type { UseQueryResult } from '@tanstack/react-query';
import ListTree from 'lucide-react-native/icons/list-tree';
import Merge from 'lucide-react-native/icons/merge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Workflow from 'lucide-react-native/icons/workflow';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/SectionHeader';
import { DomainError } from '@/domain/errors';
import type { CategoryRemoval } from '@/domain/finance/removalEdits';
import { formatCount, formatList } from '@/domain/text';
import { formatDate } from '@/domain/time/formatTime';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import type { RemovalPreview } from '@/services/finance/categoryRemoval';

import { BudgetEffectRow } from './BudgetEffectRow';
import { EffectRow } from './EffectRow';

/** The effects that name a list of records, with the singular and plural of their titles. */
const LIST_EFFECTS = [
  {
    key: 'movedChildren',
    icon: ListTree,
    singular: 'subcategory moves',
    plural: 'subcategories move',
  },
  {
    key: 'mergedChildren',
    icon: Merge,
    singular: 'subcategory merges by name',
    plural: 'subcategories merge by name',
  },
  {
    key: 'redirectedAutomations',
    icon: Workflow,
    singular: 'automation is updated',
    plural: 'automations are updated',
  },
  {
    key: 'disabledAutomations',
    icon: TriangleAlert,
    singular: 'automation is turned off',
    plural: 'automations are turned off',
  },
] as const;

function TransactionEffectRow({
  preview,
  isReplaced,
}: {
  preview: RemovalPreview;
  isReplaced: boolean;
}) {
  const formatAmounts = useAmountsFormatter();
  const { transactionCount, amounts, firstOccurredAt } = preview;
  if (firstOccurredAt === null)
    return <EffectRow icon={ReceiptText} title="No transactions are affected" />;
  const title = isReplaced
    ? formatCount(transactionCount, 'transaction moves', 'transactions move')
    : `${formatCount(transactionCount, 'transaction becomes', 'transactions become')} uncategorised`;
  return (
    <EffectRow
      icon={ReceiptText}
      title={title}
      subtitle={`${formatList(formatAmounts(amounts))} since ${formatDate(firstOccurredAt, 'MMMM YYYY')}`}
    />
  );
}

type Props = {
  query: UseQueryResult<RemovalPreview>;
  removal: CategoryRemoval;
  /** Without it, the budgets that need a choice are omitted, for the caller to list. */
  onChangeKeptBudgets?(keptBudgets: Record<string, boolean>): void;
};

export function RemovalEffects({ query, removal, onChangeKeptBudgets }: Props) {
  if (query.error instanceof DomainError) {
    return <Banner color="red" title="This isn’t possible" message={query.error.message} />;
  }
  return (
    <Section title="What will change">
      <QueryView query={query} isInline>
        {(preview) => (
          <RowGroup>
            <TransactionEffectRow
              preview={preview}
              isReplaced={removal.targetId !== null || preview.mergedChildren.length > 0}
            />
            {preview.budgetPlan.effects
              .filter(({ type }) => type !== 'choice' || onChangeKeptBudgets)
              .map((effect) => (
                <BudgetEffectRow
                  key={effect.budget.id}
                  effect={effect}
                  onChoose={(choices) =>
                    onChangeKeptBudgets?.({ ...removal.keptBudgets, ...choices })
                  }
                />
              ))}
            {LIST_EFFECTS.filter(({ key }) => preview[key].length > 0).map(
              ({ key, icon, singular, plural }) => (
                <EffectRow
                  key={key}
                  icon={icon}
                  iconColor={key === 'disabledAutomations' ? 'amber' : undefined}
                  title={formatCount(preview[key].length, singular, plural)}
                  subtitle={formatList(preview[key].map(({ name }) => name))}
                />
              ),
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
