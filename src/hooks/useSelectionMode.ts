import { useCallback, useState } from 'react';

import { toggleItem } from '@/domain/collections';

import { useBackHandler } from './useBackHandler';
import { useIsScreenFocused } from './useIsScreenFocused';
import type { Selection } from './useSelection';
import { useAdapters } from './useServices';

export type SelectionMode = Selection & { selectIds(ids: string[]): void };

/** Multi-select that a button can start, so it stays active while nothing is selected. */
export function useSelectionMode(isInitiallyActive = false): SelectionMode {
  const { haptics } = useAdapters();
  const [ids, setIds] = useState<string[] | null>(isInitiallyActive ? [] : null);
  const clearSelection = useCallback(() => setIds(null), []);
  useBackHandler(useIsScreenFocused() && ids !== null, clearSelection);

  function toggleSelected(id: string) {
    haptics.playSelection();
    setIds((currentIds) => toggleItem(currentIds ?? [], id));
  }

  return {
    selectedIds: ids ?? [],
    isSelecting: ids !== null,
    selectIds: setIds,
    toggleSelected,
    clearSelection,
  };
}
