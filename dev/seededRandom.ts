export interface SeededRandom {
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Lehmer generator: sample logs, benchmarks and simulations repeat exactly for one `seed`. */
export function createSeededRandom(seed: number): SeededRandom {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 7919 + 104_729) % (modulus - 1)) + 1;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
