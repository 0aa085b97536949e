import Papa from 'papaparse';
import { headsTable, parseColumnTitle } from '../language/column-titles';

const SEPARATORS = ['\t', ';', ','];
const SAMPLE_ROWS = 200;

function share(rows: string[][], isSo: (row: string[]) => boolean): number {
  return rows.filter(isSo).length / rows.length;
}

/** Above zero when the separator makes a table of the text, and higher for a better one. */
function tableScore(text: string, delimiter: string): number {
  const { data: rows } = Papa.parse<string[]>(text, {
    delimiter,
    preview: SAMPLE_ROWS,
    skipEmptyLines: 'greedy',
  });
  const filled = (row: string[]): number => row.filter((cell) => cell.trim() !== '').length;
  const header = rows.find(
    (row) => row.length > 1 && headsTable(row.map((cell) => parseColumnTitle(cell.trim()))),
  );
  const widths = [...new Set(rows.map((row) => row.length))].filter((width) => width > 1);
  const evenness = Math.max(
    0,
    ...widths.map((width) => share(rows, (row) => row.length === width)),
  );
  if (header) {
    // Tabs that only line text up leave as many words as the header has, in other columns.
    const isPadded =
      share(rows, (row) => filled(row) === filled(header) && row.length !== header.length) > 0.2;
    const isTable =
      share(rows, (row) => row.length > 1) >= 0.4 && !(delimiter === '\t' && isPadded);
    return isTable ? 1 + evenness : 0;
  }
  // A sentence has a space after each comma too, but never nothing between two.
  const isSentences =
    share(
      rows,
      (row) => row.slice(1).some((cell) => /^ \S/.test(cell)) && !row.slice(1, -1).includes(' '),
    ) > 0.5;
  // Two fields a line may be no more than a decimal comma.
  const isWide =
    share(rows, (row) => row.length > 2) >= 0.6 ||
    (evenness > 0.9 && share(rows, ([, second = '']) => /^\d+\b(?! ?[x×])/.test(second)) < 0.3);
  return evenness >= 0.6 &&
    isWide &&
    (!isSentences ||
      (evenness > 0.9 && share(rows, (row) => row.length > 3) > 0.9 && rows.length > 3)) &&
    rows.length > 1
    ? evenness
    : 0;
}

/** The rows of a CSV or TSV, whatever it is called. Undefined for any other text. */
export function parseDelimited(source: string, mostRows: number): string[][] | undefined {
  // A quote opens a field only right after the separator.
  const text = source.replace(/([,;]) {1,4}"(?![",;\n])/g, '$1"');
  const scores = SEPARATORS.map((separator) => tableScore(text.slice(0, 100_000), separator));
  const best = Math.max(...scores);
  if (best === 0) return undefined;
  return Papa.parse<string[]>(text, {
    delimiter: SEPARATORS[scores.indexOf(best)],
    preview: mostRows,
  }).data;
}
