import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { CategoryPosition } from '@/domain/finance/categoryMove';
import type { CategoryNode } from '@/domain/finance/categoryTree';
import { useAdapters } from '@/hooks/useServices';

import { findDropTarget, getDropPosition, type DropTarget, type TreeRow } from './treeRows';

const LONG_PRESS_MS = 350;
const AUTO_SCROLL_EDGE = 32;
const AUTO_SCROLL_STEP = 8;
const AUTO_SCROLL_INTERVAL_MS = 16;

export type CategoryDrag = { category: CategoryNode; target: DropTarget | null };

type DragOptions = {
  rows: readonly TreeRow[];
  listRef: RefObject<FlashListRef<TreeRow> | null>;
  /** The height of the list above the tab bar. */
  visibleHeight: number;
  isEnabled: boolean;
  onDrop(category: CategoryNode, position: CategoryPosition): void;
};

/** One long-press pan over the whole list, so that recycling a row cannot cancel the drag. */
export function useCategoryDrag({ rows, listRef, visibleHeight, isEnabled, onDrop }: DragOptions) {
  const { haptics } = useAdapters();
  const pointerY = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const [drag, setDrag] = useState<CategoryDrag | null>(null);
  const isDragging = drag !== null;

  function findTarget(category: CategoryNode, viewportY: number): DropTarget | null {
    const target = findDropTarget(rows, viewportY + scrollY.get());
    return target?.row.category.id === category.id ? null : target;
  }

  function updateTarget(viewportY: number) {
    if (!drag) return;
    const target = findTarget(drag.category, viewportY);
    if (target?.row.top === drag.target?.row.top && target?.zone === drag.target?.zone) return;
    haptics.playSelection();
    setDrag((current) => current && { ...current, target });
  }

  useEffect(() => {
    if (!isDragging) return undefined;
    const interval = setInterval(() => {
      const direction =
        Number(pointerY.get() > visibleHeight - AUTO_SCROLL_EDGE) -
        Number(pointerY.get() < AUTO_SCROLL_EDGE);
      if (direction === 0) return;
      const offset = Math.max(0, scrollY.get() + direction * AUTO_SCROLL_STEP);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isDragging, listRef, pointerY, scrollY, visibleHeight]);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onBegin(({ y }) => pointerY.set(y))
    .onStart(({ y }) => {
      const contentY = y + scrollY.get();
      const row = rows.find(({ top, height }) => contentY >= top && contentY < top + height);
      if (row?.type !== 'category') return;
      haptics.playImpact();
      setDrag({ category: row.category, target: null });
    })
    .onUpdate(({ y }) => {
      pointerY.set(y);
      updateTarget(y);
    })
    .onEnd(({ y }, isCompleted) => {
      const target = drag && findTarget(drag.category, y);
      if (isCompleted && drag && target) onDrop(drag.category, getDropPosition(rows, target));
    })
    .onFinalize(() => setDrag(null));

  function handleScroll(offset: number) {
    scrollY.set(offset);
    if (drag) updateTarget(pointerY.get());
  }

  return { gesture, drag, pointerY, handleScroll };
}
