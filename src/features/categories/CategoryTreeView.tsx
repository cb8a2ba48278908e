import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NoResults } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { listSiblings } from '@/domain/finance/categoryEdits';
import { formatDate } from '@/domain/time/formatTime';
import { useAmountsFormatter } from '@/hooks/useAmountsFormatter';
import { useToday } from '@/hooks/useClock';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import type { Selection } from '@/hooks/useSelection';
import { SPACING } from '@/theme';

import { AddSubcategoryRow, CategoryRow } from './CategoryRow';
import { CategoryTreeFooter } from './CategoryTreeFooter';
import { CategoryTreeList } from './CategoryTreeList';
import { useExpansionStore } from './expansionStore';
import { buildTreeRows, type TreeRow } from './treeRows';
import { useCategoryActions } from './useCategoryActions';
import type { CategoryOverview } from './useCategoryOverview';

type Props = { overview: CategoryOverview; searchText: string; selection: Selection };

export function CategoryTreeView({ overview, searchText, selection }: Props) {
  const { tree, kind, amountsById, progressList } = overview;
  const today = useToday();
  const formatAmounts = useAmountsFormatter();
  const actions = useCategoryActions(tree);
  const { expandedIds, toggleExpanded } = useExpansionStore((state) => state);
  const [showsArchived, setShowsArchived] = useState(false);
  const fontScale = Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_FONT_SCALE);
  const isCompact = useIsCompactWindow();
  const isSearching = searchText.trim() !== '';
  const rows = buildTreeRows(listSiblings(tree, { kind, parentId: null }), {
    expandedIds,
    searchText,
    showsArchived,
    showsAddRows: !selection.isSelecting,
    isCompact,
    fontScale,
  });

  function renderRow(row: TreeRow) {
    const { category } = row;
    if (row.type === 'add')
      return (
        <AddSubcategoryRow parentName={category.name} onPress={() => actions.addChild(category)} />
      );
    return (
      <CategoryRow
        row={row}
        amounts={amountsById.get(category.id)}
        budgetProgress={progressList.find((progress) => progress.category.id === category.id)}
        selection={selection}
        onToggleExpanded={() => toggleExpanded(category.id)}
        onOpen={() => actions.openDetails(category)}
        onOpenMenu={() => actions.openMenu(category, { isInTree: true })}
      />
    );
  }

  if (isSearching && rows.length === 0) {
    return (
      <ScrollContent>
        <NoResults hint={`No ${kind} category has that name.`} />
      </ScrollContent>
    );
  }
  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={[formatDate(today, 'MMMM'), ...formatAmounts(overview.monthAmounts)].join(' · ')}
          action={
            selection.isSelecting
              ? { label: 'Done', onPress: selection.clearSelection }
              : { label: 'Select', onPress: () => selection.selectIds([]) }
          }
        />
      </View>
      <CategoryTreeList
        key={kind}
        tree={tree}
        rows={rows}
        renderRow={renderRow}
        footer={
          isSearching ? null : (
            <CategoryTreeFooter
              overview={overview}
              showsArchived={showsArchived}
              onToggleArchived={() => setShowsArchived(!showsArchived)}
            />
          )
        }
        isDragEnabled={!isSearching && !selection.isSelecting}
        onDrop={actions.moveToPosition}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.lg } });
