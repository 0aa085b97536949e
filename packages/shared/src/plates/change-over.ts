import type { Bar } from '../entities';
import type { Equipment } from './bars';
import { type Loading, loadBar } from './loading';
import { fitSide, type Rack, rackOf } from './side';
import { layOutSleeve } from './sleeve';
import { fromThousandths, sumWeights, toThousandths } from './thousandths';

/** Per side. `strip` is in the order that plates come off, `add` in the order they go on. */
export type ChangeOver = { strip: number[]; add: number[] };

/** `changeOver` is null when no set came before. */
export type PlannedLoading = Loading & { changeOver: ChangeOver | null };

/** Saved moves would otherwise pile small plates on the bar, set after set. */
const MAX_EXTRA_PLATES = 2;

export function moveCount({ strip, add }: ChangeOver): number {
  return strip.length + add.length;
}

/** Only the outermost plate can come off, so the stacks share just their common start. */
export function movesBetween(from: readonly number[], to: readonly number[]): ChangeOver {
  let kept = 0;
  while (kept < from.length && from[kept] === to[kept]) kept++;
  return { strip: from.slice(kept).reverse(), add: to.slice(kept) };
}

/** The same weight as `tidy` in the fewest moves from what is on the bar. Ties keep `tidy`. */
export function changeTo(
  tidy: Loading,
  onBar: readonly number[],
  gym: Equipment,
  bar: Bar,
): Loading & { changeOver: ChangeOver } {
  const goal = toThousandths(sumWeights(tidy.perSide));
  let best = { ...tidy, changeOver: movesBetween(onBar, tidy.perSide) };
  let free = rackOf(gym.plates);
  let keptSum = 0;

  for (const [index, weight] of onBar.entries()) {
    keptSum += toThousandths(weight);
    if (keptSum > goal) break;
    free = without(free, toThousandths(weight));
    const rest = fitSide(free, goal - keptSum);
    if (keptSum + rest.sum !== goal) continue;

    const perSide = [...onBar.slice(0, index + 1), ...rest.stack.map(fromThousandths)];
    const option = { ...tidy, perSide, changeOver: movesBetween(onBar, perSide) };
    const isBetter =
      moveCount(option.changeOver) < moveCount(best.changeOver) &&
      perSide.length <= tidy.perSide.length + MAX_EXTRA_PLATES &&
      layOutSleeve(option, gym, bar).overhangMm <= layOutSleeve(tidy, gym, bar).overhangMm;
    if (isBetter) best = option;
  }
  return best;
}

function without(rack: Rack, taken: number): Rack {
  return rack
    .map(({ size, count }) => ({ size, count: size === taken ? count - 1 : count }))
    .filter(({ count }) => count > 0);
}

/** What these sets left on each side. Each one's change-over shapes the next, so all count. */
export function platesLeftBy(previousKg: readonly number[], gym: Equipment, bar: Bar): number[] {
  return previousKg.reduce<number[]>(
    (onBar, kg) => changeTo(loadBar(kg, gym, bar), onBar, gym, bar).perSide,
    [],
  );
}

/** The loading for a set that follows `previousKg`, the exercise's earlier sets in order. */
export function planLoading(
  kg: number,
  previousKg: readonly number[],
  gym: Equipment,
  bar: Bar,
): PlannedLoading {
  const tidy = loadBar(kg, gym, bar);
  if (previousKg.length === 0) return { ...tidy, changeOver: null };
  return changeTo(tidy, platesLeftBy(previousKg, gym, bar), gym, bar);
}
