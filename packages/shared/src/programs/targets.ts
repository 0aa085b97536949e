import type { SetTarget } from '../entities';
import { formatNumber, formatWeight, type Unit } from '../units';
import { counted } from '../wording';

type RepTarget = { reps?: number | null; repsMax?: number | null; isAmrap: boolean };

/** "5", "8–10", "5+", "AMRAP", or "AMRAP 10" for max reps that stop at ten. */
export function repsText({ reps, repsMax, isAmrap }: RepTarget): string {
  const count = [reps, repsMax].filter((value) => value != null).join('–');
  if (!isAmrap) return count;
  return reps == null ? `AMRAP ${count}`.trim() : `${count}+`;
}

/** "+1 step", "−2 steps", or nothing. */
export function stepOffsetText(steps = 0): string {
  if (steps === 0) return '';

  return `${steps > 0 ? '+' : '−'}${counted(Math.abs(steps), 'step')}`;
}

type Intensity = Pick<SetTarget, 'targetPercent' | 'stepOffset' | 'backoffPercent' | 'targetRpe'>;

function percentText({ targetPercent, stepOffset }: Intensity): string | null {
  if (targetPercent === null) return null;
  return `${formatNumber(targetPercent)}% ${stepOffsetText(stepOffset)}`.trim();
}

function backoffText(percent: number | null): string | null {
  if (percent === null) return null;
  return percent === 0 ? 'top set' : `−${formatNumber(percent)}%`;
}

/** How hard a set is meant to be, its load aside: "75%", "RPE 8", "−10%". */
export function intensityText(target: Intensity): string {
  const rpe = target.targetRpe === null ? null : `RPE ${formatNumber(target.targetRpe)}`;
  return [percentText(target), backoffText(target.backoffPercent), rpe].filter(Boolean).join(', ');
}

/** "5 @ 75%", "8–10 @ RPE 8", "5 @ 100 kg", "12 reps"; empty for a set with no target. */
export function targetText(target: SetTarget, unit: Unit): string {
  const load = target.targetLoad === null ? null : formatWeight(target.targetLoad, unit);
  const effort = [load, intensityText(target)].filter(Boolean).join(', ');
  const reps = repsText(target);
  if (!effort && target.reps !== null) return `${reps} ${reps === '1' ? 'rep' : 'reps'}`;
  return [reps, effort].filter(Boolean).join(' @ ');
}

const MAXES_NAMED = 4;

/** "Squat 200 kg · Bench press 140 kg · 3 more". A lift with no max yet is only named. */
export function maxesText(
  lifts: readonly { name: string; kg: number | null }[],
  unit: Unit,
): string {
  const named = lifts
    .slice(0, MAXES_NAMED)
    .map(({ name, kg }) => (kg === null ? name : `${name} ${formatWeight(kg, unit)}`));
  if (lifts.length > MAXES_NAMED) named.push(`${lifts.length - MAXES_NAMED} more`);
  return named.join(' · ');
}
