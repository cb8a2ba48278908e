import { UNCATEGORIZED_LABEL } from './category';
import {
  listCategories,
  resolveCategoryId,
  type CategoryNode,
  type CategoryTree,
} from './categoryTree';
import type { TransactionFilter } from './transactionFilter';
import { groupBy, sumBy } from '../collections';
import type { PaletteName } from '../palette';

export type SpendingNode = {
  /** Unique among siblings. */
  key: string;
  name: string;
  color: PaletteName | null;
  /** Negative when refunds exceed expenses. */
  amountMinor: number;
  /** Narrows the period's spending to the transactions that `amountMinor` sums. */
  filter: Pick<TransactionFilter, 'categoryId' | 'exactCategoryId'>;
  /** Largest first. Either empty, or their amounts add up to `amountMinor`. */
  children: SpendingNode[];
};

function rankNodes(nodes: readonly SpendingNode[]): SpendingNode[] {
  return nodes
    .filter(({ amountMinor, children }) => amountMinor !== 0 || children.length > 0)
    .sort((first, second) => second.amountMinor - first.amountMinor);
}

function sumNodes(nodes: readonly SpendingNode[]): number {
  return sumBy(nodes, ({ amountMinor }) => amountMinor);
}

/** Returns the root of all spending. `totals` have one currency and stored category ids. */
export function buildSpendingBreakdown(
  tree: CategoryTree,
  totals: readonly { categoryId: string | null; spendingMinor: number }[],
): SpendingNode {
  const totalsById = groupBy(totals, ({ categoryId }) => resolveCategoryId(tree, categoryId));

  function buildLeaf(category: CategoryNode | null): SpendingNode {
    const categoryId = category?.id ?? null;
    return {
      key: categoryId ?? 'uncategorized',
      name: category?.name ?? UNCATEGORIZED_LABEL,
      color: category?.color ?? null,
      amountMinor: sumBy(totalsById.get(categoryId) ?? [], ({ spendingMinor }) => spendingMinor),
      filter: { categoryId },
      children: [],
    };
  }

  function buildSubtree(category: CategoryNode): SpendingNode {
    const leaf = buildLeaf(category);
    const subcategoryNodes = rankNodes(category.children.map(buildSubtree));
    if (subcategoryNodes.length === 0) return leaf;
    const directNode = {
      ...leaf,
      name: `Other ${leaf.name}`,
      filter: { categoryId: category.id, exactCategoryId: category.id },
    };
    const children = rankNodes([...subcategoryNodes, directNode]);
    return { ...leaf, amountMinor: sumNodes(children), children };
  }

  const roots = listCategories(tree).filter(({ depth }) => depth === 0);
  const children = rankNodes([...roots.map(buildSubtree), buildLeaf(null)]);
  return {
    key: 'root',
    name: 'All spending',
    color: null,
    amountMinor: sumNodes(children),
    filter: {},
    children,
  };
}

/** Returns the descendants of `node` that `keys` lead through, as far as they have children. */
export function resolveSpendingPath(node: SpendingNode, keys: readonly string[]): SpendingNode[] {
  const child = node.children.find(({ key }) => key === keys[0]);
  return child?.children.length ? [child, ...resolveSpendingPath(child, keys.slice(1))] : [];
}
