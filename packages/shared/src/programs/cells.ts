import {
  MAX_WEIGHT_KG,
  convertWeight,
  formatNumber,
  formatWeight,
  parseTypedNumber,
  toKg,
  type Unit,
} from '../units';
import { MAX_REPS } from '../vocabulary';
import type { DraftSet } from './draft';
import { patchRow, resizeRow, type SetRow } from './set-rows';
import { repsText } from './targets';

export const COLUMNS = ['sets', 'reps', 'percent', 'rpe', 'load'] as const;
export type Column = (typeof COLUMNS)[number];

/** What typing into a cell does to a row, or why the text is refused. */
type CellEdit = { apply: (row: SetRow) => SetRow } | { fault: string };

const MAX_ROW_SETS = 50;
const MAX_PERCENT = 300;

const REP_COUNT = /^(\d+)(?:\s*[-–]\s*(\d+))?\s*(\+)?$/;
const MAX_REPS_WORD = /^(?:amrap|max|mr|\+)\s*(\d+)?$/i;

type RepFields = Pick<DraftSet, 'reps' | 'repsMax' | 'isAmrap'>;

/** Reads what `repsText` writes. Null when the text is no rep target. */
export function parseReps(text: string): RepFields | null {
  const count = REP_COUNT.exec(text);
  const open = MAX_REPS_WORD.exec(text);
  if (!count && !open && text !== '') return null;
  const [reps, repsMax] = [count?.[1], count?.[2] ?? open?.[1]].map((digits) =>
    digits === undefined ? undefined : Number(digits),
  );
  const outOfRange = [reps, repsMax].some((n) => n === 0 || (n ?? 1) > MAX_REPS);
  if (outOfRange || (repsMax ?? Infinity) <= (reps ?? 0)) return null;
  return { reps, repsMax, isAmrap: Boolean(open ?? count?.[3]) };
}

function figure(value: number | undefined): string {
  return value === undefined ? '' : formatNumber(value);
}

export function cellText(row: SetRow, column: Column, unit: Unit): string {
  const [set] = row;
  switch (column) {
    case 'sets':
      return String(row.length);
    case 'reps':
      return repsText(set);
    case 'percent':
      return set.backoffPercent === undefined
        ? figure(set.targetPercent)
        : `−${figure(set.backoffPercent)}`;
    case 'rpe':
      return figure(set.targetRpe);
    case 'load':
      return figure(set.targetLoad && convertWeight(set.targetLoad, set.unit ?? unit, unit));
  }
}

/** "5 × 5 @ 75%, RPE 8". */
export function describeRow(row: SetRow, unit: Unit): string {
  const [sets, reps, percent, rpe, load] = COLUMNS.map((column) => cellText(row, column, unit));
  const effort = [percent && `${percent}%`, rpe && `RPE ${rpe}`, load && `${load} ${unit}`];
  return [`${sets} × ${reps || '?'}`, effort.filter(Boolean).join(', ')]
    .filter(Boolean)
    .join(' @ ');
}

function setting(patch: Partial<DraftSet>): CellEdit {
  return { apply: (row) => patchRow(row, patch) };
}

function readSets(text: string): CellEdit {
  const count = /^\d+$/.test(text) ? Number(text) : 0;
  if (count < 1 || count > MAX_ROW_SETS) return { fault: `Enter 1 to ${MAX_ROW_SETS} sets.` };
  return { apply: (row) => resizeRow(row, count) };
}

function readReps(text: string): CellEdit {
  const reps = parseReps(text);
  return reps
    ? setting(reps)
    : { fault: `Enter 1 to ${MAX_REPS} reps, as 5, 8-10 or 5+. A + alone means max reps.` };
}

function readPercent(text: string): CellEdit {
  const cleared = { targetPercent: undefined, backoffPercent: undefined };
  if (text === '') return setting(cleared);
  const value = parseTypedNumber(text.replace(/%$/, '')) ?? NaN;
  if (/^[-−]/.test(text) && value > -100) {
    return setting({ ...cleared, backoffPercent: Math.abs(value) });
  }
  if (value > 0 && value <= MAX_PERCENT) return setting({ ...cleared, targetPercent: value });
  return { fault: `Enter a percent up to ${MAX_PERCENT}, or -10 for 10% off the top set.` };
}

function readRpe(text: string): CellEdit {
  if (text === '') return setting({ targetRpe: undefined });
  const value = parseTypedNumber(text) ?? NaN;
  if (value >= 1 && value <= 10) return setting({ targetRpe: value });
  return { fault: 'Enter an RPE from 1 to 10.' };
}

function readLoad(text: string, unit: Unit): CellEdit {
  if (text === '') return setting({ targetLoad: undefined, unit: undefined });
  const value = parseTypedNumber(text) ?? NaN;
  if (value >= 0 && toKg(value, unit) <= MAX_WEIGHT_KG) return setting({ targetLoad: value, unit });
  return { fault: `Enter a load from 0 to ${formatWeight(MAX_WEIGHT_KG, unit)}.` };
}

const READERS: Record<Column, (text: string, unit: Unit) => CellEdit> = {
  sets: readSets,
  reps: readReps,
  percent: readPercent,
  rpe: readRpe,
  load: readLoad,
};

/** A blank clears the target; the set itself stays. */
export function readCell(text: string, column: Column, unit: Unit): CellEdit {
  return READERS[column](text.trim(), unit);
}
