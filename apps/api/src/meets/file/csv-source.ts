import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { MeetFileError } from './errors';

type CsvSource = { bytes: Readable; size: number };

/** The bytes of a CSV file, or of the CSV file inside a zip. */
export async function openCsvSource(path: string): Promise<CsvSource> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new MeetFileError(`There is no file at ${path}.`);
  return /\.zip$/i.test(path)
    ? openZippedCsv(path)
    : { bytes: createReadStream(path), size: file.size };
}

async function openZippedCsv(path: string): Promise<CsvSource> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch((error: Error) => {
    throw new MeetFileError(`${path} is not a whole zip file. Download it again.`, {
      cause: error,
    });
  });
  try {
    const tables: yauzl.Entry[] = [];
    for await (const entry of zip.eachEntry()) {
      if (/\.csv$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX/'))
        tables.push(entry);
    }
    const [table] = tables;
    if (!table || tables.length > 1) {
      throw new MeetFileError(
        `${path} holds ${tables.length} CSV files; it must hold exactly one.`,
      );
    }
    return { bytes: await zip.openReadStreamPromise(table), size: table.uncompressedSize };
  } finally {
    // The file stays open until the stream has ended.
    zip.close();
  }
}
