import { sumBy } from '@/domain/collections';

/** Slices run clockwise from the top. `offset` is from the center, with y pointing down. */
export function findSliceIndex(
  values: readonly number[],
  offset: { x: number; y: number },
): number {
  const turnFraction = (Math.atan2(offset.x, -offset.y) / (2 * Math.PI) + 1) % 1;
  let remainder = turnFraction * sumBy(values, (value) => value);
  return values.findIndex((value) => {
    remainder -= value;
    return remainder < 0;
  });
}
