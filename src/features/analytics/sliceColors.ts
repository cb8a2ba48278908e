import type { SpendingNode } from '@/domain/finance/spendingBreakdown';
import { PALETTE_NAMES } from '@/domain/palette';
import type { ColorName } from '@/theme';

export type SpendingSlice = SpendingNode & { sliceColor: ColorName };

/** Siblings often share a color, so each repeat takes one that no sibling has, while any is left. */
export function assignSliceColors(nodes: readonly SpendingNode[]): SpendingSlice[] {
  const ownColors = nodes.map(({ color }) => color);
  const unusedColors = PALETTE_NAMES.filter((color) => !ownColors.includes(color));
  return nodes.map((node, index) => {
    const replacement = ownColors.indexOf(node.color) < index ? unusedColors.shift() : undefined;
    return { ...node, sliceColor: replacement ?? node.color ?? 'outline' };
  });
}
