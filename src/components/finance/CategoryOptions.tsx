import type { ReactNode } from 'react';

import {
  formatCategoryPath,
  getCategoryPath,
  type CategoryNode,
  type CategoryTree,
} from '@/domain/finance/categoryTree';
import { matchesSearch } from '@/domain/text';
import { SPACING } from '@/theme';

import { getCategoryIcon, SUBCATEGORY_TILE_SIZE } from './categoryIcons';
import { OptionRow } from '../sheets/useOptionPicker';
import { RowGroup } from '../ui/Card';
import { RadioMark } from '../ui/Checkbox';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

type Props = {
  tree: CategoryTree;
  /** In depth-first order. */
  categories: readonly CategoryNode[];
  searchText: string;
  /** Null selects `noneLabel`, and undefined selects nothing. */
  selectedId: string | null | undefined;
  noneLabel?: string;
  /** Rows that follow the categories. */
  trailingRows?: ReactNode[];
  onSelect(categoryId: string | null): void;
};

/** Radio rows, indented as a tree. A row whose parent is not listed shows its parent's path. */
export function CategoryOptions({
  tree,
  categories,
  searchText,
  selectedId,
  noneLabel,
  trailingRows,
  onSelect,
}: Props) {
  const matches = categories.filter(({ id }) =>
    matchesSearch(formatCategoryPath(tree, id), searchText),
  );
  const listedIds = new Set(matches.map(({ id }) => id));

  function renderOption(category: CategoryNode) {
    const { id, name, parentId, depth } = category;
    const isIndented =
      depth > 0 && getCategoryPath(tree, parentId).every((ancestor) => listedIds.has(ancestor.id));
    return (
      <Row
        key={id}
        role="radio"
        aria-checked={id === selectedId}
        title={name}
        subtitle={isIndented ? undefined : formatCategoryPath(tree, parentId)}
        leading={
          <IconTile
            {...getCategoryIcon(category)}
            size={isIndented ? SUBCATEGORY_TILE_SIZE : undefined}
          />
        }
        trailing={<RadioMark isChecked={id === selectedId} />}
        onPress={() => onSelect(id)}
        style={isIndented && { paddingLeft: depth * SPACING.xl }}
      />
    );
  }

  return (
    <RowGroup>
      {noneLabel !== undefined && matchesSearch(noneLabel, searchText) && (
        <OptionRow
          label={noneLabel}
          {...getCategoryIcon(null)}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {matches.map(renderOption)}
      {matches.length === 0 && searchText.trim() !== '' && (
        <Row title="No category matches" titleColor="textSecondary" />
      )}
      {trailingRows}
    </RowGroup>
  );
}
