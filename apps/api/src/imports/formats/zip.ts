import { finished } from 'node:stream/promises';
import { failure, IMPORT_LIMITS, pastLimit } from '@powerlog/shared/import';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { Refusal } from './refusal';

function open(bytes: Buffer): Promise<{ zip: ZipFile; entries: Entry[] }> {
  return new Promise((resolve, reject) => {
    yauzl.fromBuffer(bytes, (error, zip) => {
      if (error) return reject(error);
      const entries: Entry[] = [];
      zip.on('entry', (entry: Entry) => entries.push(entry));
      zip.on('end', () => resolve({ zip, entries })).on('error', reject);
    });
  });
}

/** Fails on broken data, and on more of it than the entry declares. */
function unpackAndDiscard(zip: ZipFile, entry: Entry): Promise<void> {
  return new Promise((resolve, reject) => {
    zip.openReadStream(entry, (error, stream) =>
      error ? reject(error) : resolve(finished(stream.resume())),
    );
  });
}

async function check(bytes: Buffer): Promise<void> {
  const { zip, entries } = await open(bytes);
  if (entries.some((entry) => entry.isEncrypted())) throw new Refusal(failure('encrypted'));
  if (!entries.some(({ fileName }) => fileName.startsWith('xl/') || fileName === 'content.xml'))
    throw new Refusal(failure('unsupported'));
  if (
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > IMPORT_LIMITS.unpackedBytes
  ) {
    throw new Refusal(pastLimit(IMPORT_LIMITS.unpackedBytes / 2 ** 20, 'MB of unpacked content'));
  }
  for (const entry of entries) await unpackAndDiscard(zip, entry);
}

/** Refuses a ZIP that is no workbook, too large or broken. SheetJS can loop forever on the last. */
export function checkWorkbookZip(bytes: Buffer): Promise<void> {
  return check(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(failure('damaged'));
  });
}
