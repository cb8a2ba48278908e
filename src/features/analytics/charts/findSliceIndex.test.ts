import { findSliceIndex } from './findSliceIndex';

describe('findSliceIndex', () => {
  it.each([
    [{ x: 1, y: -60 }, 0],
    [{ x: 1, y: 60 }, 0],
    [{ x: -40, y: 40 }, 1],
    [{ x: -1, y: -60 }, 2],
  ])('maps offset %j to slice %i', (offset, expected) => {
    expect(findSliceIndex([50, 25, 25], offset)).toBe(expected);
  });
});
