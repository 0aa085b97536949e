import {
  alignLines,
  failure,
  IMPORT_LIMITS,
  pastLimit,
  type Line,
  type Sheet,
  type Span,
} from '@powerlog/shared/import';
import { getDocumentProxy } from 'unpdf';
import { Refusal } from './refusal';

type Document = Awaited<ReturnType<typeof getDocumentProxy>>;
type Piece = Span & { top: number; size: number };

/** Gaps, in sizes of the type, that part two words and two cells. */
const WORD_GAP = 0.15;
const CELL_GAP = 0.85;
const SAME_LINE = 0.35;
const PAGE_HEIGHT = 100_000;

async function piecesOf(document: Document, number: number): Promise<Piece[]> {
  const page = await document.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  page.cleanup();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [scaleX, skewY, skewX, scaleY, x, y] = item.transform as [
      number,
      number,
      number,
      number,
      number,
      number,
    ];
    const [left = 0, top = 0] = viewport.convertToViewportPoint(x, y) as number[];
    const size = Math.hypot(skewX, scaleY) || Math.hypot(scaleX, skewY);
    return [{ text: item.str, left, right: left + item.width, top, size }];
  });
}

function spansOf(pieces: Piece[]): Span[] {
  const spans: Span[] = [];
  for (const { text, left, right, size } of pieces.sort((a, b) => a.left - b.left)) {
    const open = spans.at(-1);
    const gap = (left - (open?.right ?? -Infinity)) / size;
    if (
      !open ||
      (gap > CELL_GAP && /[\p{L}\d]/u.test(open.text) && !/^\d\d?[.)]$/.test(open.text))
    ) {
      spans.push({ text, left, right });
    } else if (!(gap < -0.5 && open.text.endsWith(text))) {
      // PDF.js drops a soft hyphen and leaves its width, which would make "8 12" of "8-12".
      const isLostDash =
        gap > WORD_GAP &&
        gap < 0.45 &&
        /\d$/.test(open.text) &&
        /^\d+(?![\d./]| ?(sets?|x)\b)/.test(text);
      open.text += (isLostDash ? '-' : gap > WORD_GAP ? ' ' : '') + text;
      open.right = right;
    }
  }
  return spans.map((span) => ({ ...span, text: span.text.replace(/\s+/g, ' ').trim() }));
}

function linesOf(pieces: Piece[], page: number): Line[] {
  const rows: Piece[][] = [];
  for (const piece of pieces.sort((a, b) => a.top - b.top)) {
    const first = rows.at(-1)?.[0];
    if (first && piece.top - first.top <= Math.min(first.size, piece.size) * SAME_LINE)
      rows.at(-1)?.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row, i) => ({
    place: `page ${page}, line ${i + 1}`,
    position: { top: page * PAGE_HEIGHT + (row[0]?.top ?? 0), size: row[0]?.size ?? 0 },
    spans: spansOf(row),
  }));
}

async function readLines(bytes: Uint8Array): Promise<Line[]> {
  const document = await getDocumentProxy(new Uint8Array(bytes), {
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    if (document.numPages > IMPORT_LIMITS.pages)
      throw new Refusal(pastLimit(IMPORT_LIMITS.pages, 'pages'));
    const pages: Line[][] = [];
    for (let page = 1; page <= document.numPages; page += 1)
      pages.push(linesOf(await piecesOf(document, page), page));
    return pages.flat();
  } finally {
    await document.destroy();
  }
}

/** Reads a PDF's text as one sheet, with its tables lined up by position. */
export async function sheetFromPdf(bytes: Uint8Array): Promise<Sheet> {
  const lines = await readLines(bytes).catch((error: Error) => {
    throw error instanceof Refusal
      ? error
      : new Refusal(failure(error.name === 'PasswordException' ? 'encrypted' : 'damaged'));
  });
  if (lines.length === 0) throw new Refusal(failure('scanned'));
  return alignLines(lines);
}
