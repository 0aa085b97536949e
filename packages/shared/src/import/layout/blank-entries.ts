import { mentions } from '../language/match';
import { isSetLabel, looksLikeDayTitle, looksLikeLift, trimJoints } from '../language/names';
import type { Entry, Label } from './entry';
import { originAt, type Grid } from './grid';

const LONGEST_LISTED_NAME = 50;

/** In a text a blank line ends a list. In a sheet one blank row means nothing. */
function neighbourRow(grid: Grid, row: number, step: 1 | -1): number {
  return grid.isText || grid.rows[row + step]?.some(Boolean) ? row + step : row + step * 2;
}

function isListedLift(label: Label, isUnderEntry: boolean, isOverEntry: boolean): boolean {
  const { text, level, isOfHeading, isInNameColumn } = label;
  const isTitle =
    level !== undefined || isOfHeading || text.endsWith(':') || looksLikeDayTitle(text);
  if (isTitle || isSetLabel(text) || mentions(text, 'max') || text.length > LONGEST_LISTED_NAME)
    return false;
  if (looksLikeLift(text)) return isUnderEntry || Boolean(isInNameColumn);
  // Any other words in a column of names are a lift too, unless they head the rows below.
  return (
    Boolean(isInNameColumn) &&
    isUnderEntry &&
    !isOverEntry &&
    !mentions(text, 'section', 'restDay', 'block')
  );
}

/** A lift listed without sets is still an exercise, with blank targets. The other labels are titles. */
export function findBlankEntries(
  grid: Grid,
  labels: Label[],
  entries: Entry[],
): { blanks: Entry[]; titles: Label[] } {
  const filled = new Map<string, Entry>();
  for (const entry of [...entries].reverse()) filled.set(`${entry.row}:${entry.column}`, entry);
  const [blanks, titles]: [Entry[], Label[]] = [[], []];
  for (const label of labels) {
    const { row, column, text, groups = [{}] } = label;
    const above = filled.get(`${neighbourRow(grid, row, -1)}:${column}`);
    if (
      !isListedLift(
        label,
        above !== undefined,
        filled.has(`${neighbourRow(grid, row, 1)}:${column}`),
      )
    ) {
      titles.push(label);
      continue;
    }
    const origin = originAt(grid, label);
    const { lastColumn = column, headerRow = label.isInNameColumn ? row - 1 : undefined } =
      above ?? {};
    const blank = {
      row,
      column,
      lastColumn,
      name: trimJoints(text),
      nameOrigin: origin,
      groups,
      origin,
      headerRow,
    };
    filled.set(`${row}:${column}`, blank);
    blanks.push(blank);
  }
  return { blanks, titles };
}
