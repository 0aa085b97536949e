import type { MediaFiles } from './media-files';
import { createFile, openFile, removeEntry } from './private-files.web';

const THUMBNAIL_SIDE = 640;
const JPEG_QUALITY = 0.7;
const FRAME_WAIT_MS = 5_000;

/** One address a file. It points at the disk, and holds none of the file in memory. */
const addresses = new Map<string, string>();

function forgetAddresses(pathStart: string): void {
  for (const [path, address] of addresses) {
    if (!path.startsWith(pathStart)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(path);
  }
}

async function uriOf(path: string): Promise<string | null> {
  const file = addresses.has(path) ? null : await openFile(path);
  // A file that is still being written reads as empty.
  if (file?.size && !addresses.has(path)) addresses.set(path, URL.createObjectURL(file));
  return addresses.get(path) ?? null;
}

async function write(path: string, content: Uint8Array<ArrayBuffer> | Blob): Promise<void> {
  const file = await createFile(path);
  await file.write(content);
  await file.close();
  forgetAddresses(path);
}

async function frameOf(uri: string, second: number): Promise<Blob> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    src: uri,
  });
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = second);
      video.onseeked = resolve;
      setTimeout(() => reject(new Error('The video gave no frame.')), FRAME_WAIT_MS);
    });
    const scale = THUMBNAIL_SIDE / Math.max(video.videoWidth, video.videoHeight);
    const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export const mediaFiles: MediaFiles = {
  uriOf,
  write,
  async read(path, start, end) {
    const file = await openFile(path);
    if (!file) throw new Error('The file is no longer in this browser.');
    return new Uint8Array(await file.slice(start, end).arrayBuffer());
  },
  async saveFrame(clipPath, second, imagePath) {
    await write(imagePath, await frameOf((await uriOf(clipPath)) ?? '', second));
  },
  async removeFolder(path) {
    forgetAddresses(`${path}/`);
    await removeEntry(path);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
