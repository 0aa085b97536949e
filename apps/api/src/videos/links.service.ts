import { randomBytes } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { BUILT_IN_EXERCISES } from '@powerlog/shared/exercises';
import { describeFigures, type Playback, type ShareLink } from '@powerlog/shared/videos';
import { and, eq, gt, not, or, sql } from 'drizzle-orm';
import { DATABASE, type Database } from '../db/database';
import { SETTINGS, type Settings } from '../settings';
import { readSyncedRow } from '../sync/read-row';
import { isClip, noSuchVideo } from './clips.service';
import { clips, type Clip } from './schema';
import type { Caption } from './share-page';

const TOKEN = /^[\w-]{32}$/;

function newToken(): string {
  return randomBytes(24).toString('base64url');
}

/** The addresses that open a clip without an account's token. */
@Injectable()
export class LinksService {
  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** A clip has one link for good, however often it is shared. */
  async share({ userId, id }: Clip): Promise<ShareLink> {
    const [clip] = await this.db
      .update(clips)
      .set({ shareToken: sql`coalesce(${clips.shareToken}, ${newToken()})` })
      .where(and(isClip(userId, id), not(clips.isDeleted)))
      .returning();
    if (!clip?.shareToken) throw noSuchVideo();
    const { publicUrl } = this.settings;
    return {
      shareToken: clip.shareToken,
      url: publicUrl ? `${publicUrl}/s/${clip.shareToken}` : null,
    };
  }

  /** For the owner's other devices. It makes no share link, and lapses an hour after it was last asked for. */
  async openPlayback({ userId, id }: Clip): Promise<Playback> {
    const [clip] = await this.db
      .update(clips)
      .set({
        playToken: sql`case when ${clips.playUntil} > now() then ${clips.playToken} else ${newToken()} end`,
        playUntil: sql`now() + interval '1 hour'`,
      })
      .where(and(isClip(userId, id), not(clips.isDeleted)))
      .returning();
    if (!clip) throw noSuchVideo();
    return { path: `/s/${clip.playToken}/content` };
  }

  async findShared(token: string): Promise<Clip | undefined> {
    const clip = await this.findPlayable(token);
    return clip?.shareToken === token ? clip : undefined;
  }

  async findPlayable(token: string): Promise<Clip | undefined> {
    if (!TOKEN.test(token)) return undefined;
    const isPlaying = and(eq(clips.playToken, token), gt(clips.playUntil, sql`now()`));
    const [clip] = await this.db
      .select()
      .from(clips)
      .where(or(eq(clips.shareToken, token), isPlaying));
    return clip;
  }

  /** The set's figures as they stand now, in the lifter's unit. */
  async captionOf({ userId, setId }: Clip): Promise<Caption> {
    const set = await readSyncedRow(this.db, userId, 'LoggedSet', setId);
    if (!set) return { exercise: undefined, figures: '' };
    const exercise =
      (await readSyncedRow(this.db, userId, 'Exercise', set.exerciseId)) ??
      BUILT_IN_EXERCISES.find(({ id }) => id === set.exerciseId);
    const account = await readSyncedRow(this.db, userId, 'User', userId);
    return { exercise: exercise?.name, figures: describeFigures(set, account?.unit ?? 'kg') };
  }
}
