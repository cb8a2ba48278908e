import { useState } from 'react';

import { toggleItem } from '@/domain/collections';

import { useBackHandler } from './useBackHandler';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useAdapters } from './useServices';

/** Multi-select state for a list. It is active while at least one id is selected. */
export function useSelection() {
  const { haptics } = useAdapters();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isSelecting = selectedIds.length > 0;
  const clearSelection = () => setSelectedIds([]);
  useBackHandler(useIsScreenFocused() && isSelecting, clearSelection);

  return {
    selectedIds,
    isSelecting,
    clearSelection,
    toggleSelected(id: string) {
      haptics.playSelection();
      setSelectedIds((ids) => toggleItem(ids, id));
    },
  };
}

export type Selection = ReturnType<typeof useSelection>;
