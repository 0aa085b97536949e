import Papa from 'papaparse';
import { weightText, type Unit } from '../units';

const HEADER = 'date,exercise,weight,reps,RPE,RIR,e1RM,unit,status,warm-up,notes,workout notes';
/** Without it, Excel reads UTF-8 as the system's code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** Papa's own pattern misses a formula with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** A set that was lifted or attempted. Weights are kg. */
export interface ExportedSet {
  date: string;
  exercise: string;
  weight: number | null;
  reps: number | null;
  rpe: number | null;
  rir: number | null;
  e1rm: number | null;
  status: 'done' | 'missed';
  isWarmup: boolean;
  note: string;
  workoutNote: string;
}

/** A log repeats a few names thousands of times, so each text is escaped once. */
function textEscaper(): (text: string) => string {
  const cells = new Map([['', '']]);
  return (text) => {
    if (!cells.has(text))
      cells.set(text, Papa.unparse([[text]], { escapeFormulae: FORMULA_START }));
    return cells.get(text)!;
  };
}

export function setsToCsv(sets: readonly ExportedSet[], unit: Unit): string {
  const cell = textEscaper();
  const lines = sets.map((set) =>
    [
      set.date,
      cell(set.exercise),
      set.weight === null ? null : weightText(set.weight, unit),
      set.reps,
      set.rpe,
      set.rir,
      set.e1rm === null ? null : weightText(set.e1rm, unit, 1),
      unit,
      set.status,
      set.isWarmup ? 'yes' : 'no',
      cell(set.note),
      cell(set.workoutNote),
    ].join(','),
  );
  return BYTE_ORDER_MARK + [HEADER, ...lines].join(LINE_END) + LINE_END;
}
