import {
  failure,
  IMPORT_LIMITS,
  pastLimit,
  sheetFromPages,
  type Piece,
  type Sheet,
} from '@powerlog/shared/import';
import { getDocumentProxy } from 'unpdf';
import { Refusal } from './refusal';

type Document = Awaited<ReturnType<typeof getDocumentProxy>>;
type Matrix = [number, number, number, number, number, number];

async function piecesOf(document: Document, number: number): Promise<Piece[]> {
  const page = await document.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  page.cleanup();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [, , skew, scale, x, y] = item.transform as Matrix;
    const [left = 0, top = 0] = viewport.convertToViewportPoint(x, y) as number[];
    return [
      {
        text: item.str.trim(),
        left,
        right: left + item.width,
        top,
        size: Math.hypot(skew, scale) || 1,
      },
    ];
  });
}

async function readPages(bytes: Uint8Array): Promise<Piece[][]> {
  const document = await getDocumentProxy(new Uint8Array(bytes), {
    isEvalSupported: false,
    verbosity: 0,
  });
  try {
    if (document.numPages > IMPORT_LIMITS.pages)
      throw new Refusal(pastLimit(IMPORT_LIMITS.pages, 'pages'));
    const pages: Piece[][] = [];
    for (let page = 1; page <= document.numPages; page += 1)
      pages.push(await piecesOf(document, page));
    return pages;
  } finally {
    await document.destroy();
  }
}

/** Reads a PDF's text as one sheet, with its tables lined up by position. */
export async function sheetFromPdf(bytes: Uint8Array): Promise<Sheet> {
  const pages = await readPages(bytes).catch((error: Error) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(failure(error.name === 'PasswordException' ? 'encrypted' : 'damaged'));
  });
  if (pages.every((pieces) => pieces.length === 0)) throw new Refusal(failure('scanned'));
  return sheetFromPages(pages);
}
