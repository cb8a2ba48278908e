import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { GroupedCell } from '@/components/ui/GroupedList';
import { useListProps } from '@/components/ui/useListProps';
import { DomainError } from '@/domain/errors';
import { planCategoryMove, type CategoryPosition } from '@/domain/finance/categoryMove';
import {
  isWithinCategory,
  type CategoryNode,
  type CategoryTree,
} from '@/domain/finance/categoryTree';
import { useBottomInset } from '@/hooks/useBottomInset';

import { DragPreview } from './DragPreview';
import { DropIndicator } from './DropIndicator';
import { CARD_GAP, getDropPosition, getMarkedRow, type TreeRow } from './treeRows';
import { useCategoryDrag } from './useCategoryDrag';

const DIVIDER_HEIGHT = 1;

function findMoveRefusal(
  tree: CategoryTree,
  id: string,
  position: CategoryPosition,
): string | null {
  try {
    planCategoryMove(tree, id, position);
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error.message;
    throw error;
  }
}

type Props = {
  tree: CategoryTree;
  rows: readonly TreeRow[];
  renderRow(row: TreeRow): ReactNode;
  footer: ReactElement | null;
  isDragEnabled: boolean;
  onDrop(category: CategoryNode, position: CategoryPosition): void;
};

export function CategoryTreeList({ tree, rows, renderRow, footer, isDragEnabled, onDrop }: Props) {
  const listProps = useListProps();
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const [listHeight, setListHeight] = useState(0);
  const visibleHeight = listHeight - useBottomInset();
  const { gesture, drag, pointerY, handleScroll } = useCategoryDrag({
    rows,
    listRef,
    visibleHeight,
    isEnabled: isDragEnabled,
    onDrop,
  });
  const target = drag?.target;
  const refusal =
    drag && target ? findMoveRefusal(tree, drag.category.id, getDropPosition(rows, target)) : null;
  const markedRow = target && refusal === null ? getMarkedRow(rows, target) : null;

  function renderItem({ item: row }: { item: TreeRow }) {
    const isDragged = drag !== null && isWithinCategory(tree, row.category.id, drag.category.id);
    return (
      <View style={row.isLast && styles.cardEnd}>
        <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
          <View
            style={[
              { height: row.height - (row.isFirst ? 0 : DIVIDER_HEIGHT) },
              isDragged && styles.dragged,
            ]}
          >
            {renderRow(row)}
          </View>
          {target && markedRow?.top === row.top && <DropIndicator target={target} />}
        </GroupedCell>
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.container}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        <FlashList
          {...listProps}
          ref={listRef}
          data={rows}
          renderItem={renderItem}
          keyExtractor={({ type, category }) => `${type}/${category.id}`}
          getItemType={({ type }) => type}
          ListFooterComponent={footer}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
          scrollEventThrottle={16}
          scrollEnabled={drag === null}
        />
        {drag && <DragPreview drag={drag} refusal={refusal} pointerY={pointerY} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cardEnd: { paddingBottom: CARD_GAP },
  dragged: { opacity: 0.35 },
});
