import { MAX_VIDEO_SECONDS } from '../vocabulary';

const MEGABYTE = 1_000_000;

export const MAX_CLIP_BYTES = 500 * MEGABYTE;
export const MAX_THUMBNAIL_BYTES = MEGABYTE / 2;
export const UPLOAD_CHUNK_BYTES = MEGABYTE;

/** A recorder stops a moment after it is told to, and that clip must still be accepted. */
export const MAX_ACCEPTED_SECONDS = MAX_VIDEO_SECONDS + 2;

/** Enough to judge depth and bar path, at about 110 MB for the longest clip. */
export const RECORDING_BITS_PER_SECOND = 5_000_000;

/** Below room for a few full-length clips, the camera warns first. */
export const LOW_STORAGE_BYTES = 500 * MEGABYTE;

export const CLIP_EXTENSIONS = {
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/webm': 'webm',
} as const;
export type ClipType = keyof typeof CLIP_EXTENSIONS;

/** "video/webm;codecs=vp8" is video/webm. Anything but a known video type is null. */
export function clipTypeOf(mime: string): ClipType | null {
  const essence = mime.replace(/;.*/s, '').trim().toLowerCase();
  return (Object.keys(CLIP_EXTENSIONS) as ClipType[]).find((type) => type === essence) ?? null;
}

export function formatBytes(bytes: number): string {
  const megabytes = Math.round(bytes / MEGABYTE);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.round(megabytes / 100) / 10} GB`;
}
