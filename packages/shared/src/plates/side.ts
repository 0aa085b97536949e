import { hasSum, onlyZero, type SumSet, withCopies } from './sum-set';
import { toThousandths } from './thousandths';

export type PlateStock = { weight: number; pairs: number };

/** The plates that one sleeve can draw on: heaviest first, in thousandths. */
export type Rack = { size: number; count: number }[];

/** The heaviest stack that is not over the goal, and the lightest sum that is. */
type SideFit = { stack: number[]; sum: number; nextSum: number | null };

/** Ten tonnes a side, in thousandths. It bounds the search's memory. */
const MAX_SEARCHED_SUM = 10_000_000;

let lastTable: { key: string; limit: number; layers: SumSet[] } | undefined;

export function rackOf(plates: readonly PlateStock[]): Rack {
  const counts = new Map<number, number>();
  for (const { weight, pairs } of plates) {
    const size = toThousandths(weight);
    if (size > 0 && pairs >= 1) counts.set(size, (counts.get(size) ?? 0) + Math.floor(pairs));
  }
  return Array.from(counts, ([size, count]) => ({ size, count })).sort((a, b) => b.size - a.size);
}

export function rackTotal(rack: Rack): number {
  return rack.reduce((total, { size, count }) => total + size * count, 0);
}

/**
 * A bounded subset sum. Among equal sums it takes the stack with the heaviest plates first, which
 * is the greedy stack whenever that one is exact.
 */
export function fitSide(rack: Rack, goal: number): SideFit {
  const total = rackTotal(rack);
  if (goal >= total) {
    const stack = rack.flatMap(({ size, count }) => Array<number>(count).fill(size));
    return { stack, sum: total, nextSum: null };
  }
  if (goal > MAX_SEARCHED_SUM) throw new RangeError('A loading is limited to 10,000 a side.');

  // Counting in the plates' common divisor makes an ordinary gym's table a few hundred bits.
  const grain = rack.reduce((divisor, { size }) => gcd(divisor, size), 0);
  const coarse = rack.map(({ size, count }) => ({ size: size / grain, count }));
  const floor = Math.floor(goal / grain);
  // Some plate is still free, so the next sum up is at most the heaviest plate away.
  const layers = layersUpTo(coarse, floor + coarse[0]!.size);

  let sum = floor;
  while (!hasSum(layers[0]!, sum)) sum--;
  let nextSum = floor + 1;
  while (!hasSum(layers[0]!, nextSum)) nextSum++;

  const stack = heaviestFirst(coarse, layers, sum).map((size) => size * grain);
  return { stack, sum: sum * grain, nextSum: nextSum * grain };
}

/** Plates of odd weights make a large table, and one gym is asked for many weights in a row. */
function layersUpTo(rack: Rack, needed: number): SumSet[] {
  const key = rack.map(({ size, count }) => `${size}x${count}`).join();
  const known = lastTable?.key === key ? lastTable : undefined;
  if (known && known.limit >= needed) return known.layers;
  const limit = Math.max(needed, 2 * (known?.limit ?? 0));
  lastTable = { key, limit, layers: sumsFromEachSize(rack, limit) };
  return lastTable.layers;
}

/** Layer i holds the sums that size i and the lighter ones can make. */
function sumsFromEachSize(rack: Rack, limit: number): SumSet[] {
  const layers = [onlyZero()];
  for (const { size, count } of [...rack].reverse()) {
    layers.unshift(withCopies(layers[0]!, size, Math.min(count, Math.floor(limit / size)), limit));
  }
  return layers;
}

function heaviestFirst(rack: Rack, layers: SumSet[], sum: number): number[] {
  const stack: number[] = [];
  let left = sum;
  rack.forEach(({ size, count }, index) => {
    let taken = Math.min(count, Math.floor(left / size));
    while (!hasSum(layers[index + 1]!, left - taken * size)) taken--;
    left -= taken * size;
    for (; taken > 0; taken--) stack.push(size);
  });
  return stack;
}

function gcd(a: number, b: number): number {
  return b === 0 ? a : gcd(b, a % b);
}
