import type { Row } from '@powerlog/shared/entities';
import {
  MAX_THUMBNAIL_BYTES,
  UPLOAD_CHUNK_BYTES,
  UPLOAD_OFFSET_HEADER,
  formatContentRange,
  type NewVideo,
  type UploadTarget,
} from '@powerlog/shared/videos';
import { api, type ServerAccess } from '@/features/auth';
import { mediaFiles } from '@/platform/media-files';
import { clipRoute } from '../clip-files';

type Sending = {
  access: ServerAccess;
  thumbnailPath: string;
  mayContinue(): Promise<boolean>;
  onProgress(fraction: number): void;
};

const CHUNK_TIMEOUT_MS = 120_000;

/** Goes on from what the server has, one chunk in memory at a time. False when told to pause. */
export async function sendClip(video: Row<'Video'>, sending: Sending): Promise<boolean> {
  const { access } = sending;
  const { id, setId, durationSec, sizeBytes: total, mime } = video;
  const announced: NewVideo = { id, setId, durationSec, sizeBytes: total, mime };
  const { uploadUrl } = (await api.post<UploadTarget>('/videos', announced, access)).data;

  const put = (url: string, bytes: Uint8Array, headers: Record<string, string>): Promise<unknown> =>
    api.put(url, bytes, {
      ...access,
      headers: { ...access.headers, ...headers },
      timeout: CHUNK_TIMEOUT_MS,
    });

  let start = Number((await api.head(uploadUrl, access)).headers[UPLOAD_OFFSET_HEADER]);
  if (!Number.isInteger(start))
    throw new Error('The server did not say how much of the video it has.');
  while (start < total) {
    sending.onProgress(start / total);
    if (!(await sending.mayContinue())) return false;
    const end = Math.min(start + UPLOAD_CHUNK_BYTES, total);
    await put(uploadUrl, await mediaFiles.read(video.localUri, start, end), {
      'Content-Type': 'application/octet-stream',
      'Content-Range': formatContentRange({ start, end, total }),
    });
    start = end;
  }

  if (await mediaFiles.uriOf(sending.thumbnailPath)) {
    const image = await mediaFiles.read(sending.thumbnailPath, 0, MAX_THUMBNAIL_BYTES + 1);
    if (image.length <= MAX_THUMBNAIL_BYTES)
      await put(`${clipRoute(id)}/thumbnail`, image, { 'Content-Type': 'image/jpeg' });
  }
  return true;
}
