import type { MeetResult } from './wire';
import { roundTo } from '../units';

/** A polynomial in bodyweight, lowest power first, and the bodyweights it was fitted for. */
type Curve = { coefficients: number[]; lightest: number; heaviest: number };
type Formula = { men: Curve; women: Curve };
type Performance = Pick<MeetResult, 'sex' | 'bodyweight' | 'total'>;

const DOTS: Formula = {
  men: {
    coefficients: [-307.75076, 24.0900756, -0.1918759221, 0.0007391293, -0.000001093],
    lightest: 40,
    heaviest: 210,
  },
  women: {
    coefficients: [-57.96288, 13.6175032, -0.1126655495, 0.0005158568, -0.0000010706],
    lightest: 40,
    heaviest: 150,
  },
};

/** The original formula, not the 2020 revision. */
const WILKS: Formula = {
  men: {
    coefficients: [-216.0475144, 16.2606339, -0.002388645, -0.00113732, 7.01863e-6, -1.291e-8],
    lightest: 40,
    heaviest: 201.9,
  },
  women: {
    coefficients: [
      594.31747775582, -27.23842536447, 0.82112226871, -0.00930733913, 4.731582e-5, -9.054e-8,
    ],
    lightest: 26.51,
    heaviest: 154.53,
  },
};

function score(formula: Formula, { sex, bodyweight, total }: Performance): number | null {
  if (!bodyweight || !total) return null;
  const { coefficients, lightest, heaviest } = sex === 'F' ? formula.women : formula.men;
  const weight = Math.min(Math.max(bodyweight, lightest), heaviest);
  const denominator = coefficients.reduceRight((sum, coefficient) => sum * weight + coefficient);
  return roundTo((total * 500) / denominator, 2);
}

export function dots(performance: Performance): number | null {
  return score(DOTS, performance);
}

export function wilks(performance: Performance): number | null {
  return score(WILKS, performance);
}
