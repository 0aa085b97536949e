import type { Sheet } from '../types';
import { alignLines, type Line } from './align';
import { gatherCells, isOnLineOf, isTitle, joinWords, type Piece } from './page-cells';

const PAGE_NUMBER = /^(?:page |- )?\d+(?: ?(?:\/|of) ?\d+| -)?$/i;

/** Parts a page where its text goes back up to start another column under a heading of its own. */
function columnsOfPage(pieces: Piece[]): Piece[][] {
  const columns: Piece[][] = [[]];
  for (const piece of joinWords(pieces)) {
    const column = columns.at(-1) ?? [];
    const isBackUp = (column.at(-1)?.top ?? 0) - piece.top > piece.size * 4;
    const beside = isBackUp ? column.filter(({ top }) => top > piece.top + piece.size) : [];
    if (
      beside.length > 3 &&
      beside.every(({ right }) => right < piece.left) &&
      beside.some(({ text }) => /\d/.test(text)) &&
      isTitle(piece) &&
      column.some((other) => isTitle(other) && Math.abs(other.size - piece.size) < 1)
    )
      columns.push([piece]);
    else column.push(piece);
  }
  return columns;
}

function linesOf(cells: Piece[]): Piece[][] {
  const lines: Piece[][] = [];
  for (const cell of cells.sort((a, b) => a.top - b.top)) {
    const line = lines.at(-1);
    if (line?.[0] && isOnLineOf(line[0], cell)) line.push(cell);
    else lines.push([cell]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** PDF.js drops a soft hyphen but leaves its width, which makes "x 8 12 reps" of "x 8-12 reps". */
function withDashes(cell: Piece): Piece {
  const text = cell.text.replace(
    /(?<=(?:\d ?[x×]|sets? (?:x|of)) ?)(\d\d?) (\d\d?)(?= reps|$)/gi,
    (pair, low, high) =>
      Number(high) > Number(low) && Number(high) <= low * 2 + 2 ? `${low}-${high}` : pair,
  );
  return { ...cell, text };
}

/** Makes one sheet of a PDF's pages, each a list of pieces in the order that they were drawn. */
export function sheetFromPages(pages: Piece[][]): Sheet {
  const lines = pages.flatMap((pieces, page) =>
    columnsOfPage(pieces)
      .flatMap((column) => linesOf(gatherCells(column).map(withDashes)))
      .filter(
        (spans, i, all) =>
          !(
            (i === 0 || i === all.length - 1) &&
            PAGE_NUMBER.test(spans.map(({ text }) => text).join(' '))
          ),
      )
      .map((spans, line): Line => ({ place: `page ${page + 1}, line ${line + 1}`, spans })),
  );
  return alignLines(lines);
}
