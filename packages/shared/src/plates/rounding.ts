import type { Bar } from '../entities';
import { fromKg, toKg, type Unit } from '../units';
import { barWeight, type Equipment } from './bars';
import { hasOtherUnitBar, loadBar, solveInGym, trueKg } from './loading';
import { rackOf, rackTotal } from './side';
import { fromThousandths, sumWeights, toThousandths } from './thousandths';

const STEP_WITHOUT_PLATES: Record<Unit, number> = { kg: 2.5, lb: 5 };
const HAIR = 0.001;

/** A pair of the lightest plates, in the gym's unit. */
export function smallestStep(gym: Equipment): number {
  const lightest = rackOf(gym.plates).at(-1);
  return lightest ? fromThousandths(2 * lightest.size) : STEP_WITHOUT_PLATES[gym.unit];
}

/** The bar with its collars and every plate, in the gym's unit. */
export function heaviestLoad(gym: Equipment, bar: Bar): number {
  const side = fromThousandths(rackTotal(rackOf(gym.plates))) + gym.collarWeight;
  return sumWeights([barWeight(gym, bar), side, side]);
}

/**
 * A planned load as the gym can make it: never above it, unless the bar itself is heavier. Past
 * the inventory's top, and without a bar, it goes by the smallest step and is never capped.
 */
export function roundDownToLoadable(kg: number, gym: Equipment, bar: Bar | null): number {
  if (bar && hasOtherUnitBar(gym, bar)) {
    const loading = loadBar(kg, gym, bar);
    if (loading.outcome === 'met') return loading.totalKg;
  }
  const rounded = atOrBelow(fromKg(kg, gym.unit), gym, bar);
  // A 2 kg dumbbell is lighter than one step, and is not nothing.
  return rounded === 0 && !bar ? kg : storedKg(rounded, gym, bar);
}

/** One press of a weight stepper. It stops at the bar, or at 0 without one. */
export function nextLoadable(
  kg: number,
  direction: 1 | -1,
  gym: Equipment,
  bar: Bar | null,
): number {
  const loading = bar && loadBar(kg, gym, bar);
  const from = fromKg(loading?.outcome === 'met' ? loading.totalKg : kg, gym.unit);
  const next =
    direction === 1 ? atOrAbove(from + HAIR, gym, bar) : atOrBelow(from - HAIR, gym, bar);
  const nextKg = storedKg(next, gym, bar);
  return direction === 1 ? nextKg : Math.min(kg, nextKg);
}

function atOrBelow(target: number, gym: Equipment, bar: Bar | null): number {
  if (bar && target <= heaviestLoad(gym, bar)) return solveInGym(target, gym, bar).achieved;
  return byWholeSteps(Math.floor, target, gym, bar);
}

function atOrAbove(target: number, gym: Equipment, bar: Bar | null): number {
  if (!bar || target > heaviestLoad(gym, bar)) return byWholeSteps(Math.ceil, target, gym, bar);
  const { achieved, above } = solveInGym(target, gym, bar);
  return above ?? achieved;
}

/** Counts on from the inventory's top, or from 0 without a bar. */
function byWholeSteps(
  round: (steps: number) => number,
  target: number,
  gym: Equipment,
  bar: Bar | null,
): number {
  const start = bar ? toThousandths(heaviestLoad(gym, bar)) : 0;
  const step = toThousandths(smallestStep(gym));
  const steps = Math.max(0, round((toThousandths(target) - start) / step));
  return fromThousandths(start + steps * step);
}

function storedKg(total: number, gym: Equipment, bar: Bar | null): number {
  return bar ? trueKg(total, gym, bar) : toKg(total, gym.unit);
}
