import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import {
  failure,
  IMPORT_LIMITS,
  pastLimit,
  type CellFacts,
  type Sheet,
} from '@powerlog/shared/import';
import { LoadFormulas } from './load-formulas';
import { Refusal } from './refusal';

function open(bytes: Uint8Array): WorkBook {
  try {
    // Hidden columns come only with the styles. One row past the limit shows a sheet to be too long.
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellStyles: true,
      cellHTML: false,
      sheetRows: IMPORT_LIMITS.rows + 1,
    });
  } catch (error) {
    throw new Refusal(failure(/password|encrypt/i.test(String(error)) ? 'encrypted' : 'damaged'));
  }
}

/** The text as shown, but with the decimals that a format such as "0%" rounds away. */
function shownText({ t: type, v: value, w: shown, z: format }: CellObject): string {
  if (type === 'e' || type === 'z' || value === undefined) return '';
  if (typeof value !== 'number' || !shown) return shown ?? String(value);
  const figure = /^(\D*?)(\d+(?:\.\d*)?)(\D*)$/.exec(shown);
  if (!figure || value < 0) return shown;
  const isPercent = String(format)
    .replace(/"[^"]*"|\\./g, '')
    .includes('%');
  const exact = Math.round(value * (isPercent ? 10_000 : 100)) / 100;
  return Math.abs(exact - Number(figure[2])) < 1 && value >= 0.005 && !(value < 2 && !isPercent)
    ? `${figure[1]}${exact}${figure[3]}`
    : shown;
}

function dateIn({ t: type, v: value, z: format }: CellObject): string | undefined {
  if (type !== 'n' || Number(value) < 366 || !SSF.is_date(String(format ?? ''))) return undefined;
  const date = SSF.parse_date_code(value) as { y: number; m: number; d: number } | null;
  return date
    ? new Date(Date.UTC(date.y, date.m - 1, date.d)).toISOString().slice(0, 10)
    : undefined;
}

function withoutTrailing<T>(items: T[], isEmpty: (item: T) => boolean): T[] {
  return items.slice(0, items.findLastIndex((item) => !isEmpty(item)) + 1);
}

function toSheet(workbook: WorkBook, name: string, formulas: LoadFormulas): Sheet {
  const {
    '!data': data = [],
    '!merges': merges = [],
    '!cols': columns = [],
  } = workbook.Sheets[name] ?? {};
  const facts: Record<string, CellFacts> = {};
  const isTooLong =
    data.length > IMPORT_LIMITS.rows && data.at(-1)?.some((cell) => cell?.v !== undefined);
  const rows = Array.from(data, (cells: (CellObject | undefined)[] = [], row) => {
    const texts = Array.from(
      cells.slice(0, isTooLong ? 1 : IMPORT_LIMITS.columns),
      (cell, column) => {
        if (!cell) return '';
        const date = dateIn(cell);
        const known = date
          ? { date }
          : cell.f && !isTooLong
            ? formulas.factsAt({ sheet: name, row, column })
            : undefined;
        if (known) facts[`${row}:${column}`] = known;
        return shownText(cell) || (known?.percent ? '0' : '');
      },
    );
    return withoutTrailing(texts, (text) => text.trim() === '');
  });
  return {
    name,
    rows: isTooLong ? rows : withoutTrailing(rows, (cells) => cells.length === 0),
    facts,
    merges: merges
      .filter(({ s, e }) => e.r > s.r)
      .map(({ s, e }) => ({ row: s.r, column: s.c, rows: e.r - s.r + 1 })),
    hiddenColumns: columns.flatMap((column, index) =>
      column?.hidden && index < IMPORT_LIMITS.columns ? [index] : [],
    ),
    isHidden: Boolean(workbook.Workbook?.Sheets?.[workbook.SheetNames.indexOf(name)]?.Hidden),
  };
}

/** Reads an XLSX, XLS or ODS file. */
export function sheetsFromWorkbook(bytes: Uint8Array): Sheet[] {
  const workbook = open(bytes);
  if (workbook.SheetNames.length > IMPORT_LIMITS.sheets)
    throw new Refusal(pastLimit(IMPORT_LIMITS.sheets, 'sheets'));
  if (workbook.SheetNames.some((name) => !workbook.Sheets[name]))
    throw new Refusal(failure('damaged'));
  const formulas = new LoadFormulas(workbook);
  return workbook.SheetNames.map((name) => toSheet(workbook, name, formulas));
}
