import fc from 'fast-check';

import { sumBy } from '../collections';
import { layOutDay } from './dayLayout';
import { addMinutes } from '../time/localTime';

const DATE = '2027-03-28';
const OPTIONS = { width: 300, minItemWidth: 90, overflowWidth: 30, minDurationMin: 30 };
const TOLERANCE = 1e-6;

function layOutSpans(spans, options = OPTIONS) {
  const items = spans.map(([startMin, durationMin]) => ({
    startAt: addMinutes(`${DATE}T00:00`, startMin),
    durationMin,
    isAllDay: false,
  }));
  return layOutDay(items, DATE, options);
}

function checkLayouts(checkLayout) {
  const spanArbitrary = fc.tuple(fc.integer({ min: -60, max: 1439 }), fc.nat(300));
  const spansArbitrary = fc.array(spanArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(spansArbitrary, fc.integer({ min: 38, max: 400 }), (spans, width) => {
      const { itemBlocks, overflowBlocks } = layOutSpans(spans, { ...OPTIONS, width });
      checkLayout([...itemBlocks, ...overflowBlocks], { itemCount: spans.length, width });
    }),
    { seed: 1, numRuns: 500 },
  );
}

function areBlocksIntersecting(first, second) {
  const right = Math.min(first.left + first.width, second.left + second.width);
  const height = Math.min(first.endMin, second.endMin) - Math.max(first.startMin, second.startMin);
  return height > 0 && right - Math.max(first.left, second.left) > TOLERANCE;
}

describe('layOutDay', () => {
  it('never intersects two blocks', () => {
    checkLayouts((blocks) => {
      const intersectingBlocks = blocks.filter((block) =>
        blocks.some((other) => other !== block && areBlocksIntersecting(block, other)),
      );
      expect(intersectingBlocks).toEqual([]);
    });
  });

  it('draws or counts every item once', () => {
    checkLayouts((blocks, { itemCount }) => {
      expect(sumBy(blocks, (block) => block.hiddenCount ?? 1)).toBe(itemCount);
    });
  });

  it('keeps every block inside the day and the width', () => {
    checkLayouts((blocks, { width }) => {
      const isOutside = (block) =>
        block.startMin < 0 || block.endMin > 1440 || block.left + block.width > width + TOLERANCE;
      expect(blocks.filter(isOutside)).toEqual([]);
    });
  });

  it('gives adjacent items the full width', () => {
    const { itemBlocks } = layOutSpans([
      [540, 60],
      [600, 60],
    ]);

    expect(itemBlocks).toMatchObject([{ width: 300 }, { width: 300 }]);
  });

  it('widens an item into the columns that are free during its span', () => {
    const { itemBlocks } = layOutSpans([
      [540, 180],
      [540, 60],
      [540, 60],
      [660, 30],
    ]);

    expect(itemBlocks.map(({ width }) => width)).toEqual([100, 100, 100, 200]);
  });

  it('collapses the columns below minItemWidth into one overflow block', () => {
    const { overflowBlocks } = layOutSpans(Array(5).fill([540, 60]));

    expect(overflowBlocks).toEqual([
      { startMin: 540, endMin: 600, left: 270, width: 30, hiddenCount: 2 },
    ]);
  });

  it('collapses every overlapping item when no column fits beside the overflow block', () => {
    const layout = layOutSpans(Array(2).fill([540, 60]), { ...OPTIONS, width: 100 });

    expect(layout).toEqual({
      itemBlocks: [],
      overflowBlocks: [{ startMin: 540, endMin: 600, left: 0, width: 100, hiddenCount: 2 }],
    });
  });

  it('clips items that cross either midnight', () => {
    const { itemBlocks } = layOutSpans([
      [-60, 120],
      [1380, 120],
    ]);

    expect(itemBlocks).toMatchObject([
      { startMin: 0, endMin: 60 },
      { startMin: 1380, endMin: 1440 },
    ]);
  });
});
