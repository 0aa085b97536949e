import { pipeline } from 'node:stream/promises';
import { HttpException, HttpStatus, NotFoundException } from '@nestjs/common';
import type { Request, Response } from 'express';
import { errorCode } from '../operator/operator-error';
import { contentKey } from './clips.service';
import type { MediaKey, MediaStore } from './media-store';
import type { Clip } from './schema';

/** Streams a stored file, or the one part of it that `Range` asks for. */
export async function sendMedia(
  media: MediaStore,
  file: { key: MediaKey; size: number; type: string },
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = request.range(file.size, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${file.size}`);
    throw new HttpException(
      'The range lies outside the file.',
      HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
    );
  }
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  if (range) response.set('Content-Range', `bytes ${range.start}-${range.end}/${file.size}`);
  response.status(range ? 206 : 200).set({
    'Content-Type': file.type,
    'Content-Length': String(range ? range.end - range.start + 1 : file.size),
    'Accept-Ranges': 'bytes',
    // The web app may be served from another origin than its API.
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  if (request.method === 'HEAD') return void response.end();
  await pipeline(media.read(file.key, range), response).catch((error: unknown) => {
    // Players hang up whenever they seek.
    if (errorCode(error) !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export async function isUploaded(media: MediaStore, clip: Clip): Promise<boolean> {
  return (await media.size(contentKey(clip))) === clip.sizeBytes;
}

export async function requireUploaded(media: MediaStore, clip: Clip): Promise<void> {
  if (!(await isUploaded(media, clip)))
    throw new NotFoundException('This video has not finished uploading.');
}
