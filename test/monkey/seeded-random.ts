import { infiniteStream, nat, noBias, sample } from 'fast-check';

const INTEGER_COUNT = 2 ** 31;

/** A pseudorandom sequence that depends only on `seed`. */
export class SeededRandom {
  private readonly integers: Iterator<number>;

  constructor(seed: number) {
    const integer = noBias(nat(INTEGER_COUNT - 1));
    const stream = infiniteStream(integer, { noHistory: true });
    this.integers = sample(stream, { seed, numRuns: 1 })[0]!;
  }

  /** Returns a number in `[0, 1)`, like `Math.random`. */
  getFraction = () => this.integers.next().value / INTEGER_COUNT;

  /** Returns an integer in `[min, max]`. */
  getInteger(min: number, max: number) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.getInteger(0, items.length - 1)]!;
  }

  pickWeightedKey<Key extends string>(weights: Partial<Record<Key, number>>) {
    const entries = Object.entries(weights) as [Key, number][];
    return this.pickItem(entries.flatMap(([key, weight]) => Array<Key>(weight).fill(key)));
  }
}
