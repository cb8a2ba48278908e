import { getMinuteSpan, type CalendarItem, type MinuteSpan } from './calendarItem';
import { MINUTES_PER_DAY, type LocalDate } from '../time/localTime';

export type LayoutOptions = {
  width: number;
  /** Columns that would be narrower than this collapse into "+N". */
  minItemWidth: number;
  overflowWidth: number;
  /** The span that one line of text occupies. Shorter items are drawn with this duration. */
  minDurationMin: number;
};

export type BlockFrame = MinuteSpan & { left: number; width: number };
export type ItemBlock = BlockFrame & { item: CalendarItem };
export type OverflowBlock = BlockFrame & { hiddenCount: number };
export type DayLayout = { itemBlocks: ItemBlock[]; overflowBlocks: OverflowBlock[] };

type Segment = MinuteSpan & { item: CalendarItem };

export function areSpansOverlapping(first: MinuteSpan, second: MinuteSpan): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Returns the part of `item` that is drawn on `date`. */
export function getDrawnSpan(
  item: CalendarItem,
  date: LocalDate,
  minDurationMin: number,
): MinuteSpan {
  const span = getMinuteSpan(item, date);
  const startMin = Math.min(Math.max(span.startMin, 0), MINUTES_PER_DAY - minDurationMin);
  const endMin = Math.min(Math.max(span.endMin, startMin + minDurationMin), MINUTES_PER_DAY);
  return { startMin, endMin };
}

/** Groups `segments`, which must be sorted by start, into runs that overlap transitively. */
function groupIntoClusters(segments: readonly Segment[]) {
  const clusters: (MinuteSpan & { segments: Segment[] })[] = [];
  for (const segment of segments) {
    const cluster = clusters.at(-1);
    if (cluster && areSpansOverlapping(cluster, segment)) {
      cluster.segments.push(segment);
      cluster.endMin = Math.max(cluster.endMin, segment.endMin);
    } else {
      clusters.push({ startMin: segment.startMin, endMin: segment.endMin, segments: [segment] });
    }
  }
  return clusters;
}

function isColumnFree(column: readonly Segment[], span: MinuteSpan): boolean {
  return !column.some((segment) => areSpansOverlapping(segment, span));
}

function assignColumns(segments: readonly Segment[]): Segment[][] {
  const columns: Segment[][] = [];
  for (const segment of segments) {
    const freeColumn = columns.find((column) => isColumnFree(column, segment));
    if (freeColumn) freeColumn.push(segment);
    else columns.push([segment]);
  }
  return columns;
}

function layOutCluster(
  segments: readonly Segment[],
  { width, minItemWidth, overflowWidth }: LayoutOptions,
): DayLayout {
  const allColumns = assignColumns(segments);
  const isOverflowing = allColumns.length > 1 && allColumns.length * minItemWidth > width;
  const remainingWidth = isOverflowing ? width - overflowWidth : width;
  const columns = isOverflowing
    ? allColumns.slice(0, Math.floor(remainingWidth / minItemWidth))
    : allColumns;
  const columnsWidth = columns.length > 0 ? remainingWidth : 0;
  const columnWidth = columnsWidth / columns.length;

  const visibleSegments = new Set(columns.flat());
  const hiddenSegments = segments.filter((segment) => !visibleSegments.has(segment));
  const overflowBlocks = groupIntoClusters(hiddenSegments).map((cluster) => ({
    startMin: cluster.startMin,
    endMin: cluster.endMin,
    left: columnsWidth,
    width: width - columnsWidth,
    hiddenCount: cluster.segments.length,
  }));

  /** A segment widens up to the first column or "+N" that is occupied during its span. */
  function findRightEdge(segment: Segment, columnIndex: number): number {
    const blockingIndex = columns.findIndex(
      (column, index) => index > columnIndex && !isColumnFree(column, segment),
    );
    if (blockingIndex !== -1) return blockingIndex * columnWidth;
    return overflowBlocks.some((block) => areSpansOverlapping(block, segment))
      ? columnsWidth
      : width;
  }

  const itemBlocks = columns.flatMap((column, columnIndex) => {
    const left = columnIndex * columnWidth;
    return column.map((segment) => ({
      ...segment,
      left,
      width: findRightEdge(segment, columnIndex) - left,
    }));
  });
  return { itemBlocks, overflowBlocks };
}

/** Positions the timed `items` of `date` so that no two blocks overlap. */
export function layOutDay(
  items: readonly CalendarItem[],
  date: LocalDate,
  options: LayoutOptions,
): DayLayout {
  const segments = items
    .filter((item) => !item.isAllDay)
    .map((item) => ({ item, ...getDrawnSpan(item, date, options.minDurationMin) }))
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin);
  const layouts = groupIntoClusters(segments).map((cluster) =>
    layOutCluster(cluster.segments, options),
  );
  return {
    // A screen reader visits the blocks in this order.
    itemBlocks: layouts
      .flatMap(({ itemBlocks }) => itemBlocks)
      .sort((first, second) => first.startMin - second.startMin),
    overflowBlocks: layouts.flatMap(({ overflowBlocks }) => overflowBlocks),
  };
}
