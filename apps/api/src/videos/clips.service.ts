import { randomUUID } from 'node:crypto';
import {
  ConflictException,
  GoneException,
  Inject,
  Injectable,
  NotFoundException,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from '@nestjs/common';
import {
  CLIP_EXTENSIONS,
  MAX_CLIP_BYTES,
  MAX_THUMBNAIL_BYTES,
  clipTypeOf,
  formatBytes,
  type NewVideo,
} from '@powerlog/shared/videos';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { Deletions } from '../deletions';
import { SETTINGS, type Settings } from '../settings';
import { deleteSyncedRow } from '../sync/delete-row';
import { readSyncedRow } from '../sync/read-row';
import { MEDIA_STORE, type MediaKey, type MediaStore } from './media-store';
import { clips, type Clip } from './schema';

const QUOTA_LOCK = 7_201;

export function contentKey(clip: Clip): MediaKey {
  return { owner: clip.userId, name: `${clip.mediaName}.${CLIP_EXTENSIONS[clip.mime]}` };
}

export function thumbnailKey(clip: Clip): MediaKey {
  return { owner: clip.userId, name: `${clip.mediaName}.jpg` };
}

export function isClip(userId: string, id: string): SQL | undefined {
  return and(eq(clips.userId, userId), eq(clips.id, id));
}

export function noSuchVideo(): NotFoundException {
  return new NotFoundException('There is no such video.');
}

function deleted(): GoneException {
  return new GoneException('This video was deleted.');
}

/** A clip's record, from its announcement to its deletion. */
@Injectable()
export class ClipsService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(MEDIA_STORE) private readonly media: MediaStore,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(Deletions) deletions: Deletions,
  ) {
    deletions.onRows('Video', (userId, ids) => this.erase(userId, ids));
    deletions.onAccount((userId) => this.removeAll(userId));
  }

  /** Safe to repeat. The set need not have synced yet. */
  async create(userId: string, video: NewVideo): Promise<void> {
    const mime = clipTypeOf(video.mime);
    if (!mime) {
      throw new UnsupportedMediaTypeException(
        `mime must be one of ${Object.keys(CLIP_EXTENSIONS).join(', ')}.`,
      );
    }
    if (video.sizeBytes > MAX_CLIP_BYTES) {
      throw new PayloadTooLargeException(`A video can be ${formatBytes(MAX_CLIP_BYTES)} at most.`);
    }
    await this.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${QUOTA_LOCK}, hashtext(${userId}))`);
      const [known] = await tx.select().from(clips).where(isClip(userId, video.id));
      if (known?.isDeleted || (await readSyncedRow(tx, userId, 'Video', video.id)) === null)
        throw deleted();
      if (!known) {
        await this.requireRoom(tx, userId, video.sizeBytes);
        await tx.insert(clips).values({ ...video, userId, mime, mediaName: randomUUID() });
      } else if (known.sizeBytes !== video.sizeBytes || known.mime !== mime) {
        throw new ConflictException('A video with this id already has another size or type.');
      }
    });
  }

  /** Another account's clip is as unknown as one that never was. */
  async require(userId: string, id: string): Promise<Clip> {
    const [clip] = await this.db.select().from(clips).where(isClip(userId, id));
    if (!clip || clip.isDeleted) throw noSuchVideo();
    return clip;
  }

  /** Also deletes the synced row, so that the video leaves the lifter's devices. */
  async remove(userId: string, id: string): Promise<void> {
    const isKnown = await this.db.$count(clips, isClip(userId, id));
    const row = await readSyncedRow(this.db, userId, 'Video', id);
    if (!isKnown && row === undefined) throw noSuchVideo();
    await this.erase(userId, [id]);
    if (row) await deleteSyncedRow(this.db, userId, 'Video', id);
  }

  /** Revokes the links first, then erases the files. */
  private async erase(userId: string, ids: string[]): Promise<void> {
    const removed = await this.db
      .update(clips)
      .set({ isDeleted: true, shareToken: null, playToken: null })
      .where(and(eq(clips.userId, userId), inArray(clips.id, ids)))
      .returning();
    for (const clip of removed) await this.eraseFiles(clip);
  }

  /** A write that was under way during a deletion may have made the file again. */
  async eraseIfDeleted(clip: Clip): Promise<void> {
    if (await this.db.$count(clips, and(isClip(clip.userId, clip.id), not(clips.isDeleted))))
      return;
    await this.eraseFiles(clip);
    throw deleted();
  }

  private async removeAll(userId: string): Promise<void> {
    await this.db.delete(clips).where(eq(clips.userId, userId));
    await this.media.removeOwner(userId);
  }

  private async eraseFiles(clip: Clip): Promise<void> {
    await this.media.remove(contentKey(clip));
    await this.media.remove(thumbnailKey(clip));
  }

  /** A clip counts at its announced size from the start, and never as less than a thumbnail. */
  private async requireRoom(db: Database, userId: string, sizeBytes: number): Promise<void> {
    const [account] = await db
      .select({
        used: sql`coalesce(sum(greatest(${clips.sizeBytes}, ${MAX_THUMBNAIL_BYTES})), 0)`.mapWith(
          Number,
        ),
      })
      .from(clips)
      .where(and(eq(clips.userId, userId), not(clips.isDeleted)));
    const quota = this.settings.videoQuotaBytes;
    if ((account?.used ?? 0) + sizeBytes > quota) {
      throw new PayloadTooLargeException(
        `Your ${formatBytes(quota)} of video storage is full. Delete some videos to make room.`,
      );
    }
  }
}
