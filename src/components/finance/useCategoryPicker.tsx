import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { normalizeCategoryName, type CategoryKind } from '@/domain/finance/category';
import { listCategories, type CategoryNode } from '@/domain/finance/categoryTree';
import { quoteTitle } from '@/domain/text';
import { useCategoryUsage } from '@/hooks/useCategoryUsage';
import { useRunCommand } from '@/hooks/useCommand';
import { useCategoryTree } from '@/hooks/useFinance';
import { createCategory } from '@/services/finance/categories';
import { useShowSheet } from '@/stores/sheetStore';

import { getCategoryIcon } from './categoryIcons';
import { CategoryOptions } from './CategoryOptions';
import { useDefaultCategoriesOffer } from './useDefaultCategoriesOffer';
import { SearchField } from '../forms/SearchField';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { QueryView } from '../ui/QueryView';
import { Section } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

const RECENT_CATEGORY_COUNT = 6;

type CategoryPickerOptions = {
  title?: string;
  message?: string;
  /** Without it both trees are listed, and no category can be created. */
  kind?: CategoryKind;
  selectedId?: string | null;
  /** Adds an option with this label, which resolves to null. */
  noneLabel?: string;
  /** Replaces the default, which lists every category that is not archived. */
  isListed?(category: CategoryNode): boolean;
};

function CategorySheet({
  title = 'Category',
  message,
  kind,
  selectedId,
  noneLabel,
  isListed = ({ archived }) => !archived,
  onSelect,
}: CategoryPickerOptions & { onSelect(categoryId: string | null): void }) {
  const runCommand = useRunCommand();
  const offerDefaultCategories = useDefaultCategoriesOffer();
  const query = useCategoryTree();
  const [searchText, setSearchText] = useState('');
  const recentCategories = useCategoryUsage(kind)
    .map(({ category }) => category)
    .filter(isListed)
    .slice(0, RECENT_CATEGORY_COUNT);
  const categories = query.data ? listCategories(query.data, kind).filter(isListed) : [];
  const name = searchText.trim();
  const isNewName = categories.every(
    (category) => normalizeCategoryName(category.name) !== normalizeCategoryName(name),
  );

  async function createAndSelect(newKind: CategoryKind) {
    const outcome = await runCommand((tx) => createCategory(tx, { name, kind: newKind }));
    if (outcome) onSelect(outcome.result.id);
  }

  return (
    <Sheet
      title={title}
      message={message}
      toolbar={
        <SearchField
          label={kind ? 'Find or create a category' : 'Find a category'}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {name === '' && recentCategories.length > 0 && (
        <Section title="Recent">
          <ChipRow>
            {recentCategories.map((category) => (
              <Chip
                key={category.id}
                label={category.name}
                icon={getCategoryIcon(category).icon}
                iconColor={category.color}
                onPress={() => onSelect(category.id)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <QueryView query={query} isInline>
        {(tree) => (
          <CategoryOptions
            tree={tree}
            categories={categories}
            searchText={searchText}
            selectedId={selectedId}
            noneLabel={noneLabel}
            onSelect={onSelect}
          />
        )}
      </QueryView>
      {kind && name !== '' && isNewName && (
        <Button
          label={`Create ${quoteTitle(name)}`}
          icon={Plus}
          variant="secondary"
          onPress={() => createAndSelect(kind)}
        />
      )}
      {kind && name === '' && query.data?.nodesById.size === 0 && (
        <TextButton
          label="Preview the default set"
          variant="rowTitle"
          onPress={offerDefaultCategories}
        />
      )}
    </Sheet>
  );
}

/** The returned function resolves to a category id, to null for `noneLabel`, or to undefined. */
export function useCategoryPicker() {
  const showSheet = useShowSheet();
  return (options: CategoryPickerOptions = {}) =>
    showSheet<string | null>((close) => <CategorySheet {...options} onSelect={close} />);
}
