import type { Readable } from 'node:stream';
import {
  BadRequestException,
  ConflictException,
  Inject,
  Injectable,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import { MAX_THUMBNAIL_BYTES, type ByteRange } from '@powerlog/shared/videos';
import { ClipsService, contentKey, thumbnailKey } from './clips.service';
import { MEDIA_STORE, type MediaStore } from './media-store';
import type { Clip } from './schema';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** Leaves the connection open when reading stops early, so that a refusal still gets through. */
async function* piecesOf(body: Readable): AsyncGenerator<Buffer> {
  try {
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    throw new BadRequestException('The upload was cut off.');
  }
}

/** The part of a chunk that is not stored yet. Stored bytes never change. */
async function* newBytes(body: Readable, range: ByteRange, stored: number): AsyncGenerator<Buffer> {
  let position = range.start;
  for await (const piece of piecesOf(body)) {
    const start = position;
    position += piece.length;
    if (position > range.end) break;
    yield piece.subarray(Math.max(0, stored - start));
  }
  if (position !== range.end) throw wrongLength(range);
}

export function wrongLength({ start, end }: ByteRange): BadRequestException {
  return new BadRequestException(
    `The body is not the ${end - start} bytes that Content-Range names.`,
  );
}

@Injectable()
export class UploadsService {
  constructor(
    @Inject(ClipsService) private readonly clips: ClipsService,
    @Inject(MEDIA_STORE) private readonly media: MediaStore,
  ) {}

  /** The file's own length is the offset, so a restart or a cut connection loses nothing. */
  offset(clip: Clip): Promise<number> {
    return this.media.size(contentKey(clip));
  }

  async storeChunk(clip: Clip, range: ByteRange, body: Readable): Promise<void> {
    if (range.total !== clip.sizeBytes) {
      throw new BadRequestException(
        `Content-Range must end in /${clip.sizeBytes}, the video's size.`,
      );
    }
    const stored = await this.offset(clip);
    if (range.start > stored) {
      throw new ConflictException(`Only ${stored} bytes are stored. Continue from there.`);
    }
    try {
      await this.media.write(contentKey(clip), stored, newBytes(body, range, stored));
    } finally {
      await this.clips.eraseIfDeleted(clip);
    }
  }

  async storeThumbnail(clip: Clip, body: Readable): Promise<void> {
    const pieces: Buffer[] = [];
    let size = 0;
    for await (const piece of piecesOf(body)) {
      pieces.push(piece);
      size += piece.length;
      if (size > MAX_THUMBNAIL_BYTES) {
        throw new PayloadTooLargeException(
          `A thumbnail can be ${MAX_THUMBNAIL_BYTES / 1000} KB at most.`,
        );
      }
    }
    const image = Buffer.concat(pieces);
    if (!JPEG_SIGNATURE.equals(image.subarray(0, JPEG_SIGNATURE.length))) {
      throw new UnsupportedMediaTypeException('A thumbnail must be a JPEG.');
    }
    await this.media.remove(thumbnailKey(clip));
    await this.media.write(thumbnailKey(clip), 0, [image]);
    await this.clips.eraseIfDeleted(clip);
  }
}
