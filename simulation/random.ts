import { createHash } from 'node:crypto';

/** Repeatable choices: a failing seed can be run again. */
export class Random {
  private draws = 0;

  constructor(private readonly seed: number) {}

  fraction(): number {
    return (
      createHash('md5').update(`${this.seed}/${this.draws++}`).digest().readUInt32BE() / 2 ** 32
    );
  }

  below(limit: number): number {
    return Math.floor(this.fraction() * limit);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }
}
