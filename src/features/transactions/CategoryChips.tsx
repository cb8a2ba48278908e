import ListTree from 'lucide-react-native/icons/list-tree';
import { useState } from 'react';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { useCategoryPicker } from '@/components/finance/useCategoryPicker';
import { Chip } from '@/components/ui/Chip';
import { HStack } from '@/components/ui/Stack';
import { indexById } from '@/domain/collections';
import { UNCATEGORIZED_LABEL } from '@/domain/finance/category';
import { findCategory, listCategories } from '@/domain/finance/categoryTree';
import { useCategoryUsage } from '@/hooks/useCategoryUsage';

import { ChipScroller } from './ChipScroller';
import type { TransactionEditor } from './useTransactionForm';

const SUGGESTION_COUNT = 6;

/** The most frequent categories, and a button that opens the full picker. */
export function CategoryChips({
  form: { values, setValues, tree, isRefund },
}: {
  form: TransactionEditor;
}) {
  const pickCategory = useCategoryPicker();
  const kind = values.type === 'expense' || isRefund ? 'expense' : 'income';
  const frequentCategories = [...useCategoryUsage(kind)]
    .sort((first, second) => second.transactionCount - first.transactionCount)
    .map(({ category }) => category);
  const rootCategories = listCategories(tree, kind).filter(
    ({ depth, archived }) => depth === 0 && !archived,
  );
  const suggestions = [...indexById([...frequentCategories, ...rootCategories]).values()].slice(
    0,
    SUGGESTION_COUNT,
  );
  const selected = findCategory(tree, values.categoryId);
  // A category that was not chosen from the chips goes first, where it is not scrolled out of view.
  const [leadingId, setLeadingId] = useState(values.categoryId);
  const leading = findCategory(tree, leadingId);
  const categories = [...indexById(leading ? [leading, ...suggestions] : suggestions).values()];

  async function openPicker() {
    // A refund without a category would count as income.
    const noneLabel = isRefund ? undefined : UNCATEGORIZED_LABEL;
    const categoryId = await pickCategory({ kind, selectedId: selected?.id ?? null, noneLabel });
    if (categoryId === undefined) return;
    setValues({ categoryId });
    setLeadingId(categoryId);
  }

  return (
    <HStack gap="sm">
      {categories.length > 0 && (
        <ChipScroller key={leadingId}>
          {categories.map((category) => (
            <Chip
              key={category.id}
              role="radio"
              label={category.name}
              icon={getCategoryIcon(category).icon}
              iconColor={category.color}
              isSelected={category.id === selected?.id}
              onPress={() => setValues({ categoryId: category.id })}
            />
          ))}
        </ChipScroller>
      )}
      <Chip
        icon={ListTree}
        label={categories.length > 0 ? 'All' : 'All categories'}
        accessibilityLabel="All categories"
        onPress={openPicker}
      />
    </HStack>
  );
}
