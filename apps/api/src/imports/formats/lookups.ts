import { utils, type WorkBook } from '@e965/xlsx';

const LOOKUP =
  /([VH])LOOKUP\(([^(),;]+)[,;] ?(?:'?([^(),;']+)'?!)?(\$?[A-Z]{1,3}\$?\d+:\$?[A-Z]{1,3}\$?\d+)[,;] ?(\d+)(?:[,;] ?\w*)?\)/gi;
const LONGEST_TABLE = 200;

/** Puts the address that each VLOOKUP or HLOOKUP finds in its place, where a key matches exactly. */
export function withLookupsResolved(
  formula: string,
  workbook: WorkBook,
  ownSheet: string,
  valueOf: (reference: string) => unknown,
): string {
  return formula.replace(LOOKUP, (whole, axis, key, sheet = ownSheet, range, nth) => {
    const wanted = String(valueOf(key.trim()) ?? key.trim().replaceAll('"', '')).toLowerCase();
    const { s: start, e: end } = utils.decode_range(range.replaceAll('$', ''));
    const isDown = axis.toUpperCase() === 'V';
    const cellAt = (along: number, across: number): { r: number; c: number } => ({
      r: start.r + (isDown ? along : across),
      c: start.c + (isDown ? across : along),
    });
    const last = Math.min(isDown ? end.r - start.r : end.c - start.c, LONGEST_TABLE);
    for (let i = 0; i <= last; i += 1) {
      const { r, c } = cellAt(i, 0);
      if (String(workbook.Sheets[sheet]?.['!data']?.[r]?.[c]?.v).toLowerCase() === wanted)
        return `'${sheet}'!${utils.encode_cell(cellAt(i, nth - 1))}`;
    }
    return whole;
  });
}
