import { sumBy } from '@/domain/collections';
import type { Portfolio } from '@/domain/finance/portfolio';
import type { ColorName } from '@/theme';

const SEGMENT_COLORS = ['violet', 'blue', 'orange', 'cyan', 'pink', 'amber', 'green'] as const;
export const REMAINDER_COLOR = 'textSecondary';

type AllocationSegment = { id: string; symbol: string; valueMinor: number; color: ColorName };

/** The largest holdings get a segment each, and the others share the last one. */
export function listAllocationSegments({ holdings }: Portfolio): AllocationSegment[] {
  const segments = SEGMENT_COLORS.flatMap((color, index) => {
    const holding = holdings[index];
    return holding ? [{ ...holding, color }] : [];
  });
  const remainder: AllocationSegment = {
    id: 'remainder',
    symbol: 'Others',
    valueMinor: sumBy(holdings.slice(segments.length), ({ valueMinor }) => valueMinor),
    color: REMAINDER_COLOR,
  };
  return [...segments, remainder].filter(({ valueMinor }) => valueMinor > 0);
}
