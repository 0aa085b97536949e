import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { encodingOf } from '../../text-encoding';
import { isHeaderRow, readHeader, type Header } from './columns';
import { openCsvSource } from './csv-source';
import { provenOrder, type DateOrder } from './dates';
import { MeetFileError } from './errors';

export type Layout = {
  encoding: string;
  delimiter: string;
  header: Header;
  dateOrder: DateOrder | undefined;
};

const SAMPLE_BYTES = 256 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // A quote that never closes would otherwise swallow the rest of the file.
  max_record_size: 64 * 1024,
} satisfies Options;

/** How the file is written, judged from its start. */
export async function readLayout(path: string): Promise<Layout> {
  const sample = await readSample(path);
  const encoding = encodingOf(wholeLinesOf(sample)) ?? 'UTF-8';
  const text = iconv.decode(sample, encoding);
  for (const delimiter of DELIMITERS) {
    const rows = parse(text, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
    const names = rows.find(isHeaderRow);
    if (!names) continue;
    const header = readHeader(names);
    const dateOrder = rows.map((row) => provenOrder(header.readerOf(row)('Date'))).find(Boolean);
    return { encoding, delimiter, header, dateOrder };
  }
  throw new MeetFileError(
    `${path} is not a CSV file of meets: it has no header row with the columns Federation and Date.`,
  );
}

/** A sample may end in the middle of a character. */
function wholeLinesOf(sample: Buffer): Buffer {
  return sample.length < SAMPLE_BYTES ? sample : sample.subarray(0, sample.lastIndexOf('\n'));
}

async function readSample(path: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of (await openCsvSource(path)).bytes) {
    chunks.push(chunk);
    length += chunk.length;
    if (length >= SAMPLE_BYTES) break;
  }
  return Buffer.concat(chunks);
}
