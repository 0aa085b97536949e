import {
  cellText,
  COLUMNS,
  countDraft,
  setRows,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import { counted, dotted } from '@powerlog/shared/wording';
import { preferences } from '@/features/preferences';

/** "4 weeks · 12 days · 180 sets". */
export function sizeText(draft: ProgramDraft): string {
  const { weeks, days, sets } = countDraft(draft);
  return dotted(counted(weeks, 'week'), counted(days, 'day'), counted(sets, 'set'));
}

/** "Starts with Squat, 5 × 5, 75%": enough to see whether the columns were understood. */
export function describeFirst({ weeks, unit = preferences().unit }: ProgramDraft): string {
  const first = weeks[0]?.days[0]?.exercises[0];
  const [row] = setRows(first?.sets ?? []);
  const [sets, reps, percent, rpe, load] = COLUMNS.map(
    (column) => row && cellText(row, column, unit),
  );
  const figures = [
    reps && `${sets} × ${reps}`,
    percent && `${percent}%`,
    rpe && `RPE ${rpe}`,
    load && `${load} ${unit}`,
  ];
  return [`Starts with ${first?.name}`, ...figures].filter(Boolean).join(', ');
}
