import type { CategoryNode } from '@/domain/finance/categoryTree';

const SUGGESTION_COUNT = 2;

/**
 * Returns the `candidates` nearest to `sources` in the tree, in their original order: a parent,
 * then siblings, then top-level categories. The candidate with `selectedId` is always included.
 */
export function suggestReplacements(
  candidates: readonly CategoryNode[],
  sources: readonly CategoryNode[],
  selectedId: string | null | undefined,
): readonly CategoryNode[] {
  // "All categories" takes a row itself, so hiding a single candidate would save nothing.
  if (candidates.length <= SUGGESTION_COUNT + 1) return candidates;
  const parentIds = new Set(sources.map(({ parentId }) => parentId));
  const rankedCandidates = new Set([
    ...candidates.filter(({ id }) => id === selectedId),
    ...candidates.filter(({ id }) => parentIds.has(id)),
    ...candidates.filter(({ parentId }) => parentIds.has(parentId)),
    ...candidates.filter(({ depth }) => depth === 0),
  ]);
  const suggestions = [...rankedCandidates].slice(0, SUGGESTION_COUNT);
  return candidates.filter((candidate) => suggestions.includes(candidate));
}
