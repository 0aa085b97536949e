import { fitSide, type PlateStock, rackOf } from './side';
import { fromThousandths, toThousandths } from './thousandths';

/** All in the gym's unit. `collar` is one collar. */
type LoadingProblem = {
  target: number;
  bar: number;
  collar: number;
  plates: readonly PlateStock[];
};

export type LoadingSolution = {
  belowBar: boolean;
  exact: boolean;
  /** From the inside out. */
  perSide: number[];
  /** The target, or else the closest weight below it; the bar when the target is lighter. */
  achieved: number;
  /** The closest weights that the inventory makes on either side of the target. */
  below: number | null;
  above: number | null;
};

export function solveLoading({ target, bar, collar, plates }: LoadingProblem): LoadingSolution {
  if (Number.isNaN(target)) throw new RangeError('The target must be a number.');
  const amounts = [bar, collar, ...plates.flatMap(({ weight, pairs }) => [weight, pairs])];
  if (!amounts.every((amount) => Number.isFinite(amount) && amount >= 0)) {
    throw new RangeError('The bar, the collar and the plates must be numbers of 0 or more.');
  }

  const goal = toThousandths(target);
  const empty = toThousandths(bar);
  if (goal < empty) {
    return { belowBar: true, exact: false, perSide: [], achieved: bar, below: null, above: bar };
  }

  const collared = empty + 2 * toThousandths(collar);
  // The empty bar is loadable without collars.
  if (goal < collared) return solution(goal, [], empty, collared);

  const { stack, sum, nextSum } = fitSide(rackOf(plates), Math.floor((goal - collared) / 2));
  const above = nextSum === null ? null : collared + 2 * nextSum;
  return solution(goal, stack, collared + 2 * sum, above);
}

function solution(
  goal: number,
  stack: number[],
  achieved: number,
  above: number | null,
): LoadingSolution {
  const exact = achieved === goal;
  return {
    belowBar: false,
    exact,
    perSide: stack.map(fromThousandths),
    achieved: fromThousandths(achieved),
    below: exact ? null : fromThousandths(achieved),
    above: exact || above === null ? null : fromThousandths(above),
  };
}
