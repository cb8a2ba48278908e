import { useState } from 'react';

import { toggleItem } from '@/domain/collections';

import { useBackHandler } from './useBackHandler';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useAdapters } from './useServices';

/** Multi-select that a button can start, so it stays active while nothing is selected. */
export function useSelection(isInitiallyActive = false) {
  const { haptics } = useAdapters();
  const [ids, setIds] = useState<string[] | null>(isInitiallyActive ? [] : null);
  const clearSelection = () => setIds(null);
  useBackHandler(useIsScreenFocused() && ids !== null, clearSelection);

  function toggleSelected(id: string) {
    haptics.playSelection();
    setIds((currentIds) => toggleItem(currentIds ?? [], id));
  }

  return {
    selectedIds: ids ?? [],
    isSelecting: ids !== null,
    selectIds: (nextIds: string[]) => setIds(nextIds),
    toggleSelected,
    clearSelection,
  };
}

export type Selection = ReturnType<typeof useSelection>;
