import type { Readable } from 'node:stream';

export const MEDIA_STORE = Symbol('media store');

export type MediaKey = { owner: string; name: string };

/** Where clips and thumbnails are kept. Nothing here holds a whole file in memory. */
export interface MediaStore {
  /** The bytes stored so far; 0 when there is no such file. */
  size(key: MediaKey): Promise<number>;
  /** Keeps what arrived even if the source then fails, and has it on disk when it resolves. */
  write(key: MediaKey, offset: number, source: AsyncIterable<Buffer> | Buffer[]): Promise<void>;
  /** Bytes `start` to `end`, both included. */
  read(key: MediaKey, range?: { start: number; end: number }): Readable;
  remove(key: MediaKey): Promise<void>;
  removeOwner(owner: string): Promise<void>;
}
