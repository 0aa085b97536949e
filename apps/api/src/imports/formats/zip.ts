import { finished } from 'node:stream/promises';
import { failure, IMPORT_LIMITS, pastLimit } from '@powerlog/shared/import';
import yauzl, { type Entry } from 'yauzl';
import { Refusal } from './refusal';

async function check(bytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  if (entries.some((entry) => entry.isEncrypted())) throw new Refusal(failure('encrypted'));
  if (!entries.some(({ fileName }) => fileName.startsWith('xl/') || fileName === 'content.xml'))
    throw new Refusal(failure('unsupported'));
  if (
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > IMPORT_LIMITS.unpackedBytes
  ) {
    throw new Refusal(pastLimit(IMPORT_LIMITS.unpackedBytes / 2 ** 20, 'MB of unpacked content'));
  }
  // Unpacking fails on broken data, and on more of it than an entry declares.
  for (const entry of entries) await finished((await zip.openReadStreamPromise(entry)).resume());
}

/** Refuses a ZIP that is no workbook, too large or broken. SheetJS can loop forever on the last. */
export function checkWorkbookZip(bytes: Buffer): Promise<void> {
  return check(bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(failure('damaged'));
  });
}
