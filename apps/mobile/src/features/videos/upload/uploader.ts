import type { Row } from '@powerlog/shared/entities';
import { doublingDelay } from '@powerlog/shared/sync';
import { inArray } from 'drizzle-orm';
import { create } from 'zustand';
import { reasonOf } from '@/components/ui';
import { readRow, videos, type LocalStore } from '@/db';
import type { ServerAccess } from '@/features/auth';
import { readConnection } from '@/platform/connection';
import { reportError } from '@/platform/crash-reports';
import { localClipUri, thumbnailPath } from '../clip-files';
import { isMobileDataAllowed } from './mobile-data';
import { requeueAfterRestore } from './requeue';
import { sendClip } from './send-clip';

type UploadStatus = { fraction?: number; failure?: string };

/** By clip id, for the uploads that this run of the app has begun and not finished. */
export const useUploadStatus = create<Record<string, UploadStatus | undefined>>(() => ({}));

const FIRST_RETRY_MS = 15_000;
const LONGEST_RETRY_MS = 30 * 60_000;

/** Uploads the clips that one account filmed on this device, one after another. */
export class Uploader {
  private readonly underWay = new Map<string, Promise<boolean>>();
  /** Clips that the lifter asked for, which go over any network. */
  private readonly urgent = new Set<string>();
  private readonly retries = new Map<
    string,
    { failures: number; timer?: ReturnType<typeof setTimeout> }
  >();
  private isDraining = false;
  private isWoken = false;
  private isStopped = false;

  constructor(
    private readonly accountId: string,
    private readonly store: LocalStore,
    private readonly access: ServerAccess,
  ) {}

  /** Looks for clips to upload. Calls that come during a look lead to one more. */
  wake(): void {
    this.isWoken = true;
    if (!this.isDraining) void this.drainWhileWoken();
  }

  /** A new network is a new chance, so failed clips need not wait out their delay. */
  forgetFailures(): void {
    for (const { timer } of this.retries.values()) clearTimeout(timer);
    this.retries.clear();
  }

  stop(): void {
    this.isStopped = true;
    this.forgetFailures();
  }

  /** Resolves once the server has the whole clip, joining an upload that is under way. */
  async finish(video: Row<'Video'>): Promise<void> {
    this.urgent.add(video.id);
    try {
      // The upload joined may have just paused for Wi-Fi; the second is urgent from its start.
      if (!(await this.upload(video)) && !(await this.upload(video)))
        throw new Error('The upload was stopped.');
    } finally {
      this.urgent.delete(video.id);
    }
  }

  /** Whether the present network may carry uploads that nobody asked for. */
  async mayUseNetwork(): Promise<boolean> {
    const connection = await readConnection();
    return (
      connection === 'wifi' ||
      (connection === 'metered' && (await this.store.read(isMobileDataAllowed)))
    );
  }

  private async drainWhileWoken(): Promise<void> {
    this.isDraining = true;
    while (this.isWoken && !this.isStopped) {
      this.isWoken = false;
      await this.drain().catch((error: unknown) => this.isStopped || reportError(error));
    }
    this.isDraining = false;
  }

  private async drain(): Promise<void> {
    await requeueAfterRestore(this.accountId, this.store);
    const waiting = await this.store.read((orm) =>
      orm
        .select()
        .from(videos)
        .where(inArray(videos.uploadState, ['local', 'uploading', 'failed']))
        .orderBy(videos.createdAt),
    );
    for (const video of waiting) {
      if (this.retries.get(video.id)?.timer || !(await localClipUri(this.accountId, video)))
        continue;
      if (!(await this.mayContinue(video.id))) continue;
      // A failure is kept on the clip, and must not hold up the next.
      await this.upload(video).catch(() => undefined);
    }
  }

  private async mayContinue(id: string): Promise<boolean> {
    if (this.isStopped || !(await this.store.read((orm) => readRow(orm, 'Video', id))))
      return false;
    return this.urgent.has(id) || this.mayUseNetwork();
  }

  private upload(video: Row<'Video'>): Promise<boolean> {
    const upload =
      this.underWay.get(video.id) ??
      this.attempt(video).finally(() => this.underWay.delete(video.id));
    this.underWay.set(video.id, upload);
    return upload;
  }

  private async attempt(video: Row<'Video'>): Promise<boolean> {
    const { id } = video;
    const show = (status?: UploadStatus): void => useUploadStatus.setState({ [id]: status });
    // An uploaded clip is sent again only to check that the server still has it.
    const mark = async (changes: Partial<Row<'Video'>>): Promise<void> => {
      if (video.uploadState !== 'uploaded' && !this.isStopped)
        await this.store.write((tx) => tx.patch('Video', id, changes));
    };
    try {
      show({ fraction: 0 });
      await mark({ uploadState: 'uploading' });
      const isDone = await sendClip(video, {
        access: this.access,
        thumbnailPath: thumbnailPath(this.accountId, id),
        mayContinue: () => this.mayContinue(id),
        onProgress: (fraction) => show({ fraction }),
      });
      await mark(isDone ? { uploadState: 'uploaded', remoteKey: id } : { uploadState: 'local' });
      show();
      return isDone;
    } catch (error) {
      show(video.uploadState === 'uploaded' ? undefined : { failure: reasonOf(error) });
      this.retryLater(id);
      await mark({ uploadState: 'failed' });
      throw error;
    }
  }

  private retryLater(id: string): void {
    if (this.isStopped) return;
    const before = this.retries.get(id);
    clearTimeout(before?.timer);
    const failures = (before?.failures ?? 0) + 1;
    const waitMs = doublingDelay(failures, FIRST_RETRY_MS, LONGEST_RETRY_MS);
    const timer = setTimeout(() => {
      this.retries.set(id, { failures });
      this.wake();
    }, waitMs);
    this.retries.set(id, { failures, timer });
  }
}
