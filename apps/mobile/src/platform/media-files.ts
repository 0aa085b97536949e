import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

/** Every path is relative to the documents folder, which moves between app updates. */
export type MediaFiles = {
  /** An address that a player or an image can open, or null when there is no such file. */
  uriOf(path: string): Promise<string | null>;
  /** From `start` up to `end`, or the end of the file. */
  read(path: string, start: number, end: number): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Saves the frame at `second` of a clip as a JPEG. */
  saveFrame(clipPath: string, second: number, imagePath: string): Promise<void>;
  removeFolder(path: string): Promise<void>;
  freeBytes(): Promise<number>;
};

const JPEG_QUALITY = 0.6;

function inFolderMade(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Takes a file out of the cache, which the system may empty, and gives its size. */
export async function keepFile(uri: string, path: string): Promise<number> {
  const file = new File(uri);
  const { size } = file;
  await file.move(inFolderMade(path), { overwrite: true });
  return size;
}

export const mediaFiles: MediaFiles = {
  async uriOf(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async read(path, start, end) {
    const file = new File(Paths.document, path);
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
    } finally {
      handle.close();
    }
  },
  async write(path, bytes) {
    const file = inFolderMade(path);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  async saveFrame(clipPath, second, imagePath) {
    const options = { time: Math.round(second * 1000), quality: JPEG_QUALITY };
    const frame = await getThumbnailAsync(new File(Paths.document, clipPath).uri, options);
    await keepFile(frame.uri, imagePath);
  },
  async removeFolder(path) {
    const folder = new Directory(Paths.document, path);
    if (folder.exists) folder.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
