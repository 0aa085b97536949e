import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 256 * 1024;

/** Null when it is none that can be decoded. Valid UTF-8 settles it: a guess could garble accents. */
export function encodingOf(bytes: Buffer): string | null {
  const encoding = isUtf8(bytes) ? 'UTF-8' : detect(bytes.subarray(0, SAMPLE_BYTES));
  return encoding && iconv.encodingExists(encoding) ? encoding : null;
}
