import { formatNumber, formatWeight, type Unit } from '../units';
import { counted, dotted } from '../wording';

export type SetFigures = { weight: number | null; reps: number | null; rpe: number | null };

/** "180 kg × 3", or as much of it as the set holds: a clip can be filmed before anything is typed. */
export function describeLoad({ weight, reps }: SetFigures, unit: Unit): string {
  const load = weight ? formatWeight(weight, unit) : '';
  if (reps === null) return load;
  return load ? `${load} × ${reps}` : counted(reps, 'rep');
}

/** "180 kg × 3 · RPE 8" */
export function describeFigures(set: SetFigures, unit: Unit): string {
  const effort = set.rpe === null ? '' : `RPE ${formatNumber(set.rpe)}`;
  return dotted(describeLoad(set, unit), effort);
}
