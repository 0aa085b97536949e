import { formatNumber, formatWeight, weightText, type Unit } from '../units';
import type { PastSet } from './history';
import type { OfferReason } from './offers';

/** "180 × 3 @ 8": the table's heading already names the unit. */
export function liftedText(set: Pick<PastSet, 'weight' | 'reps' | 'rpe'>, unit: Unit): string {
  const effort = set.rpe === null ? '' : ` @ ${set.rpe}`;
  return `${weightText(set.weight ?? 0, unit)} × ${set.reps}${effort}`;
}

/** Null where the target beside the set already says it. */
export function reasonText(reason: OfferReason, unit: Unit): string | null {
  switch (reason.kind) {
    case 'plan':
    case 'carried':
    case 'lastTime':
      return null;
    case 'backoff': {
      const top = `your top set of ${formatWeight(reason.topWeight, unit)}`;
      return reason.percent ? `${formatNumber(reason.percent)}% off ${top}` : `Repeats ${top}`;
    }
    case 'today':
      return `From today's ${liftedText(reason.set, unit)}`;
    case 'recent':
      return `From your recent ${liftedText(reason.set, unit)}`;
    case 'programMax':
      return `From the program's max of ${formatWeight(reason.max, unit)}`;
    case 'offTarget':
      return `That felt like RPE ${reason.felt}, not ${reason.aim}`;
  }
}

export const RPE_MEANINGS = [
  { rpe: 6, meaning: '4 left' },
  { rpe: 6.5, meaning: '3–4 left' },
  { rpe: 7, meaning: '3 left' },
  { rpe: 7.5, meaning: '2–3 left' },
  { rpe: 8, meaning: '2 left' },
  { rpe: 8.5, meaning: '1–2 left' },
  { rpe: 9, meaning: '1 left' },
  { rpe: 9.5, meaning: 'Maybe 1' },
  { rpe: 10, meaning: 'All out' },
] as const;

export function workoutTitle({ name }: { name: string }): string {
  return name || 'Workout';
}
