import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { getCategoryIcon } from '@/components/finance/categoryIcons';
import { CategoryOptions } from '@/components/finance/CategoryOptions';
import { OptionRow } from '@/components/sheets/useOptionPicker';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { CategoryNode, CategoryTree } from '@/domain/finance/categoryTree';

import { suggestReplacements } from './suggestReplacements';

type Props = {
  tree: CategoryTree;
  sources: readonly CategoryNode[];
  candidates: readonly CategoryNode[];
  searchText: string;
  /** Null selects "Leave uncategorised", and undefined selects nothing. */
  selectedId: string | null | undefined;
  onSelect(categoryId: string | null): void;
};

/** Lists only suggestions until it is searched or expanded, which leaves room for the preview. */
export function ReplacementOptions({ sources, candidates, onSelect, ...optionProps }: Props) {
  const { searchText, selectedId } = optionProps;
  const [isExpanded, setIsExpanded] = useState(false);
  const categories =
    isExpanded || searchText.trim() !== ''
      ? candidates
      : suggestReplacements(candidates, sources, selectedId);

  function selectCategory(categoryId: string | null) {
    setIsExpanded(false);
    onSelect(categoryId);
  }

  return (
    <CategoryOptions
      {...optionProps}
      categories={categories}
      onSelect={selectCategory}
      trailingRows={[
        categories.length < candidates.length && (
          <Row
            key="all"
            title="All categories"
            leading={<IconTile icon={Ellipsis} color="accent" />}
            hasChevron
            onPress={() => setIsExpanded(true)}
          />
        ),
        <OptionRow
          key="none"
          label="Leave uncategorised"
          {...getCategoryIcon(null)}
          isSelected={selectedId === null}
          onPress={() => selectCategory(null)}
        />,
      ]}
    />
  );
}
