import { pipeline } from 'node:stream';
import type { Meet, MeetResult, MeetStatus } from '@powerlog/shared/meets';
import { CsvError, parse, type Info } from 'csv-parse';
import iconv from 'iconv-lite';
import { isHeaderRow } from './columns';
import { openCsvSource } from './csv-source';
import type { DateOrder } from './dates';
import { BadRowError, MeetFileError } from './errors';
import { CSV_OPTIONS, readLayout, type Layout } from './layout';
import { readMeet, readResult } from './rows';

export type MeetRow = { line: number; meet: Meet; result: MeetResult | null };
export type BadRow = { line: number; fault: string };

export type MeetFile = {
  holds: MeetStatus;
  rows: AsyncIterable<MeetRow | BadRow>;
  /** How much of the file has been read, from 0 to 1. */
  progress(): number;
};

/** Checks the header at once. The rows then stream, so memory does not grow with the file. */
export async function openMeetFile(path: string, dateOrder?: DateOrder): Promise<MeetFile> {
  const found = await readLayout(path);
  const layout = { ...found, dateOrder: dateOrder ?? found.dateOrder };
  let progress = 0;

  async function* rows(): AsyncGenerator<MeetRow | BadRow> {
    const { bytes, size } = await openCsvSource(path);
    const records = parse({ ...CSV_OPTIONS, delimiter: layout.delimiter, info: true });
    // A failure at any stage surfaces in the loop over the records.
    pipeline(bytes, iconv.decodeStream(layout.encoding), records, () => {});
    bytes.on('data', (chunk: Buffer) => (progress += chunk.length / size));
    yield* readRows(records, layout);
  }

  return { holds: layout.header.holds, rows: rows(), progress: () => Math.min(progress, 1) };
}

async function* readRows(
  records: AsyncIterable<{ record: string[]; info: Info }>,
  layout: Layout,
): AsyncGenerator<MeetRow | BadRow> {
  let line = 0;
  let headerText: string | undefined;
  try {
    for await (const { record, info } of records) {
      line = info.lines;
      if (headerText === undefined) {
        if (isHeaderRow(record)) headerText = record.join();
      } else if (record.some((cell) => cell.trim()) && record.join() !== headerText) {
        yield readRow(record, line, layout);
      }
    }
  } catch (error) {
    throw new MeetFileError(whyUnreadable(error as Error, line), { cause: error });
  }
}

function readRow(cells: string[], line: number, { header, dateOrder }: Layout): MeetRow | BadRow {
  if (cells.slice(header.width).some((cell) => cell.trim())) {
    const fault = `It has ${cells.length} cells and the header ${header.width}. Put quotes around a value that holds the separator.`;
    return { line, fault };
  }
  const cell = header.readerOf(cells);
  try {
    const meet = readMeet(cell, header.holds, dateOrder);
    return { line, meet, result: header.holds === 'completed' ? readResult(cell) : null };
  } catch (error) {
    if (error instanceof BadRowError) return { line, fault: error.message };
    throw error;
  }
}

function whyUnreadable(error: Error, line: number): string {
  if (error instanceof MeetFileError) return `Line ${line}: ${error.message}`;
  if (error instanceof CsvError)
    return `Line ${Number(error.records) + 1}: a quote opens and never closes.`;
  return `The file cannot be read past line ${line}: ${error.message}.`;
}
