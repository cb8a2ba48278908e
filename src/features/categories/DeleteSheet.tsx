import ListTree from 'lucide-react-native/icons/list-tree';
import { useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Section } from '@/components/ui/SectionHeader';
import { indexById } from '@/domain/collections';
import {
  listCategories,
  listSubtree,
  type CategoryNode,
  type CategoryTree,
} from '@/domain/finance/categoryTree';
import { isValidTarget, type CategoryRemoval } from '@/domain/finance/removalEdits';
import { describeCategories } from '@/domain/finance/removalPlan';
import { formatCount } from '@/domain/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { summarizeCategoryTransactions } from '@/services/finance/categoryRemoval';

import { BudgetEffectRow } from './BudgetEffectRow';
import { EffectRow } from './EffectRow';
import { RemovalEffects } from './RemovalEffects';
import { ReplacementOptions } from './ReplacementOptions';
import { useRemovalPreview } from './useRemovalPreview';

function getPrompt(sourceCount: number, transactionCount = 0): string {
  if (transactionCount === 0) return 'Choose a replacement, or none.';
  return `Choose where ${sourceCount === 1 ? 'its' : 'their'} ${formatCount(transactionCount, 'transaction goes', 'transactions go')}.`;
}

type Props = {
  tree: CategoryTree;
  sources: readonly CategoryNode[];
  onClose(removal?: CategoryRemoval): void;
};

export function DeleteSheet({ tree, sources, onClose }: Props) {
  const [selectedId, setSelectedId] = useState<string | null>();
  const [deletesChildren, setDeletesChildren] = useState(false);
  const [keptBudgets, setKeptBudgets] = useState<Record<string, boolean>>({});
  const [searchText, setSearchText] = useState('');

  const sourceIds = sources.map(({ id }) => id);
  const subtreeNodes = [...indexById(sources.flatMap(listSubtree)).values()];
  const descendantCount = subtreeNodes.length - sources.length;
  const removal: CategoryRemoval = {
    action: 'delete',
    sourceIds,
    targetId: selectedId ?? null,
    deletesChildren,
    keptBudgets,
  };
  const candidates = listCategories(tree, sources[0]?.kind).filter(
    ({ id, archived }) => !archived && isValidTarget(tree, removal, id),
  );
  const hasChoice = selectedId === null || candidates.some(({ id }) => id === selectedId);
  const previewQuery = useRemovalPreview(removal, hasChoice);
  const budgetEffects = (hasChoice && previewQuery.data?.budgetPlan.effects) || [];
  const budgetChoices = budgetEffects.filter(({ type }) => type === 'choice');
  const summaryQuery = useDatabaseQuery({
    key: ['deletedCategoryTransactions', useId(), deletesChildren],
    topics: ['transaction'],
    keepsPreviousData: true,
    read: (db) => summarizeCategoryTransactions(db, tree, deletesChildren ? subtreeNodes : sources),
  });

  function selectTarget(id: string | null) {
    Keyboard.dismiss();
    setSelectedId(id);
    setKeptBudgets({});
    setSearchText('');
  }

  return (
    <Sheet
      title={`Delete ${describeCategories(tree, sourceIds)}?`}
      message={getPrompt(sources.length, summaryQuery.data?.transactionCount)}
      toolbar={<SearchField label="Find a category" value={searchText} onChange={setSearchText} />}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label={selectedId === null ? 'Delete' : 'Move and delete'}
            variant="danger"
            isFlexible
            isDisabled={!hasChoice || !previewQuery.isSuccess}
            onPress={() => onClose(removal)}
          />
        </>
      }
    >
      <ReplacementOptions
        tree={tree}
        sources={sources}
        candidates={candidates}
        searchText={searchText}
        selectedId={hasChoice ? selectedId : undefined}
        onSelect={selectTarget}
      />
      {(descendantCount > 0 || budgetChoices.length > 0) && (
        <Section title="Also">
          <RowGroup>
            {descendantCount > 0 && (
              <EffectRow
                icon={ListTree}
                title={`Delete ${formatCount(descendantCount, 'subcategory', 'subcategories')} too`}
                subtitle={
                  descendantCount === 1 ? 'Otherwise it moves up' : 'Otherwise they move up'
                }
                isChecked={deletesChildren}
                onToggle={() => setDeletesChildren(!deletesChildren)}
              />
            )}
            {budgetChoices.map((effect) => (
              <BudgetEffectRow
                key={effect.budget.id}
                effect={effect}
                onChoose={(choices) => setKeptBudgets({ ...keptBudgets, ...choices })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {hasChoice && <RemovalEffects query={previewQuery} removal={removal} />}
    </Sheet>
  );
}
