import type { BarKind, Category } from '../vocabulary';
import { COMPETITION_LIFT_IDS } from './catalogue';
import { liftWords } from './words';

export type ExerciseTraits = {
  category: Category;
  barKind: BarKind | null;
  maxExerciseId: string | null;
};

/** With any of these, a "squat" or a "bench" is not the barbell lift and says nothing of its max. */
const WITHOUT_BAR =
  /\b(dumbbell|kettlebell|machine|smith|cable|bodyweight|ring|goblet|hack|belt|split|pistol|sissy|jump|air|wall|dip|(single|one) leg)\b/;
const OTHER_MOVEMENT = /\b(row|curl|fly|raise|extension|shrug)\b/;
const BARBELL_WORK = /\b(barbell|clean|snatch|jerk|morning|thrust|overhead press|military)\b/;

const LIFTS: [RegExp, keyof typeof COMPETITION_LIFT_IDS][] = [
  [/\bsquat\b/, 'squat'],
  [/\b(deadlift|(block|rack|deficit|sumo) pull)\b/, 'deadlift'],
  [/\b(bench|spoto|larsen|(pin|board|floor) press)\b/, 'bench'],
];

const SPECIALTY_BARS: [RegExp, BarKind][] = [
  [/\bssb\b/, 'safetySquat'],
  [/\b(trap|hex) bar\b/, 'trap'],
  [/\b(swiss|football) bar\b/, 'swiss'],
  [/\b(cambered|buffalo|duffalo)\b/, 'cambered'],
  [/\bez\b/, 'ez'],
];

/** What a name that is not in the list most likely is. The lifter can change all of it. */
export function guessTraits(name: string): ExerciseTraits {
  const text = ` ${liftWords(name).join(' ')} `;
  if (WITHOUT_BAR.test(text)) return { category: 'accessory', barKind: null, maxExerciseId: null };

  const specialtyBar = SPECIALTY_BARS.find(([pattern]) => pattern.test(text))?.[1];
  const lift = OTHER_MOVEMENT.test(text)
    ? undefined
    : LIFTS.find(([pattern]) => pattern.test(text))?.[1];
  return {
    category: lift ?? 'accessory',
    barKind: specialtyBar ?? (lift || BARBELL_WORK.test(text) ? 'power' : null),
    maxExerciseId: lift ? COMPETITION_LIFT_IDS[lift] : null,
  };
}
