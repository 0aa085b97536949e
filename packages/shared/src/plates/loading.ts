import type { Bar } from '../entities';
import { fromKg, toKg, type Unit } from '../units';
import { barUnit, barWeight, type Equipment } from './bars';
import { type LoadingSolution, solveLoading } from './solve';
import { fromThousandths, sumWeights, toThousandths } from './thousandths';

/** What is on the bar: face values in the gym's unit, from the inside out. */
export type Stack = { perSide: number[]; hasCollars: boolean };

export type Loading = Stack & {
  outcome: 'met' | 'closest' | 'belowBar';
  /** The true weight of what is drawn. */
  totalKg: number;
  /** In the gym's unit; 0 unless the outcome is `closest`. */
  missingPerSide: number;
  /** The lightest loadable weight over a target that is not met. */
  aboveKg: number | null;
};

/** A bar in the other unit makes no round total, so a loading this near meets the target. */
const OTHER_UNIT_BAR_SLACK: Record<Unit, number> = { kg: 0.5, lb: 1 };

/** Weights are shown to two decimals, and 225 lb typed back as 102.06 kg is still 225 lb. */
const DISPLAY_SLACK_KG = 0.005;

export function hasOtherUnitBar(gym: Equipment, bar: Bar): boolean {
  return barUnit(gym, bar) !== gym.unit;
}

export function solveInGym(target: number, gym: Equipment, bar: Bar): LoadingSolution {
  const { plates, collarWeight: collar } = gym;
  return solveLoading({ target, bar: barWeight(gym, bar), collar, plates });
}

/** A solver's total in kg, with what rounding the bar to thousandths took off it put back. */
export function trueKg(total: number, gym: Equipment, bar: Bar): number {
  if (!hasOtherUnitBar(gym, bar)) return toKg(total, gym.unit);
  const load = sumWeights([total, -barWeight(gym, bar)]);
  return toKg(load, gym.unit) + toKg(bar.weight, barUnit(gym, bar));
}

export function stackKg({ perSide, hasCollars }: Stack, gym: Equipment, bar: Bar): number {
  const side = sumWeights([...perSide, hasCollars ? gym.collarWeight : 0]);
  return trueKg(sumWeights([barWeight(gym, bar), side, side]), gym, bar);
}

/** The loading for a stored weight, heaviest plates first. */
export function loadBar(kg: number, gym: Equipment, bar: Bar): Loading {
  const target = fromKg(kg, gym.unit);
  const solved = solveInGym(target, gym, bar);
  const slack = hasOtherUnitBar(gym, bar)
    ? OTHER_UNIT_BAR_SLACK[gym.unit]
    : fromKg(DISPLAY_SLACK_KG, gym.unit);
  const short = solved.belowBar ? Infinity : sumWeights([target, -solved.achieved]);
  const over = solved.above === null ? Infinity : sumWeights([solved.above, -target]);

  if (Math.min(short, over) <= slack) {
    const met = over < short ? solveInGym(target + over, gym, bar) : solved;
    return { ...drawn(met, gym, bar), outcome: 'met', missingPerSide: 0, aboveKg: null };
  }
  return {
    ...drawn(solved, gym, bar),
    outcome: solved.belowBar ? 'belowBar' : 'closest',
    missingPerSide: solved.belowBar ? 0 : fromThousandths(toThousandths(short / 2)),
    aboveKg: solved.above === null ? null : trueKg(solved.above, gym, bar),
  };
}

function drawn(solved: LoadingSolution, gym: Equipment, bar: Bar): Stack & { totalKg: number } {
  const isEmpty = toThousandths(solved.achieved) === toThousandths(barWeight(gym, bar));
  return {
    perSide: solved.perSide,
    hasCollars: gym.collarWeight > 0 && !isEmpty,
    totalKg: trueKg(solved.achieved, gym, bar),
  };
}
