import { failure, IMPORT_LIMITS, pastLimit } from '@powerlog/shared/import';
import yauzl, { type Entry } from 'yauzl';
import { Refusal } from './refusal';

function listEntries(bytes: Buffer): Promise<Entry[]> {
  return new Promise((resolve, reject) => {
    const damaged = (): void => reject(new Refusal(failure('damaged')));
    yauzl.fromBuffer(bytes, (error, zip) => {
      if (error) return damaged();
      const entries: Entry[] = [];
      zip.on('entry', (entry: Entry) => entries.push(entry));
      zip.on('end', () => resolve(entries)).on('error', damaged);
    });
  });
}

/** Refuses, before anything is unpacked, a ZIP that is no workbook or is too large unpacked. */
export async function checkWorkbookZip(bytes: Buffer): Promise<void> {
  const entries = await listEntries(bytes);
  if (entries.some((entry) => entry.isEncrypted())) throw new Refusal(failure('encrypted'));
  if (!entries.some(({ fileName }) => fileName.startsWith('xl/') || fileName === 'content.xml')) {
    throw new Refusal(failure('unsupported'));
  }
  if (
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > IMPORT_LIMITS.unpackedBytes
  ) {
    throw new Refusal(pastLimit(IMPORT_LIMITS.unpackedBytes / 2 ** 20, 'MB of unpacked content'));
  }
}
