export type Random = ReturnType<typeof createRandom>;

/** A Park-Miller generator: the same positive `seed` always gives the same data. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 48_271) % modulus;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getInteger(0, items.length - 1)] as Item;
  }

  return { getFraction, getInteger, pickItem };
}
