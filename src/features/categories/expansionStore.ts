import { toggleItem } from '@/domain/collections';
import { getCategoryPath, type CategoryTree } from '@/domain/finance/categoryTree';
import { defineStore } from '@/stores/defineStore';

type ExpansionState = {
  expandedIds: string[];
  toggleExpanded(id: string): void;
  /** Expands `parentId` and its ancestors, so that a category added or moved there is visible. */
  expandPath(tree: CategoryTree, parentId: string | null): void;
};

export const useExpansionStore = defineStore<ExpansionState>((set) => ({
  expandedIds: [],
  toggleExpanded: (id) => set(({ expandedIds }) => ({ expandedIds: toggleItem(expandedIds, id) })),
  expandPath(tree, parentId) {
    const pathIds = getCategoryPath(tree, parentId).map(({ id }) => id);
    set(({ expandedIds }) => ({ expandedIds: [...new Set([...expandedIds, ...pathIds])] }));
  },
}));
