import type { NewRow } from '@powerlog/shared/entities';
import { MAX_VIDEO_SECONDS } from '@powerlog/shared/vocabulary';
import type { Recorder } from '@/platform/camera';
import { newId } from '@/platform/ids';
import { mediaFiles } from '@/platform/media-files';
import { clipFolder, thumbnailPath } from '../clip-files';

export type Take = { stop(): void; finished: Promise<NewRow<'Video'>> };

/** Starts recording. It runs on outside React, so a screen that goes away loses no clip. */
export function filmSet(recorder: Recorder, accountId: string, setId: string): Take {
  const id = newId();
  const startedAt = Date.now();
  let stoppedAt: number | undefined;

  function stop(): void {
    if (stoppedAt !== undefined) return;
    stoppedAt = Date.now();
    recorder.stop();
  }

  async function finish(): Promise<NewRow<'Video'>> {
    const limit = setTimeout(stop, MAX_VIDEO_SECONDS * 1000);
    const file = await recorder
      .record(clipFolder(accountId, id))
      .finally(() => clearTimeout(limit));
    if (file.sizeBytes === 0) throw new Error('The recording was too short.');
    stoppedAt ??= Date.now();
    const durationSec = Math.min(MAX_VIDEO_SECONDS, Math.max(0, stoppedAt - startedAt) / 1000);
    const thumbnail = thumbnailPath(accountId, id);
    return {
      id,
      setId,
      durationSec,
      localUri: file.path,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      uploadState: 'local',
      createdAt: new Date(startedAt).toISOString(),
      // The middle shows the lift, where the start shows the walk to the bar.
      thumbnailKey: await mediaFiles.saveFrame(file.path, durationSec / 2, thumbnail).then(
        () => thumbnail,
        () => null,
      ),
    };
  }

  const finished = finish().catch(async (error: unknown) => {
    await mediaFiles.removeFolder(clipFolder(accountId, id));
    throw error;
  });
  return { stop, finished };
}
