import { repeatableRandom } from '@powerlog/shared/samples';

/** Repeatable choices, so that a failing seed can be run again. */
export class Random {
  readonly fraction: () => number;

  constructor(seed: number) {
    this.fraction = repeatableRandom(seed);
  }

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }
}
