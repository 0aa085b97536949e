import { constants, createReadStream } from 'node:fs';
import { mkdir, open, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode } from '../operator/operator-error';
import type { MediaKey, MediaStore } from './media-store';

export function diskMediaStore(folder: string): MediaStore {
  const pathOf = ({ owner, name }: MediaKey): string => join(folder, owner, name);
  return {
    async size(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if (errorCode(error) === 'ENOENT') return 0;
        throw error;
      }
    },
    // Each write names its position, so a stalled request and its retry can overlap harmlessly.
    async write(key, offset, source) {
      await mkdir(join(folder, key.owner), { recursive: true });
      const file = await open(pathOf(key), constants.O_WRONLY | constants.O_CREAT, 0o600);
      try {
        let position = offset;
        for await (const bytes of source) {
          for (let done = 0; done < bytes.length;) {
            done += (await file.write(bytes, done, bytes.length - done, position + done))
              .bytesWritten;
          }
          position += bytes.length;
        }
      } finally {
        await file.datasync().finally(() => file.close());
      }
    },
    read: (key, range) => createReadStream(pathOf(key), range),
    remove: (key) => rm(pathOf(key), { force: true }),
    removeOwner: (owner) => rm(join(folder, owner), { recursive: true, force: true }),
  };
}
