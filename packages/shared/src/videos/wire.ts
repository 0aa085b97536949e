import * as z from 'zod/mini';
import { MAX_ACCEPTED_SECONDS } from './limits';
import { id, textUpTo } from '../entities/fields';

export const videoIdSchema = id.check(z.regex(/^[^\0]*$/, 'an id cannot hold a null character'));

export const newVideoSchema = z.object({
  id: videoIdSchema,
  setId: videoIdSchema,
  durationSec: z
    .number()
    .check(z.gte(0), z.lte(MAX_ACCEPTED_SECONDS, 'a video can be 3 minutes long at most')),
  sizeBytes: z.int().check(z.gte(1)),
  mime: textUpTo(100),
});
export type NewVideo = z.output<typeof newVideoSchema>;

export type UploadTarget = { id: string; uploadUrl: string };

export type ShareLink = {
  shareToken: string;
  /** Null while the server has no `PUBLIC_URL`. */
  url: string | null;
};

/** A short-lived address that needs no header, which a browser's player could not send. */
export type Playback = { path: string };

export const UPLOAD_OFFSET_HEADER = 'upload-offset';

/** Bytes `start` up to, but not including, `end`, of a file of `total`. */
export type ByteRange = { start: number; end: number; total: number };

export function formatContentRange({ start, end, total }: ByteRange): string {
  return `bytes ${start}-${end - 1}/${total}`;
}

export function parseContentRange(header: string): ByteRange | null {
  const match = /^bytes (\d{1,15})-(\d{1,15})\/(\d{1,15})$/i.exec(header.trim());
  if (!match) return null;
  const range = { start: Number(match[1]), end: Number(match[2]) + 1, total: Number(match[3]) };
  return range.start < range.end && range.end <= range.total ? range : null;
}
